import { extractBits, readUnsigned } from '../bytes';

/** When and how often a fault occurred. A field that the module does not record is absent. */
export interface FaultOccurrence {
  mileageKm?: number;
  occurrenceCount?: number;
  /** The car's own clock, which has no time zone: `2018-05-11T11:02:35`. */
  localDateTime?: string;
}

const VAG_RECORDS_LENGTH = 14;
const VAG_MILEAGE_UNAVAILABLE = 0xffffff;
const BMW_OCCURRENCE_RECORD = 0x02;
const BMW_MILEAGE_UNAVAILABLE = 0xffff;
const BMW_MILEAGE_RESOLUTION_KM = 8;

function decodeVagTimestamp(bits: number): string | undefined {
  const year = 2000 + extractBits(bits, 26, 6);
  const month = extractBits(bits, 22, 4);
  const day = extractBits(bits, 17, 5);
  const hour = extractBits(bits, 12, 5);
  const minute = extractBits(bits, 6, 6);
  const second = extractBits(bits, 0, 6);
  const date = new Date(Date.UTC(year, month - 1, day, hour, minute, second));
  const isValid = date.getUTCMonth() === month - 1 && hour < 24 && minute < 60 && second < 60;
  return isValid ? date.toISOString().replace('.000Z', '') : undefined;
}

/** Record 01 is priority and count. Record 02 is aging counter, mileage, 2 bytes and timestamp. */
export function decodeVagExtendedData(recordBytes: Uint8Array): FaultOccurrence {
  const hasStandardRecords =
    recordBytes.length >= VAG_RECORDS_LENGTH && recordBytes[0] === 0x01 && recordBytes[3] === 0x02;
  if (!hasStandardRecords) return {};
  const mileageKm = readUnsigned(recordBytes, 5, 3);
  return {
    occurrenceCount: readUnsigned(recordBytes, 2),
    mileageKm: mileageKm === VAG_MILEAGE_UNAVAILABLE ? undefined : mileageKm,
    localDateTime: decodeVagTimestamp(readUnsigned(recordBytes, 10, 4)),
  };
}

/** F and G series send pairs of a record number and a one-byte value. */
export function decodeBmwExtendedData(recordBytes: Uint8Array): FaultOccurrence {
  for (let offset = 0; offset + 1 < recordBytes.length; offset += 2) {
    if (recordBytes[offset] === BMW_OCCURRENCE_RECORD) {
      return { occurrenceCount: readUnsigned(recordBytes, offset + 1) };
    }
  }
  return {};
}

/** The layout of an E-series diesel engine module (DDE). Other modules use other layouts. */
export function decodeBmwDieselEnvironment(environmentBytes: Uint8Array): FaultOccurrence {
  const rawMileage = readUnsigned(environmentBytes, 5, 2);
  return rawMileage === BMW_MILEAGE_UNAVAILABLE
    ? {}
    : { mileageKm: rawMileage * BMW_MILEAGE_RESOLUTION_KM };
}
