import type { QuantityId } from '../../catalog/liveData/quantities';
import type { FuelType } from '../../catalog/vehicles/vehicleProfile';
import type { Scan } from '../../db/scans';
import type { ModuleReference, ModuleVin } from '../../db/usedCarFindings';
import type { CheckOutcome } from '../../db/usedCarReports';
import type { ParameterReading } from '../liveData/liveParameter';

/** Everything that the check has read from a car, before any evaluation. */
export interface CarRecords {
  outcome: CheckOutcome;
  fuel: FuelType | null;
  scan: Scan;
  vins: ModuleVin[];
  faultMileages: { module: ModuleReference; mileageKm: number }[];
  /** A parameter has one reading for each of its layouts that gives a plausible value. */
  readings: ParameterReading[];
  /** The quantities that have a source which has not been asked yet. */
  pendingQuantities: QuantityId[];
  /** Volts at the diagnostic socket. It is read only when no module reports a voltage. */
  adapterVoltage: number | null;
}
