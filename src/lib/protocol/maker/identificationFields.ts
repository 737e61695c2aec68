import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

import { decodeAscii, extractBits, readUnsigned } from '../bytes';
import { formatHex } from '../hex';
import { splitCountedRecords, splitRecords } from '../splitRecords';
import { parseReportedVin, VIN_LENGTH } from '../vin';

// Each decoder turns one identification record into text, or null when the field is not set.

const TEXT_FIELD_LENGTH = 16;
const BMW_ENTRIES_OFFSET = 17;
const BMW_ENTRY_LENGTH = 8;
const VAG_WORKSHOP_CODE_UNSET = 2 ** 48 - 1;

export function decodeText(record: Uint8Array): string | null {
  const text = decodeAscii(record);
  return /[a-z0-9]/i.test(text) ? text : null;
}

export function decodeVinField(record: Uint8Array): string | null {
  return parseReportedVin(decodeAscii(record.subarray(0, VIN_LENGTH)));
}

/** 16-byte text fields without a count, as in OBD-II calibration identifiers. */
export function decodeTextFields(record: Uint8Array): string | null {
  return splitRecords(record, TEXT_FIELD_LENGTH).map(decodeText).filter(Boolean).join(', ') || null;
}

export function decodeCountedTextFields(record: Uint8Array): string | null {
  return splitCountedRecords(record, TEXT_FIELD_LENGTH).map(decodeAscii).join(', ') || null;
}

export function decodeBcdNumber(record: Uint8Array): string | null {
  return /^0*([1-9]\d*)$/.exec(formatHex(record))?.[1] ?? null;
}

/** Decodes `YY MM DD` or `YYYY MM DD` to an ISO 8601 date. */
export function decodeBcdDate(record: Uint8Array): string | null {
  const match = /^(19|20)?(\d\d)(\d\d)(\d\d)$/.exec(formatHex(record));
  if (!match) return null;
  const [, century = '20', ...dateParts] = match;
  const isoDate = century + dateParts.join('-');
  return isValid(parseISO(isoDate)) ? isoDate : null;
}

/** 48 bits: equipment (21), importer (10), workshop (17). Shown in the reverse order. */
export function decodeVagWorkshopCode(record: Uint8Array): string | null {
  const bits = readUnsigned(record, 0, 6);
  if (bits === VAG_WORKSHOP_CODE_UNSET) return null;
  const workshop = String(extractBits(bits, 0, 17)).padStart(5, '0');
  const importer = String(extractBits(bits, 17, 10)).padStart(3, '0');
  const equipment = String(extractBits(bits, 27, 21)).padStart(5, '0');
  return `${workshop} ${importer} ${equipment}`;
}

/** The first of three entries, which is the current level: `S15A-17-11-540`. */
export function decodeBmwIntegrationLevel(record: Uint8Array): string {
  const formatByte = (offset: number): string =>
    String(readUnsigned(record, offset)).padStart(2, '0');
  return [
    decodeAscii(record.subarray(0, 4)),
    formatByte(4),
    formatByte(5),
    readUnsigned(record, 6, 2),
  ].join('-');
}

/** Lists the identifier and version of each entry of `entryClass`: `000022D3 11.3.1`. */
export function decodeBmwVersionEntries(record: Uint8Array, entryClass: number): string | null {
  const endOffset = BMW_ENTRIES_OFFSET + readUnsigned(record, 2, 2) * BMW_ENTRY_LENGTH;
  const versions = splitRecords(record.subarray(BMW_ENTRIES_OFFSET, endOffset), BMW_ENTRY_LENGTH)
    .filter((entry) => entry[0] === entryClass)
    .map((entry) => `${formatHex(entry.subarray(1, 5))} ${entry.subarray(5).join('.')}`);
  return versions.join(', ') || null;
}
