import type {
  EvidenceFault,
  EvidenceValue,
  Finding,
  MileageComparison,
} from '../../db/usedCarFindings';
import type { Localizer } from '../../i18n/localizer';
import type { DocumentRow } from '../exportDocument';
import { formatFaultDescription, formatModuleName } from '../faultTexts';

export interface EvidenceText {
  label: string;
  value: string;
  note?: string;
  isFlagged: boolean;
  bar?: DocumentRow['bar'];
}

export interface MileageText extends EvidenceText {
  bar: NonNullable<DocumentRow['bar']>;
}

export function formatEvidenceValue(localizer: Localizer, value: EvidenceValue): EvidenceText {
  // One decimal would show 11.96 V as 12.0 V, which is not below the limit.
  const fractionDigits = value.unit === 'V' && value.isFlagged ? 2 : undefined;
  return {
    label: localizer.formatMessage(`quantities.${value.quantity}`),
    value: localizer.formatMeasurement(value, fractionDigits),
    isFlagged: value.isFlagged,
  };
}

function formatComparison(
  localizer: Localizer,
  comparison: MileageComparison,
  maxKm: number,
): MileageText {
  const { formatMessage, formatMeasurement } = localizer;
  const { module, source, mileageKm, relation } = comparison;
  return {
    label:
      source === 'odometer'
        ? formatModuleName(localizer, module)
        : formatMessage(`usedCar.mileage.sources.${source}`),
    value: formatMeasurement({ value: mileageKm, unit: 'km' }),
    note: relation ? formatMessage(`usedCar.relations.${relation}`) : undefined,
    isFlagged: relation === 'higher',
    bar: { fraction: mileageKm / maxKm, tone: relation === 'higher' ? 'danger' : 'neutral' },
  };
}

/** The dashboard, then each record that was compared with it. */
export function formatMileages(localizer: Localizer, finding: Finding<'mileage'>): MileageText[] {
  const { formatMessage, formatMeasurement } = localizer;
  const { dashboardKm, dashboardOrigin, comparisons } = finding;
  const maxKm = Math.max(dashboardKm ?? 1, ...comparisons.map(({ mileageKm }) => mileageKm));
  const dashboard: MileageText = {
    label: formatMessage(`usedCar.mileage.dashboard.${dashboardOrigin}`),
    value:
      dashboardKm === null
        ? formatMessage('usedCar.results.notRead')
        : formatMeasurement({ value: dashboardKm, unit: 'km' }),
    isFlagged: false,
    bar: { fraction: (dashboardKm ?? 0) / maxKm, tone: 'accent' },
  };
  return [
    dashboard,
    ...comparisons.map((comparison) => formatComparison(localizer, comparison, maxKm)),
  ];
}

function formatFault(localizer: Localizer, fault: EvidenceFault): EvidenceText {
  return {
    label: `${fault.code} · ${formatModuleName(localizer, fault.module)}`,
    value: localizer.formatMessage(`diagnostics.fault.statuses.${fault.status}`),
    note: formatFaultDescription(localizer, fault, fault.module.kind),
    isFlagged: fault.isFlagged,
  };
}

function formatVins(localizer: Localizer, { vins }: Finding<'vin'>): EvidenceText[] {
  return vins.map(({ module, vin, isFlagged }) => ({
    label: formatModuleName(localizer, module),
    value: vin,
    note: isFlagged ? localizer.formatMessage('usedCar.evidence.otherVin') : undefined,
    isFlagged,
  }));
}

function formatReadiness(
  { formatMessage }: Localizer,
  { monitors, reason }: Finding<'recentClear'>,
): EvidenceText[] {
  if (monitors.length === 0) return [];
  const incompleteNames = monitors
    .filter(({ isComplete }) => !isComplete)
    .map(({ id }) => formatMessage(`diagnostics.monitors.${id}`));
  const note = `${formatMessage('diagnostics.readiness.notComplete')}: ${incompleteNames.join(', ')}`;
  return [
    {
      label: formatMessage('diagnostics.readiness.title'),
      value: `${monitors.length - incompleteNames.length} / ${monitors.length}`,
      note: incompleteNames.length > 0 ? note : undefined,
      isFlagged: reason === 'monitorsIncomplete',
    },
  ];
}

function formatCoverage(localizer: Localizer, finding: Finding<'faults'>): EvidenceText[] {
  const { formatMessage, formatNumber } = localizer;
  const label = formatMessage('usedCar.evidence.readModules');
  return [
    { label, value: formatNumber(finding.readModuleCount), isFlagged: false },
    ...finding.unreadModules.map((module) => ({
      label: formatModuleName(localizer, module),
      value: formatMessage('usedCar.results.notRead'),
      isFlagged: false,
    })),
  ];
}

function formatCheckSpecificEvidence(localizer: Localizer, finding: Finding): EvidenceText[] {
  if (finding.checkId === 'mileage') return formatMileages(localizer, finding);
  if (finding.checkId === 'vin') return formatVins(localizer, finding);
  if (finding.checkId === 'faults') return formatCoverage(localizer, finding);
  if (finding.checkId === 'recentClear') return formatReadiness(localizer, finding);
  return [];
}

export function formatEvidence(localizer: Localizer, finding: Finding): EvidenceText[] {
  const values = 'values' in finding ? finding.values : [];
  const faults = 'faults' in finding ? finding.faults : [];
  return [
    ...values.map((value) => formatEvidenceValue(localizer, value)),
    ...faults.map((fault) => formatFault(localizer, fault)),
    ...formatCheckSpecificEvidence(localizer, finding),
  ];
}
