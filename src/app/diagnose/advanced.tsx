export { AdvancedScreen as default } from '@/components/diagnostics/AdvancedScreen';
