import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { Vehicle } from '@/lib/db/vehicles';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

/** A vehicle created from a VIN can lack the model that selects its settings and procedures. */
export function MissingModelBanner({ vehicle }: { vehicle: Vehicle }): ReactElement | null {
  const { formatMessage } = useLocalizer();
  if (vehicle.model !== '' || vehicle.make === 'other') return null;
  const params = { vehicleId: vehicle.id };
  return (
    <Banner
      icon="edit"
      title={formatMessage('vehicle.missingModel.title')}
      message={formatMessage('vehicle.missingModel.message')}
      onPress={() => router.navigate({ pathname: '/vehicle-form', params })}
    />
  );
}
