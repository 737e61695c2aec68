import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { InputField } from '@/components/procedures/InputField';
import { ProcedureOverview, type SetupProps } from '@/components/procedures/ProcedureOverview';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { sensorIdsInputSchema } from '@/lib/operations/procedures/inputSchemas';

/** The first read of the car sets the field count and initial values. Later reads change neither. */
export function SensorIdsSetup(props: SetupProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const form = useForm({
    resolver: zodResolver(sensorIdsInputSchema),
    defaultValues: { sensorIds: props.previousInput.sensorIds ?? [] },
    mode: 'onTouched',
  });
  const { control, reset: resetForm, formState } = form;
  const sensorIds = useWatch({ control, name: 'sensorIds' });
  const hasFields = sensorIds.length > 0;
  const storedIds = props.liveChecklist.checklist?.sensorIds;
  useEffect(() => {
    if (!hasFields && storedIds?.length) resetForm({ sensorIds: storedIds });
  }, [hasFields, storedIds, resetForm]);

  return (
    <ProcedureOverview {...props} submitInput={(onValid) => void form.handleSubmit(onValid)()}>
      <FormProvider {...form}>
        <Card icon="tyre" title={formatMessage('service.sensors.title')}>
          <AppText
            variant="secondary"
            tone={formState.isSubmitted && !hasFields ? 'danger' : 'neutral'}
          >
            {formatMessage(`service.sensors.${hasFields ? 'note' : 'waiting'}`)}
          </AppText>
          {sensorIds.map((_, index) => (
            <InputField
              key={index}
              name={`sensorIds.${index}`}
              label={formatMessage('service.sensors.id', { number: index + 1 })}
            />
          ))}
        </Card>
      </FormProvider>
      <DiscardChangesDialog hasChanges={formState.isDirty} />
    </ProcedureOverview>
  );
}
