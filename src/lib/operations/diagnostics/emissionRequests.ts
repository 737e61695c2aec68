import type { AdapterDriver, EcuResponse } from '../../adapter/adapterDriver';
import { NoResponseError } from '../../protocol/errors';
import { formatHex, formatHexNumber } from '../../protocol/hex';
import { NEGATIVE_RESPONSE_SERVICE_ID } from '../../protocol/uds/responseCodes';

export function selectPositivePayloads(
  responses: readonly EcuResponse[],
  sourceId: number,
): Uint8Array[] {
  return responses
    .filter((response) => response.sourceId === sourceId)
    .map((response) => response.payload)
    .filter((payload) => payload[0] !== NEGATIVE_RESPONSE_SERVICE_ID);
}

/** Sends an OBD-II read on any protocol and resolves to the positive responses of one module. */
export async function sendEmissionRequest(
  driver: AdapterDriver,
  sourceId: number,
  request: Uint8Array,
): Promise<[Uint8Array, ...Uint8Array[]]> {
  const [firstPayload, ...otherPayloads] = selectPositivePayloads(
    await driver.sendObdRequest(request),
    sourceId,
  );
  if (!firstPayload) {
    throw new NoResponseError(
      `sourceId ${formatHexNumber(sourceId)} sent no positive response to ${formatHex(request)}`,
    );
  }
  return [firstPayload, ...otherPayloads];
}
