import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { FormProvider, type FieldErrors } from 'react-hook-form';
import { View, type LayoutChangeEvent, type ScrollView } from 'react-native';

import { CompatibilitySummary } from '@/components/garage/CompatibilitySummary';
import { ProfileFields } from '@/components/garage/ProfileFields';
import { RegistrationField } from '@/components/garage/RegistrationField';
import { VehicleTextField } from '@/components/garage/VehicleTextField';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { FieldRow } from '@/components/ui/FieldRow';
import type { HeaderAction } from '@/components/ui/HeaderButton';
import { Screen } from '@/components/ui/Screen';
import type { GarageVehicle, VehicleDetails } from '@/lib/db/vehicles';
import { playResultHaptic } from '@/lib/haptics';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useVehicleForm } from '@/lib/hooks/garage/useVehicleForm';
import { useSaveVehicle } from '@/lib/hooks/garage/useVehicleMutations';
import type { MessageKey } from '@/lib/i18n/messageFormatter';
import { navigateBack } from '@/lib/navigateBack';
import { listConfirmedGroups } from '@/lib/operations/garage/listConfirmedGroups';
import { VinRefusedError } from '@/lib/operations/garage/saveVehicle';
import type { VehicleFormValues } from '@/lib/operations/garage/vehicleFormValues';

interface VehicleFormProps {
  /** The vehicle to update. Without one, saving adds a vehicle. */
  vehicle?: GarageVehicle;
  defaultValues: VehicleFormValues;
  headerAction?: HeaderAction;
  /** Shown above the fields. */
  notice?: ReactNode;
}

export function VehicleForm({
  vehicle,
  defaultValues,
  headerAction,
  notice,
}: VehicleFormProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const { form, profile } = useVehicleForm(defaultValues);
  const { mutate: saveVehicle, isPending, isSuccess, error } = useSaveVehicle(vehicle?.id ?? null);
  const scrollViewRef = useRef<ScrollView>(null);
  const vinOffsetRef = useRef(0);

  // In an effect, because `DiscardChangesDialog` blocks navigation until it has re-rendered.
  useEffect(() => {
    if (!isSuccess) return;
    playResultHaptic('success');
    navigateBack();
  }, [isSuccess]);

  function handleVinLayout({ nativeEvent }: LayoutChangeEvent): void {
    vinOffsetRef.current = nativeEvent.layout.y;
  }

  function handleSaveError(saveError: Error): void {
    playResultHaptic('error');
    if (saveError instanceof VinRefusedError) {
      const message: MessageKey = `garage.errors.${saveError.reason}`;
      form.setError('vin', { message }, { shouldFocus: true });
      // Focus alone can leave the message below the field behind the footer.
      scrollViewRef.current?.scrollTo({ y: vinOffsetRef.current });
    }
  }

  function handleValidForm(details: VehicleDetails): void {
    saveVehicle(details, { onError: handleSaveError });
  }

  function handleInvalidForm(errors: FieldErrors<VehicleFormValues>): void {
    playResultHaptic('error');
    // Focus scrolls an invalid text field into view, but the make picker cannot take focus.
    if (errors.make) scrollViewRef.current?.scrollTo({ y: 0 });
  }

  const footer = (
    <>
      {error && !(error instanceof VinRefusedError) && (
        <Banner tone="danger" message={formatMessage('garage.form.saveFailed')} />
      )}
      <Button
        label={formatMessage('common.save')}
        isLoading={isPending || isSuccess}
        onPress={() => void form.handleSubmit(handleValidForm, handleInvalidForm)()}
      />
    </>
  );
  const optionalText = formatMessage('garage.form.optional');
  return (
    <Screen
      variant="modal"
      title={formatMessage(vehicle ? 'garage.form.editTitle' : 'garage.addVehicle')}
      headerAction={headerAction}
      scrollViewRef={scrollViewRef}
      footer={footer}
    >
      {notice}
      <FormProvider {...form}>
        <RegistrationField />
        <ProfileFields />
        <FieldRow>
          <VehicleTextField name="nickname" placeholder={optionalText} />
          <VehicleTextField name="engine" placeholder={optionalText} />
        </FieldRow>
        <View onLayout={handleVinLayout}>
          <VehicleTextField
            name="vin"
            placeholder={optionalText}
            hint={formatMessage('garage.form.vinHint')}
            autoCapitalize="characters"
          />
        </View>
      </FormProvider>
      {profile && (
        <CompatibilitySummary
          profile={profile}
          confirmedGroups={vehicle && listConfirmedGroups(vehicle)}
        />
      )}
      <DiscardChangesDialog hasChanges={form.formState.isDirty && !isSuccess} />
    </Screen>
  );
}
