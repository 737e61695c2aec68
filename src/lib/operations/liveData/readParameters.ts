import type { QuantityId } from '../../catalog/liveData/quantities';
import { decodeSignal } from '../../protocol/signal';
import type { ConnectedCar } from '../connection/connectedCar';
import { sortParametersByIds, type LiveParameter, type ParameterReading } from './liveParameter';
import { isRecordFailure, RecordReader, type Batch, type RecordResult } from './recordReader';
import { getServiceKey, listRecordRequests, type RecordRequest } from './recordRequests';
import { resolveParameters } from './resolveParameters';

export interface ReadOptions {
  /**
   * Also sends every request to a module that ignored the first one. It finds the modules that
   * ignore an unsupported identifier instead of refusing it, at one timeout for each request.
   * A pass becomes exhaustive by itself once it has met such a module.
   */
  isExhaustive?: boolean;
  /** An abort resolves to the readings so far. */
  signal?: AbortSignal;
  /** Receives the completed share of the requests, from 0 to 1, and the readings so far. */
  onProgress?: (progress: number, readings: readonly ParameterReading[]) => void;
}

function decodeReadings({ parameters }: RecordRequest, result: RecordResult): ParameterReading[] {
  if (isRecordFailure(result)) return [];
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
  const answeringServices = new Set<string>();
  const silentServices = new Set<string>();

  function isModuleAbsent(request: RecordRequest): boolean {
    if (isExhaustive || request.module.emissionSourceId !== null) return false;
    const ignoresUnsupportedRequests = [...silentServices].some((key) =>
      answeringServices.has(key),
    );
    return !ignoresUnsupportedRequests && silentServices.has(getServiceKey(request));
  }

  // Only PIDs are batched, because the car has declared which of them it supports.
  const batches = [
    ...reader.planBatches(requests.filter(({ service }) => service === 'pid')),
    ...requests.filter(({ service }) => service !== 'pid').map((request): Batch => [request]),
  ];

  const readings: ParameterReading[] = [];
  for (const [index, batch] of batches.entries()) {
    const serviceKey = getServiceKey(batch[0]);
    if (signal?.aborted || isModuleAbsent(batch[0])) continue;
    for (const [request, result] of await reader.readBatch(batch, () => !signal?.aborted)) {
      readings.push(...decodeReadings(request, result));
      if (result === 'silent') silentServices.add(serviceKey);
      else answeringServices.add(serviceKey);
    }
    onProgress?.((index + 1) / batches.length, readings);
  }
  await reader.closeSessions();
  const ids = parameters.map(({ id }) => id);
  return sortParametersByIds(readings, ids);
}

/** Reads every source of `quantities` on this car once. Standard PIDs come first. */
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
