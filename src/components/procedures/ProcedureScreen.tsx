import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { VehicleGate } from '@/components/connection/VehicleGate';
import { BatterySetup } from '@/components/procedures/BatterySetup';
import { ProcedureOverview, type SetupProps } from '@/components/procedures/ProcedureOverview';
import { RunResultScreen } from '@/components/procedures/RunResultScreen';
import { RunScreen } from '@/components/procedures/RunScreen';
import { SensorIdsSetup } from '@/components/procedures/SensorIdsSetup';
import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { isProcedureCode, PROCEDURE_FLOWS } from '@/lib/catalog/procedures/procedureFlows';
import { findBinding } from '@/lib/catalog/procedures/procedures';
import { isRunActive, type ProcedureInput } from '@/lib/db/procedureRuns';
import { useChecklist } from '@/lib/hooks/procedures/useChecklist';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useProcedureStore } from '@/lib/hooks/procedures/useProcedureStore';
import { useServices } from '@/lib/hooks/useServices';

const SETUPS_BY_INPUT = { battery: BatterySetup, sensorIds: SensorIdsSetup };

function ProcedureSetup(props: Omit<SetupProps, 'liveChecklist'>): ReactElement {
  const liveChecklist = useChecklist(props.vehicle, props.binding);
  const { input } = PROCEDURE_FLOWS[props.binding.procedure];
  const Setup = input ? SETUPS_BY_INPUT[input] : ProcedureOverview;
  return <Setup {...props} liveChecklist={liveChecklist} />;
}

/** Shows the setup, the run or its result, according to the store. */
function BoundProcedure({
  vehicle,
  binding,
}: Pick<SetupProps, 'vehicle' | 'binding'>): ReactElement {
  const [previousInput, setPreviousInput] = useState<ProcedureInput>({});
  const dismissResult = useProcedureStore((state) => state.dismissResult);
  const progress = useProcedureStore((state) => state.progress);
  useEffect(() => dismissResult, [dismissResult]);

  if (progress?.run.vehicleId !== vehicle.id || progress.run.procedure !== binding.procedure) {
    return <ProcedureSetup vehicle={vehicle} binding={binding} previousInput={previousInput} />;
  }
  if (isRunActive(progress.run)) return <RunScreen progress={progress} binding={binding} />;
  return (
    <RunResultScreen
      run={progress.run}
      onRetry={() => {
        setPreviousInput(progress.run.input);
        dismissResult();
      }}
    />
  );
}

function UnboundProcedure({ title }: { title: string }): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <Screen title={title}>
      <EmptyState
        icon="unavailable"
        tone="neutral"
        title={formatMessage('compatibility.notAvailableYet')}
        message={formatMessage('service.unavailable.message')}
        action={{
          label: formatMessage('service.unavailable.action'),
          onPress: () => router.dismissTo('/service'),
        }}
      />
    </Screen>
  );
}

export function ProcedureScreen({ procedure }: { procedure: string }): ReactElement {
  const { formatMessage } = useLocalizer();
  const { procedureBindings } = useServices();
  if (!isProcedureCode(procedure)) return <NotFoundScreen />;
  const title = formatMessage(`procedures.flows.${procedure}.name`);
  return (
    <VehicleGate title={title}>
      {({ vehicle }) => {
        const binding = findBinding(vehicle, procedureBindings, procedure);
        if (!binding) return <UnboundProcedure title={title} />;
        return <BoundProcedure vehicle={vehicle} binding={binding} />;
      }}
    </VehicleGate>
  );
}
