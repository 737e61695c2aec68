import type { Readings } from '../../db/procedureRuns';

/** In order of preference. The trigger of PID 8B falls from 100 % to 0 % with a regeneration. */
const SOOT_QUANTITIES = ['sootMass', 'regenerationTrigger', 'sootMassMeasured'] as const;

/** Where the car has no distance counter, the share of the soot that must be gone. */
const MIN_REMOVED_SHARE = 0.5;

/** The quantity that shows how full the filter is on this car. */
export function findSootQuantity(readings: Readings): (typeof SOOT_QUANTITIES)[number] | undefined {
  return SOOT_QUANTITIES.find((quantity) => quantity in readings);
}

/** The share of the soot in `before` that is gone in `current`, from 0 to 1. */
export function getRemovedShare(before: Readings, current: Readings): number {
  const quantity = findSootQuantity(before);
  const initialLevel = quantity && before[quantity];
  const level = quantity && current[quantity];
  if (initialLevel === undefined || level === undefined || initialLevel <= 0) return 0;
  return Math.min(1, Math.max(0, 1 - level / initialLevel));
}

function hasDistanceRestarted(before: Readings, current: Readings): boolean {
  return (current.distanceSinceRegeneration ?? Infinity) < (before.distanceSinceRegeneration ?? 0);
}

/** Every signal that the car reported in `before` must be read again, and agree. */
export function isRegenerationComplete(
  before: Readings,
  current: Readings,
  wasActive: boolean,
): boolean {
  if ('regenerationActive' in before && current.regenerationActive !== 0) return false;
  const hasDistanceCounter = 'distanceSinceRegeneration' in before;
  if (hasDistanceCounter && !hasDistanceRestarted(before, current)) return false;
  // A stop also clears the status bit, without completing the regeneration.
  if (!findSootQuantity(before)) return wasActive && (current.vehicleSpeed ?? 0) > 0;
  return getRemovedShare(before, current) > (hasDistanceCounter ? 0 : MIN_REMOVED_SHARE);
}
