import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import { CompatibilitySummary } from '@/components/garage/CompatibilitySummary';
import { MissingVehicleScreen } from '@/components/garage/MissingVehicleScreen';
import { ProfileFields } from '@/components/garage/ProfileFields';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { VehicleHero } from '@/components/vehicle/VehicleHero';
import type { VehicleProfile } from '@/lib/catalog/vehicles/vehicleProfile';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useVehicleForm } from '@/lib/hooks/garage/useVehicleForm';
import { useVehicle } from '@/lib/hooks/garage/useVehicles';
import { listConfirmedGroups } from '@/lib/operations/garage/listConfirmedGroups';
import { EMPTY_FORM_VALUES } from '@/lib/operations/garage/vehicleFormValues';

function openPrefilledForm({ make, model, year, fuel }: VehicleProfile): void {
  router.replace({ pathname: '/vehicle-form', params: { make, model, year, fuel } });
}

function CompatibilityCheck(): ReactElement {
  const { formatMessage } = useLocalizer();
  const { form, profile } = useVehicleForm(EMPTY_FORM_VALUES);
  const addButton = profile && (
    <Button
      label={formatMessage('compatibility.addVehicle')}
      onPress={() => openPrefilledForm(profile)}
    />
  );
  return (
    <Screen variant="modal" title={formatMessage('compatibility.title')} footer={addButton}>
      <FormProvider {...form}>
        <ProfileFields />
      </FormProvider>
      {profile ? (
        <CompatibilitySummary profile={profile} />
      ) : (
        <EmptyState
          icon="compatibility"
          title={formatMessage('compatibility.question')}
          message={formatMessage('compatibility.prompt')}
        />
      )}
    </Screen>
  );
}

/** Shows the saved vehicle `vehicleId`. Without one, checks any car that the user describes. */
export function CompatibilityScreen({ vehicleId }: { vehicleId?: string }): ReactElement {
  const title = useLocalizer().formatMessage('compatibility.title');
  const vehicle = useVehicle(vehicleId);
  if (vehicleId === undefined) return <CompatibilityCheck />;
  if (!vehicle) return <MissingVehicleScreen title={title} />;
  return (
    <Screen variant="modal" title={title}>
      <VehicleHero vehicle={vehicle} />
      <CompatibilitySummary profile={vehicle} confirmedGroups={listConfirmedGroups(vehicle)} />
    </Screen>
  );
}
