import { concatBytes, encodeUnsigned, readUnsigned } from '../bytes';
import { extractResponseData } from '../positiveResponse';

const SERVICE_ID = 0x31;
const SUB_FUNCTIONS = { start: 0x01, stop: 0x02, requestResults: 0x03 } as const;

export type RoutineAction = keyof typeof SUB_FUNCTIONS;

function encodeParameters(action: RoutineAction, routineId: number): Uint8Array {
  return concatBytes([SUB_FUNCTIONS[action]], encodeUnsigned(routineId, 2));
}

export function encodeRoutineControl(action: RoutineAction, routineId: number): Uint8Array {
  return concatBytes([SERVICE_ID], encodeParameters(action, routineId));
}

/** The first byte of the status record in the response to `requestResults`. */
export function decodeRoutineStatus(response: Uint8Array, routineId: number): number {
  const parameters = encodeParameters('requestResults', routineId);
  return readUnsigned(extractResponseData(response, SERVICE_ID, parameters), 0);
}
