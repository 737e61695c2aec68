export { DiagnoseScreen as default } from '@/components/diagnostics/DiagnoseScreen';
