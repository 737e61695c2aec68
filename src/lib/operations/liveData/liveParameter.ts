import type { RecordService } from '../../catalog/parameterDefinition';
import type { Quantity, QuantityId } from '../../catalog/quantities';
import type { ModuleLocation } from '../../db/modules';
import type { Vehicle } from '../../db/vehicles';
import type { Signal, SignalValue } from '../../protocol/signal';
import type { ConnectedCar } from '../diagnostics/connectedCar';

/** A connected car that is saved in the garage. */
export interface LiveCar extends ConnectedCar {
  vehicle: Vehicle;
}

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
