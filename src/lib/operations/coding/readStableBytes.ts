import type { RecordLocation } from '../../catalog/coding/recordDefinition';
import { areBytesEqual } from '../../protocol/bytes';
import { formatHex } from '../../protocol/hex';
import type { ModuleChannel } from '../diagnostics/moduleChannel';
import { readRecordBytes } from './protocols/writeProtocols';
import { WriteRefusedError } from './writeRefusedError';

/** Reads `record` twice, because the link to the adapter has no checksum. */
export async function readStableBytes(
  channel: ModuleChannel,
  record: RecordLocation,
): Promise<Uint8Array> {
  const firstBytes = await readRecordBytes(channel, record.protocol);
  const secondBytes = await readRecordBytes(channel, record.protocol);
  if (areBytesEqual(firstBytes, secondBytes)) return firstBytes;
  throw new WriteRefusedError(
    'unstableRecord',
    `Record ${record.id} was read as ${formatHex(firstBytes)} and ${formatHex(secondBytes)}`,
  );
}
