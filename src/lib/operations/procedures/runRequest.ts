import { MODES_BY_KIND, type ProcedureBinding } from '../../catalog/procedures/procedureBinding';
import {
  PROCEDURE_FLOWS,
  type ProcedureCode,
  type SafetyConfirmation,
  type StepId,
} from '../../catalog/procedures/procedureFlows';
import { findBinding } from '../../catalog/procedures/procedures';
import type { PreconditionCheck, ProcedureInput, ProcedureRun } from '../../db/procedureRuns';
import { assertSameCar, listRequiredConfirmations } from '../coding/writePreconditions';
import type { WriteConfirmation } from '../coding/writeRequest';
import type { ConnectedVehicle } from '../connection/connectedCar';
import { assertProAccess, type ProAccess } from '../proAccess';
import type { RunControl } from './runControl';

type RunConfirmation = SafetyConfirmation | WriteConfirmation;

export interface RunProgress {
  run: ProcedureRun;
  stepId: StepId;
  /** What `RunControl.confirmStep` does now. Null while the run waits for the car only. */
  userAction: 'confirm' | 'skip' | null;
  /** False once a write has begun, which cannot be stopped halfway. */
  isCancellable: boolean;
  /** True while the last poll of a guided drive returned no reading. */
  isCarUnresponsive: boolean;
  /** The latest result of the flow's `monitoredPreconditions`. */
  monitoredChecks: PreconditionCheck[];
  /** On the monotonic clock. */
  startTimeMs: number;
}

export interface RunRequest extends ConnectedVehicle {
  procedure: ProcedureCode;
  bindings: readonly ProcedureBinding[];
  entitlement: ProAccess;
  /** What the user has confirmed, out of `listRunConfirmations`. */
  confirmations: readonly RunConfirmation[];
  input: ProcedureInput;
  control: RunControl;
  onProgress?: (progress: RunProgress) => void;
}

export function listRunConfirmations(
  car: ConnectedVehicle,
  binding: ProcedureBinding,
): RunConfirmation[] {
  const { confirmations = [], preconditions } = PROCEDURE_FLOWS[binding.procedure];
  if (MODES_BY_KIND[binding.kind] !== 'commanded') return [...confirmations];
  // READY must be off only where the engine must be off.
  const writeConfirmations = listRequiredConfirmations(car).filter(
    (confirmation) => confirmation !== 'notReady' || preconditions.includes('engineOff'),
  );
  return [...confirmations, ...writeConfirmations];
}

/** Returns the binding that `request` may run. Throws when no run may start. */
export function authorizeRun(request: RunRequest): ProcedureBinding {
  const { vehicle, procedure, confirmations } = request;
  const flow = PROCEDURE_FLOWS[procedure];
  const binding = findBinding(vehicle, request.bindings, procedure);
  if (!binding) throw new Error(`procedure "${procedure}" has no binding for ${vehicle.id}`);
  if (!flow.isFree) assertProAccess(request.entitlement, 'runProcedure');
  assertSameCar(request);
  for (const confirmation of listRunConfirmations(request, binding)) {
    if (confirmations.includes(confirmation)) continue;
    throw new Error(`procedure "${procedure}" requires the confirmation "${confirmation}"`);
  }
  if (flow.input && !request.input[flow.input]) {
    throw new Error(`procedure "${procedure}" requires input.${flow.input}`);
  }
  return binding;
}
