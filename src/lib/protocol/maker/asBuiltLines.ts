import { calculateByteSum, concatBytes } from '../bytes';
import { formatHex, formatHexNumber, parseHex } from '../hex';

const BYTES_PER_LINE = 5;

/** The checksum covers `data` and the label, whose decimal digits are read as hex. */
function formatLine(labelParts: readonly string[], data: Uint8Array): string {
  const labelBytes = parseHex(labelParts.map((part) => part.padStart(4, '0')).join(''));
  const checksum = calculateByteSum(concatBytes(labelBytes, data));
  const digitGroups = formatHex(concatBytes(data, [checksum])).match(/.{1,4}/g) ?? [];
  return [labelParts.join('-'), ...digitGroups].join(' ');
}

/** Formats a block in Ford's As-Built notation: `726-41-02 0100 0001 0173`, with checksum 73. */
export function formatAsBuiltLines(
  requestId: number,
  blockNumber: number,
  block: Uint8Array,
): string[] {
  const moduleLabel = formatHexNumber(requestId, 3);
  const blockLabel = String(blockNumber).padStart(2, '0');
  const lines: string[] = [];
  for (let offset = 0; offset < block.length; offset += BYTES_PER_LINE) {
    const lineLabel = String(lines.length + 1).padStart(2, '0');
    const data = block.subarray(offset, offset + BYTES_PER_LINE);
    lines.push(formatLine([moduleLabel, blockLabel, lineLabel], data));
  }
  return lines;
}
