import type { ReactElement } from 'react';

import { VehicleHomeScreen } from '@/components/vehicle/VehicleHomeScreen';

export default function VehicleHomeRoute(): ReactElement {
  return <VehicleHomeScreen />;
}
