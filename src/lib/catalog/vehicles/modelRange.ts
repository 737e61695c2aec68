import type { MakeCode } from './makes';
import { findModel } from './models';
import type { PlatformCode } from './platforms';
import type { VehicleProfile } from './vehicleProfile';

/** Cars of one platform, narrowed by each other field that is set. */
export interface ModelRange {
  platform: PlatformCode;
  make?: MakeCode;
  model?: string;
  firstYear?: number;
  lastYear?: number;
}

/** The `entries` that have a range which includes `profile`. */
export function filterByModelRange<Entry extends { ranges: readonly ModelRange[] }>(
  entries: readonly Entry[],
  profile: VehicleProfile,
): Entry[] {
  const { make, year } = profile;
  const model = findModel(profile);
  const isInRange = (range: ModelRange): boolean =>
    range.platform === model?.platform &&
    (range.make === undefined || range.make === make) &&
    (range.model === undefined || range.model === model.name) &&
    (range.firstYear === undefined || year >= range.firstYear) &&
    (range.lastYear === undefined || year <= range.lastYear);
  return entries.filter(({ ranges }) => ranges.some(isInRange));
}
