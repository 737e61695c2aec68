import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { FilterChips } from '@/components/ui/FilterChips';
import { LabeledField } from '@/components/ui/LabeledField';
import { Screen } from '@/components/ui/Screen';
import { ScreenIntroduction } from '@/components/ui/ScreenIntroduction';
import { TextField } from '@/components/ui/TextField';
import { ReportQueryState } from '@/components/usedCarReport/ReportQueryState';
import type { UsedCarReport } from '@/lib/db/usedCarReports';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import {
  useSaveDashboardMileage,
  useUsedCarReport,
} from '@/lib/hooks/usedCarReport/useUsedCarReports';
import { navigateBack } from '@/lib/navigateBack';
import { parseMileage } from '@/lib/operations/usedCarReport/dashboardMileage';

const DISTANCE_UNITS = ['km', 'mi'] as const;

function DashboardMileageForm({ report }: { report: UsedCarReport }): ReactElement {
  const { formatMessage, units } = useLocalizer();
  const { mutate: saveMileage, isPending, error } = useSaveDashboardMileage(report);
  const [text, setText] = useState('');
  const [unit, setUnit] = useState(units.distance);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const mileageKm = parseMileage(text, unit);
  const unitLabel = formatMessage('usedCar.dashboard.unit');

  function submitMileage(): void {
    setHasSubmitted(true);
    if (mileageKm !== null) saveMileage(mileageKm, { onSuccess: navigateBack });
  }

  return (
    <Screen
      title={formatMessage('usedCar.dashboard.title')}
      footer={
        <Button
          label={formatMessage('usedCar.dashboard.compare')}
          isLoading={isPending}
          onPress={submitMileage}
        />
      }
    >
      <ScreenIntroduction
        title={formatMessage('usedCar.dashboard.heading')}
        message={formatMessage('usedCar.dashboard.message')}
      />
      <ErrorBanner error={error} />
      <TextField
        autoFocus
        icon="odometer"
        inputMode="numeric"
        label={formatMessage('usedCar.dashboard.field')}
        value={text}
        error={
          hasSubmitted && mileageKm === null
            ? formatMessage('usedCar.dashboard.invalid')
            : undefined
        }
        onChangeText={setText}
        onSubmitEditing={submitMileage}
      />
      <LabeledField label={unitLabel}>
        <FilterChips
          layout="wrap"
          accessibilityLabel={unitLabel}
          options={DISTANCE_UNITS.map((value) => ({
            value,
            label: formatMessage(`usedCar.dashboard.units.${value}`),
          }))}
          selectedValue={unit}
          onSelect={setUnit}
        />
      </LabeledField>
    </Screen>
  );
}

export function DashboardMileageScreen({ reportId }: { reportId: string }): ReactElement {
  const { formatMessage } = useLocalizer();
  const query = useUsedCarReport(reportId);
  if (query.data) return <DashboardMileageForm report={query.data} />;
  return (
    <Screen title={formatMessage('usedCar.dashboard.title')}>
      <ReportQueryState query={query} />
    </Screen>
  );
}
