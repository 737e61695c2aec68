import { lightFormat } from 'date-fns/lightFormat';

import { encodeUnsigned, readUnsigned } from '../bytes';
import { MalformedResponseError } from '../errors';
import { parseHex } from '../hex';

const SEED_LENGTH = 4;
const WORKSHOP_CODE_LENGTH = 6;
const UNSET_BYTES = [0x00, 0xff];

/** The key is the seed plus the login code, modulo 2^32. */
export function computeLoginKey(seed: Uint8Array, loginCode: number): Uint8Array {
  if (seed.length !== SEED_LENGTH) {
    throw new MalformedResponseError(`seed has ${seed.length} bytes; expected ${SEED_LENGTH}`);
  }
  const sum = readUnsigned(seed, 0, SEED_LENGTH) + loginCode;
  return encodeUnsigned(sum % 256 ** SEED_LENGTH, SEED_LENGTH);
}

/** The local date of `timeMs` as `YY MM DD` in BCD. */
export function encodeProgrammingDate(timeMs: number): Uint8Array {
  return parseHex(lightFormat(timeMs, 'yyMMdd'));
}

export function isWorkshopCodeSet(workshopCode: Uint8Array): boolean {
  return (
    workshopCode.length === WORKSHOP_CODE_LENGTH &&
    !UNSET_BYTES.some((unsetByte) => workshopCode.every((byte) => byte === unsetByte))
  );
}
