export { CustomizeScreen as default } from '@/components/coding/CustomizeScreen';
