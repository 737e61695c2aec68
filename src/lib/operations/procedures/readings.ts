import { QUANTITIES, type QuantityId } from '../../catalog/liveData/quantities';
import type { Readings } from '../../db/procedureRuns';
import type { Measurement } from '../../units/measurement';
import type { ConnectedCar } from '../connection/connectedCar';
import type { ParameterReading } from '../liveData/liveParameter';
import { findReading, readQuantities } from '../liveData/readParameters';

const FULL_PERCENTAGE = 100;

/**
 * Reads the first source of each quantity. It asks twice for a missing one, so that a lost response
 * does not look like a car without a counter or a soot limit.
 */
export async function readSources(
  car: ConnectedCar,
  quantities: readonly QuantityId[],
): Promise<ParameterReading[]> {
  const readings = await readQuantities(car, quantities);
  const missingQuantities = quantities.filter((quantity) => !findReading(readings, quantity));
  readings.push(...(await readQuantities(car, missingQuantities, { isExhaustive: true })));
  return quantities.flatMap((quantity) => findReading(readings, quantity) ?? []);
}

export function createReadings(sources: readonly ParameterReading[]): Readings {
  return Object.fromEntries(sources.map(({ quantity, value }) => [quantity, value]));
}

export function getMeasurement(readings: Readings, quantity: QuantityId): Measurement | undefined {
  const value = readings[quantity];
  return value === undefined ? undefined : { value, unit: QUANTITIES[quantity].unit };
}

/** A reset sets a remaining life to 100 %, and an elapsed distance or time to zero. */
export function isCounterReset(readings: Readings, counter: QuantityId): boolean {
  return readings[counter] === (QUANTITIES[counter].unit === '%' ? FULL_PERCENTAGE : 0);
}

/** The `counters` that a reset would visibly change. Only these can prove one. */
export function listResettableCounters(
  readings: Readings,
  counters: readonly QuantityId[],
): QuantityId[] {
  return counters.filter((counter) => counter in readings && !isCounterReset(readings, counter));
}
