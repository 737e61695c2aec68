import type { Finding, ModuleVin, Verdicts } from '../../../db/usedCarFindings';
import { groupBy } from '../../../groupBy';
import type { CarRecords } from '../carRecords';
import { countFlagged } from '../evidence';

/** A padded, partial VIN starts with 0 or three equal characters. No manufacturer code does. */
const PADDED_START_PATTERN = /^(0|(.)\2\2)/;
/** ISO 3779 ends a VIN with digits, and a serial number is never zero. */
const SERIAL_NUMBER_PATTERN = /(?!000000).{2}\d{4}$/;

function isCompleteVin({ vin }: ModuleVin): boolean {
  return !PADDED_START_PATTERN.test(vin) && SERIAL_NUMBER_PATTERN.test(vin);
}

/** The engine can be the replaced part, so the car's VIN is the one that most modules hold. */
function findMajorityVin(vins: readonly ModuleVin[]): string | undefined {
  const [largestGroup, nextGroup] = groupBy(vins, ({ vin }) => vin).sort(
    (left, right) => right.length - left.length,
  );
  const isTie = largestGroup?.length === nextGroup?.length;
  return isTie ? undefined : largestGroup?.[0].vin;
}

function getVerdict(vins: Finding<'vin'>['vins']): Verdicts['vin'] {
  if (countFlagged(vins) > 0) return { result: 'flagged', reason: 'vinDiffers' };
  if (vins.length > 1) return { result: 'passed', reason: 'vinMatches' };
  return { result: 'notRead', reason: vins.length === 1 ? 'singleVin' : 'notReported' };
}

export function evaluateVin(records: CarRecords): Finding<'vin'> {
  const completeVins = records.vins.filter(isCompleteVin);
  const majorityVin = findMajorityVin(completeVins);
  const vins = completeVins.map((entry) => ({ ...entry, isFlagged: entry.vin !== majorityVin }));
  return { checkId: 'vin', ...getVerdict(vins), vins };
}
