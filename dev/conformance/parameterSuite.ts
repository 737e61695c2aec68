import { QUANTITIES } from '@/lib/catalog/liveData/quantities';
import { groupBy } from '@/lib/groupBy';
import { parseHex } from '@/lib/protocol/hex';
import { decodeSignal } from '@/lib/protocol/signal';

import { listParameterCases, type ParameterCase } from './parameterCases';
import { DIFFERENCES, isApproximatelyEqual } from './parameterDifferences';
import { replayRecording } from './recordings';
import { checkCases, type ConformanceSuite } from './suite';

const UNSUPPORTED_FIELD_REASON =
  'No value where a PID marks the field as unsupported; OBDb ignores the support byte';

/** Resolves to the reason for a deliberate difference, or to null where the catalog agrees. */
async function compareWithObdb({
  recording,
  layouts,
  expectedValues,
  allowsNoValue,
}: ParameterCase): Promise<string | null> {
  const { id, quantity, conditions } = layouts[0];
  const record = (await replayRecording(recording)).slice(parseHex(recording.request).length);
  const value = decodeSignal({ ...QUANTITIES[quantity], layouts }, record)?.value ?? null;
  if (value === null && allowsNoValue) return null;
  if (expectedValues.some((expected) => isApproximatelyEqual(value, expected))) return null;
  const isFieldUnsupported = conditions?.some(
    ({ byteOffset, mask }) => ((record[byteOffset] ?? 0) & mask) === 0,
  );
  if (value === null && isFieldUnsupported) return UNSUPPORTED_FIELD_REASON;

  const difference = DIFFERENCES.find(
    ({ idPattern, isApplicable }) =>
      idPattern.test(id) &&
      expectedValues.some((expected) => isApplicable({ record, value, expected })),
  );
  if (!difference) {
    throw new Error(`value is ${String(value)}; expected ${expectedValues.join(' or ') || 'none'}`);
  }
  return difference.reason;
}

export const parameterSuite: ConformanceSuite = {
  name: 'parameters',
  async runCases(dataDirectory) {
    const outcomes: { make: string; reason: string | null }[] = [];
    const result = await checkCases(listParameterCases(dataDirectory), async (parameterCase) => {
      outcomes.push({
        make: parameterCase.recording.make,
        reason: await compareWithObdb(parameterCase),
      });
    });
    const makeCounts = groupBy(outcomes, ({ make }) => make).map((makeOutcomes) => {
      const equalCount = makeOutcomes.filter(({ reason }) => reason === null).length;
      return `${makeOutcomes[0].make}: ${equalCount} as OBDb, ${makeOutcomes.length - equalCount} deliberately different`;
    });
    const reasons = groupBy(
      outcomes.flatMap(({ reason }) => reason ?? []),
      String,
    );
    return {
      ...result,
      notes: [...makeCounts, ...reasons.map((group) => `${group[0]} (${group.length})`).sort()],
    };
  },
};
