import { findModel } from './models';
import type { ModelRange } from './settingDefinition';
import type { VehicleProfile } from './vehicleProfile';

/** The `entries` that have a range which includes `profile`. */
export function filterByModelRange<Entry extends { ranges: readonly ModelRange[] }>(
  entries: readonly Entry[],
  profile: VehicleProfile,
): Entry[] {
  const { make, year } = profile;
  const model = findModel(profile);
  const isInRange = (range: ModelRange): boolean =>
    range.platform === model?.platform &&
    make === (range.make ?? make) &&
    model.name === (range.model ?? model.name) &&
    year >= (range.firstYear ?? year) &&
    year <= (range.lastYear ?? year);
  return entries.filter(({ ranges }) => ranges.some(isInRange));
}
