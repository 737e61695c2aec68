import { areBytesEqual, concatBytes } from './bytes';
import { MalformedResponseError } from './errors';
import { formatHex } from './hex';

/** A positive response starts with the service identifier of the request plus this offset. */
export const POSITIVE_RESPONSE_OFFSET = 0x40;

/**
 * Returns the bytes of `response` after the service identifier and `echoedParameters`.
 * Throws `MalformedResponseError` when `response` starts with anything else.
 */
export function extractResponseData(
  response: Uint8Array,
  serviceId: number,
  echoedParameters: ArrayLike<number> = [],
): Uint8Array {
  const prefix = concatBytes([serviceId + POSITIVE_RESPONSE_OFFSET], echoedParameters);
  if (!areBytesEqual(response.subarray(0, prefix.length), prefix)) {
    throw new MalformedResponseError(
      `response "${formatHex(response)}" does not start with "${formatHex(prefix)}"`,
    );
  }
  return response.slice(prefix.length);
}
