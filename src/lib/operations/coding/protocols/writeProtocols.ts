import type {
  WriteProtocol,
  WriteProtocolKind,
  WriteProtocolParameters,
} from '../../../catalog/coding/recordDefinition';
import type { BitField } from '../../../protocol/bitField';
import type { ModuleChannel } from '../../diagnostics/moduleChannel';
import { KWP_PROTOCOL } from './kwp';
import { KWP_FIELDS_PROTOCOL } from './kwpFields';
import type { ProtocolFunctions, RecordChange } from './protocolFunctions';
import { TOYOTA_SENSOR_IDS_PROTOCOL } from './toyotaSensorIds';
import { UDS_PROTOCOL } from './uds';
import { VAG_UDS_PROTOCOL } from './vagUds';

export const WRITE_PROTOCOLS: {
  [Kind in WriteProtocolKind]: ProtocolFunctions<WriteProtocolParameters[Kind]>;
} = {
  uds: UDS_PROTOCOL,
  vagUds: VAG_UDS_PROTOCOL,
  kwp: KWP_PROTOCOL,
  kwpFields: KWP_FIELDS_PROTOCOL,
  toyotaSensorIds: TOYOTA_SENSOR_IDS_PROTOCOL,
};

export function readRecordBytes<Kind extends WriteProtocolKind>(
  channel: ModuleChannel,
  protocol: WriteProtocol<Kind>,
): Promise<Uint8Array> {
  return WRITE_PROTOCOLS[protocol.kind].readBytes(channel, protocol);
}

/** Only `writeRecord` calls this. */
export function writeRecordBytes<Kind extends WriteProtocolKind>(
  channel: ModuleChannel,
  protocol: WriteProtocol<Kind>,
  change: RecordChange,
): Promise<void> {
  return WRITE_PROTOCOLS[protocol.kind].writeBytes(channel, protocol, change);
}

/** Null when one request writes the whole record. */
export function listWritableFields<Kind extends WriteProtocolKind>(
  protocol: WriteProtocol<Kind>,
): BitField[] | null {
  return WRITE_PROTOCOLS[protocol.kind].listWritableFields?.(protocol) ?? null;
}
