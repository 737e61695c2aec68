export { VehicleHomeScreen as default } from '@/components/vehicle/VehicleHomeScreen';
