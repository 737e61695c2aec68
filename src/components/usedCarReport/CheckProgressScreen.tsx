import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ProgressCard } from '@/components/ui/ProgressCard';
import { Screen } from '@/components/ui/Screen';
import { StatStrip } from '@/components/ui/StatStrip';
import { StopButton } from '@/components/ui/StopButton';
import { VehicleHero } from '@/components/vehicle/VehicleHero';
import type { Vehicle } from '@/lib/db/vehicles';
import { formatModuleName } from '@/lib/documents/faultTexts';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { hasAnswered } from '@/lib/operations/diagnostics/summarizeScan';
import type { CarRecords } from '@/lib/operations/usedCarReport/carRecords';
import type { CheckProgress } from '@/lib/operations/usedCarReport/carRecordsReader';
import { listMileageRecords } from '@/lib/operations/usedCarReport/mileageRecords';

interface CheckProgressScreenProps {
  vehicle: Vehicle;
  progress: CheckProgress | null;
  onStop: () => void;
}

function RecordCounts({ records }: { records: CarRecords | undefined }): ReactElement {
  const { formatMessage, formatNumber } = useLocalizer();
  const counts = [
    { id: 'modules', icon: 'module', count: records?.scan.modules.filter(hasAnswered).length },
    { id: 'mileages', icon: 'odometer', count: records && listMileageRecords(records).length },
    { id: 'vins', icon: 'vin', count: records?.vins.length },
  ] as const;
  const stats = counts.map(({ id, icon, count = 0 }) => ({
    icon,
    value: formatNumber(count),
    caption: formatMessage(`usedCar.progress.${id}`),
  }));
  return <StatStrip stats={stats} />;
}

export function CheckProgressScreen({
  vehicle,
  progress,
  onStop,
}: CheckProgressScreenProps): ReactElement {
  const localizer = useLocalizer();
  const { formatMessage } = localizer;
  const moduleName = progress?.currentModule && formatModuleName(localizer, progress.currentModule);
  return (
    <Screen
      title={formatMessage('usedCar.title')}
      footer={<StopButton label={formatMessage('usedCar.actions.stop')} onPress={onStop} />}
    >
      <VehicleHero vehicle={vehicle} />
      <ProgressCard
        icon="usedCar"
        title={formatMessage('usedCar.progress.title')}
        currentStep={
          moduleName
            ? formatMessage('usedCar.progress.reading', { moduleName })
            : formatMessage('usedCar.progress.searching')
        }
        progress={progress?.fraction ?? 0}
      />
      <RecordCounts records={progress?.records} />
      <Banner icon="key" message={formatMessage('usedCar.progress.tip')} />
    </Screen>
  );
}
