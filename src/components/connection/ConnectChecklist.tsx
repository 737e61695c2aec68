import type { ReactElement } from 'react';

import { ChecklistRow } from '@/components/ui/ChecklistRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import type { ConnectProgress } from '@/lib/operations/connection/connectRequest';
import type {
  ConnectedAdapter,
  VehicleConnection,
} from '@/lib/operations/connection/vehicleConnection';

interface ProgressChecklistProps {
  adapterName: string;
  progress: ConnectProgress;
}

function CheckedAdapterRow({ adapter }: { adapter: ConnectedAdapter }): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <ChecklistRow
      status={adapter.kind === 'unknown' ? 'warning' : 'passed'}
      title={formatMessage('connection.progress.adapterChecked')}
      subtitle={`${adapter.name} · ${formatMessage(`connection.adapterKinds.${adapter.kind}`)}`}
    />
  );
}

/** The genuineness test needs the car, so the adapter's kind is known only after the ignition step. */
function AdapterProgressRow({ adapterName, progress }: ProgressChecklistProps): ReactElement {
  const { formatMessage } = useLocalizer();
  if (progress.step === 'vin') return <CheckedAdapterRow adapter={progress.adapter} />;
  const hasAnswered = progress.step === 'ignition';
  return (
    <ChecklistRow
      status={hasAnswered ? 'passed' : 'running'}
      title={formatMessage(
        hasAnswered ? 'connection.progress.adapterAnswered' : 'connection.progress.checkingAdapter',
      )}
      subtitle={adapterName}
    />
  );
}

function IgnitionOnRow({ batteryVoltage }: { batteryVoltage: number | null }): ReactElement {
  const { formatMessage, formatMeasurement } = useLocalizer();
  const subtitle =
    batteryVoltage === null
      ? formatMessage('connection.progress.batteryUnknown')
      : formatMessage('connection.progress.battery', {
          voltage: formatMeasurement({ value: batteryVoltage, unit: 'V' }),
        });
  return (
    <ChecklistRow
      status="passed"
      title={formatMessage('connection.progress.ignitionOn')}
      subtitle={subtitle}
    />
  );
}

export function ProgressChecklist({ adapterName, progress }: ProgressChecklistProps): ReactElement {
  const { formatMessage } = useLocalizer();
  return (
    <RowGroup>
      <AdapterProgressRow adapterName={adapterName} progress={progress} />
      {progress.step === 'vin' ? (
        <IgnitionOnRow batteryVoltage={progress.batteryVoltage} />
      ) : (
        <ChecklistRow
          status={progress.step === 'ignition' ? 'running' : 'pending'}
          title={formatMessage('connection.progress.checkingIgnition')}
        />
      )}
      <ChecklistRow
        status={progress.step === 'vin' ? 'running' : 'pending'}
        title={formatMessage('connection.progress.readingVin')}
      />
    </RowGroup>
  );
}

export function ResultChecklist({ connection }: { connection: VehicleConnection }): ReactElement {
  const { formatMessage } = useLocalizer();
  const { adapter, batteryVoltage, vin } = connection;
  return (
    <RowGroup>
      <CheckedAdapterRow adapter={adapter} />
      <IgnitionOnRow batteryVoltage={batteryVoltage} />
      <ChecklistRow
        status={vin ? 'passed' : 'unknown'}
        title={formatMessage(vin ? 'connection.progress.vinRead' : 'connection.progress.noVin')}
        subtitle={vin ?? formatMessage('connection.progress.noVinDetail')}
      />
    </RowGroup>
  );
}
