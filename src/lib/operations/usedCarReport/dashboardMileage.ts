import { QUANTITIES } from '../../catalog/liveData/quantities';
import type { Finding } from '../../db/usedCarFindings';
import type { UsedCarReport } from '../../db/usedCarReports';
import { KILOMETRES_PER_MILE } from '../../units/convertMeasurement';
import type { UnitPreferences } from '../../units/measurement';
import { evaluateMileage } from './checks/mileage';
import { markUnfinished } from './evaluateRecords';

/** Digits, plain or in groups of three, then the tenth that some dashboards show. */
const MILEAGE_PATTERN = /^(\d+|\d{1,3}(?:[\s.,]\d{3})+)(?:[.,]\d)?$/;

/** Returns kilometres, or null when `text` is not a plausible mileage in `unit`. */
export function parseMileage(text: string, unit: UnitPreferences['distance']): number | null {
  const integerPart = MILEAGE_PATTERN.exec(text.trim())?.[1];
  if (!integerPart) return null;
  const digits = integerPart.replace(/\D/g, '');
  const mileageKm = Number(digits) * (unit === 'mi' ? KILOMETRES_PER_MILE : 1);
  const { min, max } = QUANTITIES.odometer;
  return mileageKm >= min && mileageKm <= max ? mileageKm : null;
}

/** Whether the dashboard's figure is missing or uncertain, and a record exists to compare with it. */
export function canEnterDashboard({ dashboardOrigin, comparisons }: Finding<'mileage'>): boolean {
  return dashboardOrigin !== 'read' && comparisons.length > 0;
}

/** Compares the mileage records of `report` with the figure that the buyer entered. */
export function applyDashboardMileage(report: UsedCarReport, enteredKm: number): UsedCarReport {
  const findings = report.findings.map((finding) => {
    if (finding.checkId !== 'mileage') return finding;
    const mileageFinding = evaluateMileage(finding.records, enteredKm);
    return report.outcome === 'finished' ? mileageFinding : markUnfinished(mileageFinding);
  });
  return { ...report, findings };
}
