/**
 * Parses a typed number in which a point or a comma is the decimal separator and spaces may group
 * digits. Returns null for any other `text`.
 */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.replace(/\s/g, '').replace(',', '.');
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}
