export {
  RootLayout as default,
  RootErrorBoundary as ErrorBoundary,
} from '@/components/shell/RootLayout';
