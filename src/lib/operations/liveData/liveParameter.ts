import type { RecordService } from '../../catalog/liveData/parameterDefinition';
import type { Quantity, QuantityId } from '../../catalog/liveData/quantities';
import type { ModuleLocation } from '../../db/modules';
import type { Signal, SignalValue } from '../../protocol/signal';

/** One source of one quantity on the connected car. */
export interface LiveParameter extends Quantity, Signal {
  id: string;
  quantity: QuantityId;
  module: ModuleLocation;
  service: RecordService;
  identifier: number;
}

/** `value` and `resolution` are in `unit`, so a reading is also a `Measurement`. */
export interface ParameterReading extends LiveParameter, SignalValue {}

/** Returns a copy of `parameters` in the order of `ids`. */
export function sortParametersByIds<Parameter extends LiveParameter>(
  parameters: readonly Parameter[],
  ids: readonly string[],
): Parameter[] {
  return [...parameters].sort((left, right) => ids.indexOf(left.id) - ids.indexOf(right.id));
}
