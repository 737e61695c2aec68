import { router, type Href } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FailureBanner } from '@/components/coding/FailureBanner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { FadeInView } from '@/components/ui/FadeInView';
import { IconHalo } from '@/components/ui/IconHalo';
import { playResultHaptic } from '@/lib/haptics';
import { useOpenRows } from '@/lib/hooks/useBackups';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useVehicleConnection } from '@/lib/hooks/useVehicleConnection';
import { useWriteStore } from '@/lib/hooks/useWriteFlow';
import type { ErrorKind } from '@/lib/i18n/describeError';
import type { WriteJob, WriteJobResult } from '@/lib/stores/writeStore';

/** Another attempt would end the same way. */
const PERMANENT_FAILURES: readonly ErrorKind[] = [
  'loginRejected',
  'moduleChanged',
  'moduleLocked',
  'noWorkshopCode',
  'otherCar',
  'proRequired',
  'unknownCurrentValue',
  'unknownModuleVersion',
];

interface WriteResultViewProps {
  job: WriteJob;
  result: WriteJobResult;
}

/** An unfinished write is never offered again: its record has to be checked first. */
function NextStepButton({ job, result }: WriteResultViewProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const { startJob, closeFlow } = useWriteStore((state) => state);
  const { vehicle } = job.car;
  const connection = useVehicleConnection(vehicle);
  const openWriteId = useOpenRows(vehicle.id).data?.at(-1)?.writeId;

  function closeAndNavigate(href: Href): void {
    closeFlow();
    router.navigate(href);
  }

  if (!connection) {
    return (
      <Button
        label={formatMessage('connection.actions.reconnect')}
        onPress={() => closeAndNavigate('/connect')}
      />
    );
  }
  if (result.outcome === 'unfinished' || result.failure === 'unfinishedWrite') {
    return (
      <Button
        label={formatMessage('customize.unfinished.review')}
        isDisabled={!openWriteId}
        onPress={() =>
          closeAndNavigate({ pathname: '/customize/write', params: { writeId: openWriteId } })
        }
      />
    );
  }
  return (
    <Button
      label={formatMessage('common.retry')}
      onPress={() => startJob({ ...job, car: { vehicle, connection } })}
    />
  );
}

export function WriteResultView({ job, result }: WriteResultViewProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const closeFlow = useWriteStore((state) => state.closeFlow);
  const { outcome, failure } = result;
  useEffect(() => playResultHaptic(failure ? 'error' : 'success'), [failure]);

  if (!failure) {
    return (
      <>
        <FadeInView style={styles.halo}>
          <IconHalo icon="check" tone="success" />
        </FadeInView>
        <Button label={formatMessage('common.done')} onPress={closeFlow} />
      </>
    );
  }
  const hasNextStep = outcome === 'unfinished' || !PERMANENT_FAILURES.includes(failure);
  return (
    <>
      <FailureBanner failure={failure} tone={outcome === 'refused' ? 'warning' : 'danger'} />
      <ButtonRow>
        <Button variant="secondary" label={formatMessage('common.close')} onPress={closeFlow} />
        {hasNextStep && <NextStepButton job={job} result={result} />}
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({ halo: { alignItems: 'center' } });
