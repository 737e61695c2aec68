import { formatHexNumber } from './hex';

/** VAG and BMW numbers have no formula that gives an SAE code, so they are shown as they are. */
export type DtcFormat = 'sae' | 'saeWithFailureType' | 'decimal' | 'twoByteHex' | 'threeByteHex';

export interface DtcCode {
  code: string;
  numbering: 'sae' | 'maker';
  /** Null where the format has none, and for 00, which means "no further information". */
  failureType: number | null;
}

const SYSTEM_LETTERS = 'PCBU';

/** Formats a two-byte DTC as in SAE J2012: 0xD016 is U1016. */
export function formatSaeCode(dtcNumber: number): string {
  return SYSTEM_LETTERS.charAt(dtcNumber >> 14) + formatHexNumber(dtcNumber & 0x3fff, 4);
}

export function decodeDtcCode(dtcNumber: number, format: DtcFormat): DtcCode {
  switch (format) {
    case 'sae':
      return { code: formatSaeCode(dtcNumber), numbering: 'sae', failureType: null };
    case 'saeWithFailureType':
      return {
        code: formatSaeCode(dtcNumber >> 8),
        numbering: 'sae',
        failureType: dtcNumber & 0xff || null,
      };
    case 'decimal':
      return { code: String(dtcNumber), numbering: 'maker', failureType: null };
    case 'twoByteHex':
      return { code: formatHexNumber(dtcNumber, 4), numbering: 'maker', failureType: null };
    case 'threeByteHex':
      return { code: formatHexNumber(dtcNumber, 6), numbering: 'maker', failureType: null };
  }
}
