import type { EvidenceValue, Finding } from '../../db/usedCarFindings';
import type { Localizer } from '../../i18n/localizer';
import { formatModuleName } from '../faultTexts';
import { formatEvidenceValue } from './evidenceTexts';

function formatCount(
  { formatMessage }: Localizer,
  noun: 'modules' | 'faults' | 'warmUps',
  count: number,
): string {
  return formatMessage(`usedCar.counts.${noun}`, { count });
}

function formatMileageDetail(localizer: Localizer, finding: Finding<'mileage'>): string {
  const { dashboardKm, comparisons } = finding;
  const higherValuesKm = comparisons
    .filter(({ relation }) => relation === 'higher')
    .map(({ mileageKm }) => mileageKm);
  if (dashboardKm !== null && higherValuesKm.length > 0) {
    const value = Math.max(...higherValuesKm) - dashboardKm;
    return localizer.formatMeasurement({ value, unit: 'km' });
  }
  const matches = comparisons.filter(({ relation }) => relation === 'matches');
  return formatCount(localizer, 'modules', matches.length);
}

function formatClearDetail(localizer: Localizer, finding: Finding<'recentClear'>): string {
  const { reason, faults, monitors, values } = finding;
  if (reason === 'permanentCodes') return faults.map(({ code }) => code).join(', ');
  if (reason === 'monitorsIncomplete') {
    return localizer.formatNumber(monitors.filter(({ isComplete }) => !isComplete).length);
  }
  const [first = '', second] = values.map((counter) =>
    counter.quantity === 'warmUpsSinceClear'
      ? formatCount(localizer, 'warmUps', counter.value)
      : localizer.formatMeasurement(counter),
  );
  return second && reason === 'clearedRecently'
    ? localizer.formatMessage('usedCar.counts.both', { first, second })
    : first;
}

function formatVinDetail(localizer: Localizer, { result, vins }: Finding<'vin'>): string {
  if (result !== 'flagged') return formatCount(localizer, 'modules', vins.length);
  const differingVins = vins.filter(({ isFlagged }) => isFlagged);
  return differingVins.map(({ module }) => formatModuleName(localizer, module)).join(', ');
}

function formatLeadingValue(localizer: Localizer, values: readonly EvidenceValue[]): string {
  const leadingValue = values.find(({ isFlagged }) => isFlagged) ?? values[0];
  if (!leadingValue) return '';
  const { label, value } = formatEvidenceValue(localizer, leadingValue);
  return `${label}: ${value}`;
}

/** The key figure of `finding`, for the `%{detail}` placeholder of its summary. */
export function formatSummaryDetail(localizer: Localizer, finding: Finding): string {
  switch (finding.checkId) {
    case 'mileage':
      return formatMileageDetail(localizer, finding);
    case 'recentClear':
      return formatClearDetail(localizer, finding);
    case 'vin':
      return formatVinDetail(localizer, finding);
    case 'airbag':
      return finding.reason === 'crashRecorded'
        ? localizer.formatNumber(finding.values.reduce((sum, { value }) => sum + value, 0))
        : formatCount(localizer, 'faults', finding.faults.length);
    case 'faults':
      return finding.reason === 'noFaults'
        ? formatCount(localizer, 'modules', finding.readModuleCount)
        : formatCount(localizer, 'faults', finding.faults.length);
    case 'service':
    case 'battery':
    case 'dpf':
      return formatLeadingValue(localizer, finding.values);
  }
}
