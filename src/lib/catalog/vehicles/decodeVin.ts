import { getFamily, type MakeCode } from './makes';
import { listMakesByVin } from './manufacturerIdentifiers';
import { listModelsByVin } from './models';
import { FIRST_SUPPORTED_YEAR } from './vehicleProfile';

/** The codes of VIN position 10. They repeat every 30 years, and `A` was first used for 1980. */
const YEAR_CODES = 'ABCDEFGHJKLMNPRSTVWXY123456789';
const FIRST_CODED_YEAR = 1980;
const YEAR_CYCLE_INDEX = 6;
const CHECK_DIGIT_INDEX = 8;
const YEAR_CODE_INDEX = 9;

/** From 49 CFR 565.15. The value of a character is its index in this string modulo 10. */
const CHARACTER_VALUES = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ';
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
const CHECK_DIGITS = '0123456789X';

/** A field is null when the VIN does not determine it. */
export interface DecodedVin {
  make: MakeCode;
  model: string | null;
  year: number | null;
}

function hasValidCheckDigit(vin: string): boolean {
  const weightedSum = POSITION_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (CHARACTER_VALUES.indexOf(vin.charAt(index)) % 10),
    0,
  );
  return vin[CHECK_DIGIT_INDEX] === CHECK_DIGITS[weightedSum % CHECK_DIGITS.length];
}

/** The supported model years that have the year code of `vin`, latest first. */
function listCodedYears(vin: string, currentYear: number): number[] {
  const years: number[] = [];
  for (let year = currentYear + 1; year >= FIRST_SUPPORTED_YEAR; year--) {
    const yearCode = YEAR_CODES[(year - FIRST_CODED_YEAR) % YEAR_CODES.length];
    if (yearCode === vin[YEAR_CODE_INDEX]) years.push(year);
  }
  return years;
}

/**
 * Position 10 is a year only in the markets that also require the check digit. There, a digit in
 * position 7 means a model year before 2010.
 */
function decodeRegulatedYear(vin: string, codedYears: readonly number[]): number | null {
  if (!hasValidCheckDigit(vin)) return null;
  const isEarlierCycle = /\d/.test(vin.charAt(YEAR_CYCLE_INDEX));
  return codedYears[isEarlierCycle ? codedYears.length - 1 : 0] ?? null;
}

/** Decodes a valid, upper-case `vin`. An unsupported manufacturer gives the make `other`. */
export function decodeVin(vin: string, currentYear: number): DecodedVin {
  const makes = listMakesByVin(vin);
  const defaultMake = makes[0] ?? 'other';
  const codedYears = listCodedYears(vin, currentYear);
  // Only the Volkswagen group encodes the model and the year in the same way in every market.
  if (getFamily(defaultMake) !== 'vag') {
    return { make: defaultMake, model: null, year: decodeRegulatedYear(vin, codedYears) };
  }
  for (const year of codedYears) {
    for (const make of makes) {
      const [model, ...otherModels] = listModelsByVin(make, vin, year);
      if (model) return { make, model: otherModels.length === 0 ? model.name : null, year };
    }
  }
  return { make: defaultMake, model: null, year: codedYears[0] ?? null };
}
