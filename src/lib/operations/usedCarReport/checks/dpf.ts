import type { QuantityId } from '../../../catalog/liveData/quantities';
import type { EvidenceValue, Finding, Verdicts } from '../../../db/usedCarFindings';
import type { MonitorId } from '../../../protocol/obd/readiness';
import { listMonitorStates } from '../../diagnostics/summarizeScan';
import type { CarRecords } from '../carRecords';
import { countFlagged, findValue, listEvidenceValues, type LimitTests } from '../evidence';

const SOOT_MASS_QUANTITIES: readonly QuantityId[] = ['sootMass', 'sootMassMeasured'];

export const DPF_QUANTITIES: readonly QuantityId[] = [
  ...SOOT_MASS_QUANTITIES,
  'sootDrivingLimit',
  'sootLoad',
  'distanceSinceRegeneration',
  'meanRegenerationDistance',
];

/** A filter regenerates every 300 to 1,000 km. Twice that means that regeneration is failing. */
const MAX_REGENERATION_DISTANCE_KM = 2000;
/** A filter that is full of ash has little room for soot, and regenerates this often. */
const MIN_REGENERATION_DISTANCE_KM = 100;

/** Only a compression-ignition engine reports these. */
const DIESEL_MONITORS: readonly MonitorId[] = [
  'particulateFilter',
  'noxTreatment',
  'boostPressure',
  'exhaustGasSensor',
];

/** A vehicle created from its VIN has no fuel, so the engine's own reports count too. */
function isDiesel({ fuel, scan, readings }: CarRecords): boolean {
  return (
    fuel === 'diesel' ||
    listMonitorStates(scan).some(({ id }) => DIESEL_MONITORS.includes(id)) ||
    readings.some(({ quantity }) => SOOT_MASS_QUANTITIES.includes(quantity))
  );
}

function createLimitTests({ readings }: CarRecords): LimitTests {
  // Filters differ in size, so soot is judged only by the limit that the engine itself reports.
  const limitGrams = findValue(readings, 'sootDrivingLimit') ?? Infinity;
  return {
    sootMass: (grams) => grams >= limitGrams,
    sootMassMeasured: (grams) => grams >= limitGrams,
    distanceSinceRegeneration: (distanceKm) => distanceKm > MAX_REGENERATION_DISTANCE_KM,
    meanRegenerationDistance: (distanceKm) =>
      distanceKm > 0 && distanceKm < MIN_REGENERATION_DISTANCE_KM,
  };
}

function getVerdict(values: readonly EvidenceValue[]): Verdicts['dpf'] {
  const sootMasses = values.filter(({ quantity }) => SOOT_MASS_QUANTITIES.includes(quantity));
  if (countFlagged(sootMasses) > 0) return { result: 'flagged', reason: 'dpfFull' };
  if (countFlagged(values) > 0) return { result: 'flagged', reason: 'dpfIrregular' };

  // Zero proves nothing: it is also what an engine reports whose filter has been coded out.
  const isPositive = (quantity: QuantityId): boolean => (findValue(values, quantity) ?? 0) > 0;
  const isBelowLimit = isPositive('sootDrivingLimit') && SOOT_MASS_QUANTITIES.some(isPositive);
  if (isBelowLimit || isPositive('distanceSinceRegeneration')) {
    return { result: 'passed', reason: 'dpfNormal' };
  }
  return { result: 'notRead', reason: values.length > 0 ? 'dpfLimitUnknown' : 'notReported' };
}

/** Returns null for a car that is not a diesel. */
export function evaluateDpf(records: CarRecords): Finding<'dpf'> | null {
  if (!isDiesel(records)) return null;
  const values = listEvidenceValues(records, DPF_QUANTITIES, createLimitTests(records));
  return { checkId: 'dpf', ...getVerdict(values), values };
}
