// Invented for dev/fakeProcedureBindings.ts. None of this is evidence about a real car.
import { encodeText } from '../bytes';
import type { EcuDefinition, RoutineHandler } from '../ecu/ecuDefinition';
import { ResponseCode } from '../ecu/responseCodes';
import type { SimulatedEcu } from '../ecu/simulatedEcu';
import { CLEAN_SOOT_GRAMS, startRegeneration } from '../regeneration';

const SubFunction = { start: 0x01, stop: 0x02 };
const Status = { running: '01', succeeded: '02', failed: '03' };
const MOTOR_RUN_DURATION_MS = 6000;

interface Routine {
  requiresRunningEngine: boolean;
  start: () => void;
  stop?: () => void;
  getStatus: () => string;
}

function createRoutineHandler(ecu: SimulatedEcu, routine: Routine): RoutineHandler {
  let isStarted = false;
  return (subFunction) => {
    if (subFunction === SubFunction.start) {
      const { speedKmh, isEngineRunning } = ecu.car.state;
      if (ecu.isLockedByMaker) return ResponseCode.securityAccessDenied;
      if (speedKmh > 0 || isEngineRunning !== routine.requiresRunningEngine) {
        return ResponseCode.conditionsNotCorrect;
      }
      isStarted = true;
      routine.start();
      return '';
    }
    if (!isStarted) return ResponseCode.requestSequenceError;
    if (subFunction !== SubFunction.stop) return routine.getStatus();
    isStarted = false;
    routine.stop?.();
    return '';
  };
}

function createMotorRoutine(ecu: SimulatedEcu): RoutineHandler {
  let endTimeMs = 0;
  return createRoutineHandler(ecu, {
    requiresRunningEngine: false,
    start() {
      endTimeMs = ecu.getTimeMs() + MOTOR_RUN_DURATION_MS;
    },
    getStatus: () => (ecu.getTimeMs() < endTimeMs ? Status.running : Status.succeeded),
  });
}

function createRegenerationRoutine(ecu: SimulatedEcu): RoutineHandler {
  const { car } = ecu;
  return createRoutineHandler(ecu, {
    requiresRunningEngine: true,
    start: () => startRegeneration(car),
    stop: () => car.setState({ isRegenerating: false }),
    getStatus() {
      if (car.state.isRegenerating) return Status.running;
      return car.state.sootMassGrams <= CLEAN_SOOT_GRAMS ? Status.succeeded : Status.failed;
    },
  });
}

export const PARKING_BRAKE_ROUTINES: EcuDefinition['routines'] = {
  0xfe01: createMotorRoutine,
  0xfe02: createMotorRoutine,
};

export const REGENERATION_ROUTINES: EcuDefinition['routines'] = {
  0xfe03: createRegenerationRoutine,
};

export const BATTERY_IDENTIFIER = 0xfe10;

/** 59 Ah, EFB and a serial number. */
export const BATTERY_RECORDS = { [BATTERY_IDENTIFIER]: `3B 01 ${encodeText('1111111111')}` };
