import { parseHex } from '@/lib/protocol/hex';

import { decodeObdbSignal, getSignal, loadSignals, type SignalIndex } from './obdbSignals';
import { loadRecordings, type Recording, replayRecording } from './recordings';
import { checkCases, type ConformanceSuite } from './suite';

/** The expected values are rounded to five decimals. */
const VALUE_TOLERANCE = 1e-5;

async function checkRecording(recording: Recording, signalIndex: SignalIndex): Promise<void> {
  const data = (await replayRecording(recording)).subarray(parseHex(recording.request).length);
  for (const { signalId, value: expected } of recording.expected) {
    const actual = decodeObdbSignal(getSignal(signalIndex, recording, signalId), data);
    const areNumbers = typeof actual === 'number' && typeof expected === 'number';
    const isMatch = areNumbers
      ? Math.abs(actual - expected) <= VALUE_TOLERANCE
      : actual === expected;
    if (!isMatch) throw new Error(`${signalId} is ${String(actual)}; expected ${String(expected)}`);
  }
}

export const recordingSuite: ConformanceSuite = {
  name: 'recordings',
  runCases(dataDirectory) {
    const signalIndex = loadSignals(dataDirectory);
    return checkCases(loadRecordings(dataDirectory), (recording) =>
      checkRecording(recording, signalIndex),
    );
  },
};
