import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConnectButton } from '@/components/connection/ConnectButton';
import { ConnectionBanner } from '@/components/connection/ConnectionBanner';
import { PreconditionList } from '@/components/procedures/PreconditionList';
import { ProcedureBadges } from '@/components/procedures/ProcedureBadges';
import { PROCEDURE_ICONS } from '@/components/procedures/procedureIcons';
import { SafetyBanner } from '@/components/procedures/SafetyBanner';
import { StartButton, type InputSubmitter } from '@/components/procedures/StartButton';
import { AppText } from '@/components/ui/AppText';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { Surface } from '@/components/ui/Surface';
import { ValueRowGroup } from '@/components/ui/ValueRowGroup';
import { spacing } from '@/constants/theme';
import { MODES_BY_KIND, type ProcedureBinding } from '@/lib/catalog/procedures/procedureBinding';
import type { ProcedureInput } from '@/lib/db/procedureRuns';
import type { Vehicle } from '@/lib/db/vehicles';
import { listReadingChanges } from '@/lib/documents/procedureResultTexts';
import type { LiveChecklist } from '@/lib/hooks/procedures/useChecklist';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProcedureStore } from '@/lib/hooks/procedures/useProcedureStore';
import { useToolAccess } from '@/lib/hooks/connection/useToolAccess';
import { createReadings } from '@/lib/operations/procedures/readings';

export interface SetupProps {
  vehicle: Vehicle;
  binding: ProcedureBinding;
  liveChecklist: LiveChecklist;
  /** What the user entered for the run that they are repeating. */
  previousInput: ProcedureInput;
}

interface ProcedureOverviewProps extends SetupProps {
  submitInput?: InputSubmitter;
  /** The input fields. */
  children?: ReactNode;
}

function ProcedureCard({ binding }: { binding: ProcedureBinding }): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <Surface style={styles.card}>
      <IconTile icon={PROCEDURE_ICONS[binding.procedure]} />
      <View style={styles.texts}>
        <AppText variant="label">
          {formatMessage(`procedures.flows.${binding.procedure}.description`)}
        </AppText>
        <AppText variant="secondary" style={styles.mode}>
          {formatMessage(`service.modeDescriptions.${MODES_BY_KIND[binding.kind]}`)}
        </AppText>
        <ProcedureBadges binding={binding} />
      </View>
    </Surface>
  );
}

export function ProcedureOverview(props: ProcedureOverviewProps): ReactElement {
  const { vehicle, binding, liveChecklist, submitInput, children } = props;
  const localizer = useLocalizer();
  const { connection, blockReason } = useToolAccess(vehicle, 'service');
  const startError = useProcedureStore((state) => state.error);
  const { procedure } = binding;
  const { checklist, error } = liveChecklist;
  const { sources = [], sensorIds = [] } = checklist ?? {};
  const readings = createReadings(sources);
  const currentValues = { procedure, sensorIds, readingsBefore: readings, readingsAfter: readings };
  const footer = connection ? (
    <StartButton car={{ vehicle, connection }} binding={binding} submitInput={submitInput} />
  ) : (
    <ConnectButton vehicle={vehicle} blockReason={blockReason} />
  );
  return (
    <Screen title={localizer.formatMessage(`procedures.flows.${procedure}.name`)} footer={footer}>
      <ConnectionBanner vehicle={vehicle} featureGroup="service" />
      <ErrorBanner error={startError ?? error} />
      <ProcedureCard binding={binding} />
      <SafetyBanner procedure={procedure} />
      {children}
      <PreconditionList
        procedure={procedure}
        checks={checklist?.checks}
        isReading={connection !== null && !error}
      />
      <ValueRowGroup
        title={localizer.formatMessage('service.checklist.currentValues')}
        items={listReadingChanges(localizer, currentValues)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.gap, padding: spacing.card },
  texts: { flex: 1, gap: spacing.tiny },
  mode: { marginBottom: spacing.tiny },
});
