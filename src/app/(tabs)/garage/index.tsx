import type { ReactElement } from 'react';

import { GarageScreen } from '@/components/garage/GarageScreen';

export default function GarageRoute(): ReactElement {
  return <GarageScreen />;
}
