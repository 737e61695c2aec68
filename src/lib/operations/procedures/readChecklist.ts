import type { ProcedureBinding } from '../../catalog/procedures/procedureBinding';
import { PROCEDURE_FLOWS } from '../../catalog/procedures/procedureFlows';
import { isBrakeOpen } from '../../db/openParkingBrakes';
import type { PreconditionCheck } from '../../db/procedureRuns';
import type { SqlExecutor } from '../../db/sqlExecutor';
import type { ConnectedVehicle } from '../connection/connectedCar';
import type { ParameterReading } from '../liveData/liveParameter';
import { evaluatePreconditions } from './preconditions';
import { readProcedureState } from './readProcedureState';

export interface Checklist {
  checks: PreconditionCheck[];
  /** One source for each of the flow's quantities that the car reports, with its current value. */
  sources: ParameterReading[];
  sensorIds: string[];
}

/** Checks the preconditions of `binding` once. It changes nothing in the car and needs no Pro. */
export async function readChecklist(
  executor: SqlExecutor,
  car: ConnectedVehicle,
  binding: ProcedureBinding,
): Promise<Checklist> {
  const flow = PROCEDURE_FLOWS[binding.procedure];
  const state = await readProcedureState(car, binding);
  const checks = evaluatePreconditions(flow.preconditions, {
    ...state,
    flow,
    adapterKind: car.connection.adapter.kind,
    isBrakeOpen: await isBrakeOpen(executor, car.vehicle.id),
  });
  const sources = state.sources.filter(({ quantity }) => flow.quantities.includes(quantity));
  return { checks, sources, sensorIds: state.sensorIds };
}
