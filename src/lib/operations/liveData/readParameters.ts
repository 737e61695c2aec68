import type { QuantityId } from '../../catalog/quantities';
import { decodeSignal } from '../../protocol/signal';
import type { ConnectedCar } from '../diagnostics/connectedCar';
import type { LiveParameter, ParameterReading } from './liveParameter';
import { RecordReader, type RecordResult } from './recordReader';
import { getServiceKey, listRecordRequests, type RecordRequest } from './recordRequests';
import { resolveParameters } from './resolveParameters';

export interface ReadOptions {
  /**
   * Also sends every request to a module that ignored the first one. It finds the modules that
   * ignore an unsupported identifier instead of refusing it, at one timeout for each request.
   */
  isExhaustive?: boolean;
  /** An abort resolves to the readings so far. */
  signal?: AbortSignal;
  /** Receives the completed share of the requests, from 0 to 1. */
  onProgress?: (progress: number) => void;
}

function decodeReadings({ parameters }: RecordRequest, result: RecordResult): ParameterReading[] {
  if (typeof result === 'string') return [];
  return parameters.flatMap((parameter) => {
    const signalValue = decodeSignal(parameter, result);
    return signalValue ? { ...parameter, ...signalValue } : [];
  });
}

/**
 * Reads each of `parameters` once. One that is unanswered, refused or implausible is left out.
 * Rejects only when the link fails.
 */
export async function readParameters(
  car: ConnectedCar,
  parameters: readonly LiveParameter[],
  { isExhaustive = false, signal, onProgress }: ReadOptions = {},
): Promise<ParameterReading[]> {
  const reader = new RecordReader(car);
  const requests = listRecordRequests(parameters);
  const hasServiceAnswered = new Map<string, boolean>();

  async function readUnlessAbsent(request: RecordRequest): Promise<RecordResult> {
    const hasAnswered = hasServiceAnswered.get(getServiceKey(request));
    const isAbsent = hasAnswered === false && request.module.emissionSourceId === null;
    if (isAbsent && !isExhaustive) return 'silent';
    const result = await reader.readRecord(request);
    hasServiceAnswered.set(getServiceKey(request), hasAnswered === true || result !== 'silent');
    // The module has declared the PID as supported, so silence is a lost frame.
    return result === 'silent' && request.service === 'pid' ? reader.readRecord(request) : result;
  }

  const readings: ParameterReading[] = [];
  for (const [index, request] of requests.entries()) {
    if (signal?.aborted) break;
    readings.push(...decodeReadings(request, await readUnlessAbsent(request)));
    onProgress?.((index + 1) / requests.length);
  }
  await reader.closeSessions();
  return readings;
}

/** Reads every source of `quantities` on this car once. The engine's sources come first. */
export async function readQuantities(
  car: ConnectedCar,
  quantities: readonly QuantityId[],
  options?: ReadOptions,
): Promise<ParameterReading[]> {
  const parameters = await resolveParameters(car, ({ quantity }) => quantities.includes(quantity));
  return readParameters(car, parameters, options);
}

export function findReading(
  readings: readonly ParameterReading[],
  quantity: QuantityId,
): ParameterReading | undefined {
  return readings.find((reading) => reading.quantity === quantity);
}
