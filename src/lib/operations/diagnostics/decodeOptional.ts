import { MalformedResponseError } from '../../protocol/errors';

/** Returns null when `decode` finds its bytes malformed. Any other failure is rethrown. */
export function decodeOptional<Value>(decode: () => Value): Value | null {
  try {
    return decode();
  } catch (error) {
    if (error instanceof MalformedResponseError) return null;
    throw error;
  }
}
