import type { Readings } from '../../db/procedureRuns';

/** In order of preference. The trigger of PID 8B falls from 100 % to 0 % with a regeneration. */
const SOOT_QUANTITIES = ['sootMass', 'regenerationTrigger', 'sootMassMeasured'] as const;

/** Where the car has no distance counter, the fraction of the soot that must be gone. */
const MIN_REMOVED_SOOT_FRACTION = 0.5;

/** The quantity that shows how full the filter is on this car. */
export function findSootQuantity(readings: Readings): (typeof SOOT_QUANTITIES)[number] | undefined {
  return SOOT_QUANTITIES.find((quantity) => quantity in readings);
}

/** The fraction of the soot in `before` that is gone in `current`, from 0 to 1. */
export function getRemovedSootFraction(before: Readings, current: Readings): number {
  const quantity = findSootQuantity(before);
  if (!quantity) return 0;
  const initialLevel = before[quantity];
  const level = current[quantity];
  if (initialLevel === undefined || level === undefined || initialLevel <= 0) return 0;
  return Math.min(1, Math.max(0, 1 - level / initialLevel));
}

function hasDistanceRestarted(before: Readings, current: Readings): boolean {
  const initialKm = before.distanceSinceRegeneration;
  const currentKm = current.distanceSinceRegeneration;
  return initialKm !== undefined && currentKm !== undefined && currentKm < initialKm;
}

/** Every signal that the car reported in `before` must be read again, and agree. */
export function isRegenerationComplete(
  before: Readings,
  current: Readings,
  wasRegenerating: boolean,
): boolean {
  if ('regenerationActive' in before && current.regenerationActive !== 0) return false;
  const hasDistanceCounter = 'distanceSinceRegeneration' in before;
  if (hasDistanceCounter && !hasDistanceRestarted(before, current)) return false;
  // A stop also clears the status bit, without completing the regeneration.
  if (!findSootQuantity(before)) return wasRegenerating && (current.vehicleSpeed ?? 0) > 0;
  return (
    getRemovedSootFraction(before, current) > (hasDistanceCounter ? 0 : MIN_REMOVED_SOOT_FRACTION)
  );
}
