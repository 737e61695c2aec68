import type { AdapterDriver } from '../../adapter/adapterDriver';
import type { ProcedureBinding } from '../../catalog/procedures/procedureBinding';
import {
  hasResponseCode,
  NegativeResponseError,
  readOptional,
  readUnlessSilent,
} from '../../protocol/errors';
import {
  encodeDiagnosticSessionControl,
  SESSION_TYPES,
} from '../../protocol/uds/diagnosticSessionControl';
import { RESPONSE_CODES } from '../../protocol/uds/responseCodes';
import {
  decodeRoutineStatus,
  encodeRoutineControl,
  type RoutineAction,
} from '../../protocol/uds/routineControl';

export type RoutineBinding = ProcedureBinding<'routine'>;

/** Whether `error` proves that the module did not act on the request. */
export function isRefusal(error: unknown): boolean {
  return (
    error instanceof NegativeResponseError && error.responseCode !== RESPONSE_CODES.responsePending
  );
}

/** Polling keeps the session open. It ends by itself 5 s after the last request. */
export async function openSession(driver: AdapterDriver, binding: RoutineBinding): Promise<void> {
  await driver.sendRequest(binding.address, encodeDiagnosticSessionControl(SESSION_TYPES.extended));
}

export function sendRoutineRequest(
  driver: AdapterDriver,
  { address, routineId }: RoutineBinding,
  action: RoutineAction,
): Promise<Uint8Array> {
  return driver.sendRequest(address, encodeRoutineControl(action, routineId));
}

/** Resolves to null when the module is silent or busy. */
export async function readRoutineStatus(
  driver: AdapterDriver,
  binding: RoutineBinding,
): Promise<number | null> {
  try {
    return await readUnlessSilent(async () => {
      const response = await sendRoutineRequest(driver, binding, 'requestResults');
      return decodeRoutineStatus(response, binding.routineId);
    });
  } catch (error) {
    if (hasResponseCode(error, RESPONSE_CODES.busyRepeatRequest)) return null;
    throw error;
  }
}

/** Sends the stop command once. Resolves when the routine has stopped or was not running. */
export async function stopRoutine(driver: AdapterDriver, binding: RoutineBinding): Promise<void> {
  // The session has ended if the app was suspended or disconnected.
  await readOptional(() => openSession(driver, binding));
  try {
    await sendRoutineRequest(driver, binding, 'stop');
  } catch (error) {
    if (!hasResponseCode(error, RESPONSE_CODES.requestSequenceError)) throw error;
  }
}
