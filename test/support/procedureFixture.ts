import type { ProcedureCode, StepId } from '@/lib/catalog/procedures/procedureFlows';
import { findBinding } from '@/lib/catalog/procedures/procedures';
import type { ProcedureInput } from '@/lib/db/procedureRuns';
import { RunControl } from '@/lib/operations/procedures/runControl';
import { runProcedure } from '@/lib/operations/procedures/runProcedure';
import { listRunConfirmations, type RunRequest } from '@/lib/operations/procedures/runRequest';

import { DEV_PROCEDURE_BINDINGS } from '../../dev/fakeProcedureBindings';
import type { CarId } from '../simulator/cars';
import type { SimulatedCar } from '../simulator/simulatedCar';
import * as userActions from '../simulator/userActions';
import { prepareDiagnosis, type DiagnosisOptions } from './diagnosisFixture';

type StepActions = Partial<Record<StepId, (car: SimulatedCar, control: RunControl) => unknown>>;

interface RunOptions extends Partial<RunRequest> {
  /** Replaces what the user does when a step starts. The step is confirmed once that settles. */
  stepActions?: StepActions;
}

/** A simulated car that has each procedure. */
export const PROCEDURE_CARS: Readonly<Record<ProcedureCode, CarId>> = {
  inspectionReset: 'golf',
  oilServiceReset: 'golf',
  cbsReset: 'bmwE90',
  maintenanceReset: 'prius',
  parkingBrakeOpen: 'golf',
  parkingBrakeClose: 'golf',
  dpfRegeneration: 'golf',
  dpfRegenerationDrive: 'golf',
  batteryRegistration: 'golf',
  batteryMonitorReset: 'f150',
  tireSensorReading: 'chr',
  tireSensorRegistration: 'chr',
  brakeInspection: 'prius',
};

/** Services 08, 2F and 30 control an output, 2E and 3B write, 31 01/02 start and stop a routine. */
const COMMAND_PATTERN = /^(08|2E|2F|30|310[12]|3B)/;

const INPUTS: Partial<Record<ProcedureCode, ProcedureInput>> = {
  batteryRegistration: { battery: { capacityAh: 70, technology: 'agm', serialNumber: 'AB12' } },
  tireSensorRegistration: { sensorIds: ['1111111', '2222222', '3333333', '4444444'] },
};

const USER_ACTIONS: StepActions = {
  manualReset: userActions.performManualReset,
  drive: userActions.startRoadDrive,
  brakePedal: userActions.pressBrakePedal,
  parkingBrakeSwitch: userActions.cycleParkingBrake,
  steeringAngle: userActions.turnSteeringWheel,
  wheelSpeeds: userActions.driveSlowly,
};

/** A connected car that meets the preconditions of `procedure`, and a user who follows its steps. */
export async function prepareProcedure(procedure: ProcedureCode, options: DiagnosisOptions = {}) {
  const fixture = await prepareDiagnosis({ car: PROCEDURE_CARS[procedure], ...options });
  const { car, clock, context, request } = fixture;
  const binding = findBinding(fixture.vehicle, DEV_PROCEDURE_BINDINGS, procedure);
  if (!binding) throw new Error(`procedure "${procedure}" has no binding on this car`);
  if (procedure.startsWith('dpf')) {
    car.setState({ isEngineRunning: true });
    car.getEcu('engine').faults = [];
  }

  const startRun = ({ stepActions, ...overrides }: RunOptions = {}) => {
    const control = new RunControl(clock);
    const startedStepIds = new Set<StepId>();
    const actions = { ...USER_ACTIONS, ...stepActions };
    let stepAction = Promise.resolve<unknown>(null);
    return runProcedure(context, {
      ...request,
      procedure,
      bindings: DEV_PROCEDURE_BINDINGS,
      entitlement: { pro: true },
      confirmations: listRunConfirmations(request, binding),
      input: INPUTS[procedure] ?? {},
      control,
      ...overrides,
      onProgress(progress) {
        const { stepId, userAction } = progress;
        overrides.onProgress?.(progress);
        if (!startedStepIds.has(stepId)) {
          stepAction = Promise.resolve(actions[stepId]?.(car, control));
        }
        startedStepIds.add(stepId);
        if (userAction === 'confirm') void stepAction.then(() => control.confirmStep(stepId));
      },
    });
  };
  const completeRun = (runOptions?: RunOptions) => clock.runUntilSettled(startRun(runOptions));
  /** The requests other than reads and session changes that any module has received. */
  const listCommands = () =>
    car.ecus.flatMap(({ requestLog }) => requestLog).filter((hex) => COMMAND_PATTERN.test(hex));
  return { ...fixture, binding, startRun, completeRun, listCommands };
}
