export { EcuInformationScreen as default } from '@/components/diagnostics/EcuInformationScreen';
