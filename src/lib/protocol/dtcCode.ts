import { formatHexNumber } from './hex';

/** VAG UDS and BMW numbers have no formula that gives an SAE code, so they are shown as they are. */
export type DtcFormat =
  | 'sae'
  | 'saeWithFailureType'
  | 'decimal'
  | 'fiveDigitDecimal'
  | 'vagKwpEngine'
  | 'twoByteHex'
  | 'threeByteHex';

export interface DtcCode {
  code: string;
  numbering: 'sae' | 'maker';
  /** Null where the format has none, and for 00, which means "no further information". */
  failureType: number | null;
}

const SYSTEM_LETTERS = 'PCBU';
/** The numbers that a VAG engine on KWP2000 uses for P0000 to P0999. */
const VAG_P0_NUMBERS = { first: 16_384, last: 17_383 };

/** Formats a two-byte DTC as in SAE J2012: 0xD016 is U1016. */
export function formatSaeCode(dtcNumber: number): string {
  return SYSTEM_LETTERS.charAt(dtcNumber >> 14) + formatHexNumber(dtcNumber & 0x3fff, 4);
}

function decodeVagKwpEngineCode(dtcNumber: number): DtcCode {
  if (dtcNumber < VAG_P0_NUMBERS.first) return decodeDtcCode(dtcNumber, 'sae');
  if (dtcNumber > VAG_P0_NUMBERS.last) return decodeDtcCode(dtcNumber, 'fiveDigitDecimal');
  const digits = String(dtcNumber - VAG_P0_NUMBERS.first).padStart(4, '0');
  return { code: `P${digits}`, numbering: 'sae', failureType: null };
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
    case 'fiveDigitDecimal':
      return { code: String(dtcNumber).padStart(5, '0'), numbering: 'maker', failureType: null };
    case 'vagKwpEngine':
      return decodeVagKwpEngineCode(dtcNumber);
    case 'twoByteHex':
      return { code: formatHexNumber(dtcNumber, 4), numbering: 'maker', failureType: null };
    case 'threeByteHex':
      return { code: formatHexNumber(dtcNumber, 6), numbering: 'maker', failureType: null };
  }
}
