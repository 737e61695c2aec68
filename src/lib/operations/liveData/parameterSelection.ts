import { PARAMETER_PRESETS, type PresetId } from '../../catalog/liveData/parameterPresets';
import { QUANTITIES } from '../../catalog/liveData/quantities';
import { findSelectedIds, saveSelectedIds, type ParameterSummary } from '../../db/liveParameters';
import type { SqlExecutor } from '../../db/sqlExecutor';
import { groupBy } from '../../groupBy';
import type { ConnectedVehicle } from '../connection/connectedCar';
import { assertIgnitionOn } from '../connection/readVehicleState';
import { MAX_POLLED_PARAMETER_COUNT } from './pollParameters';
import { readQuantities } from './readParameters';

/** Empty when `parameters` cannot fill the first slot, which is the subject of the preset. */
export function selectPresetIds(
  presetId: PresetId,
  parameters: readonly Pick<ParameterSummary, 'id' | 'quantity'>[],
): string[] {
  const slotIds = PARAMETER_PRESETS[presetId].map(
    (slot) =>
      slot.flatMap((quantity) =>
        parameters.filter((parameter) => parameter.quantity === quantity),
      )[0]?.id,
  );
  if (slotIds[0] === undefined && presetId !== 'overview') return [];
  return slotIds.filter((id) => id !== undefined).slice(0, MAX_POLLED_PARAMETER_COUNT);
}

/** One parameter for each quantity and kind of module, in display order. A selected one is kept. */
export function listParameterChoices(
  parameters: readonly ParameterSummary[],
  selectedIds: readonly string[],
): ParameterSummary[] {
  const quantityOrder = Object.keys(QUANTITIES);
  return groupBy(parameters, ({ quantity, moduleKind }) => `${quantity} ${moduleKind}`)
    .flatMap((sources) => {
      const selectedSources = sources.filter(({ id }) => selectedIds.includes(id));
      return selectedSources.length > 0 ? selectedSources : sources[0];
    })
    .sort(
      (left, right) => quantityOrder.indexOf(left.quantity) - quantityOrder.indexOf(right.quantity),
    );
}

/** The user's selection for this vehicle. The first time, it is what the car has of the overview. */
export async function loadSelectedIds(
  database: SqlExecutor,
  car: ConnectedVehicle,
): Promise<string[]> {
  const storedIds = await findSelectedIds(database, car.vehicle.id);
  if (storedIds) return storedIds;
  const readings = await readQuantities(car, PARAMETER_PRESETS.overview.flat());
  await assertIgnitionOn(car.connection);
  const overviewIds = selectPresetIds('overview', readings);
  await saveSelectedIds(database, car.vehicle.id, overviewIds);
  return overviewIds;
}
