import { concatBytes } from '../bytes';
import { formatHex, formatHexNumber, parseHex } from '../hex';

const BYTES_PER_LINE = 5;

/**
 * Formats a block in Ford's As-Built notation: `726-41-02 0100 0001 0173`. The last byte of a line
 * is the sum of its data and its label, whose decimal digits are read as hex.
 */
export function formatAsBuiltLines(
  requestId: number,
  blockNumber: number,
  block: Uint8Array,
): string[] {
  return Array.from({ length: Math.ceil(block.length / BYTES_PER_LINE) }, (_, lineIndex) => {
    const labelNumbers = [blockNumber, lineIndex + 1].map((value) =>
      String(value).padStart(2, '0'),
    );
    const labelParts = [formatHexNumber(requestId, 3), ...labelNumbers];
    const labelBytes = parseHex(labelParts.map((part) => part.padStart(4, '0')).join(''));
    const data = block.subarray(lineIndex * BYTES_PER_LINE, (lineIndex + 1) * BYTES_PER_LINE);
    const checksum = concatBytes(labelBytes, data).reduce((sum, byte) => sum + byte, 0) % 256;
    const digitGroups = formatHex(concatBytes(data, [checksum])).match(/.{1,4}/g) ?? [];
    return [labelParts.join('-'), ...digitGroups].join(' ');
  });
}
