export const VIN_LENGTH = 17;
export const VIN_DID = 0xf190;

/** ISO 3779 excludes I, O and Q, which resemble digits. */
export const VIN_CHARACTERS_PATTERN = /^[A-HJ-NPR-Z0-9]*$/;

/**
 * Returns `text` when a module reported a usable VIN, else null. Modules without a programmed VIN
 * report a partial one or one repeated character.
 */
export function parseReportedVin(text: string): string | null {
  const isWellFormed = text.length === VIN_LENGTH && VIN_CHARACTERS_PATTERN.test(text);
  const isFiller = new Set(text).size === 1;
  return isWellFormed && !isFiller ? text : null;
}
