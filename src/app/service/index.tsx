export { ServiceScreen as default } from '@/components/procedures/ServiceScreen';
