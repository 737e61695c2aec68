import type { ManufacturerSession } from '../../../catalog/diagnostics/diagnosticProfile';
import type { ModuleIdentity } from '../../../db/backups';
import type { BitField } from '../../../protocol/bitField';
import type { ModuleChannel } from '../../diagnostics/moduleChannel';
import type { OperationContext } from '../../operationContext';

/** One change of one record, after its journal row has been committed. */
export interface RecordChange {
  context: OperationContext;
  vehicleId: string;
  identity: ModuleIdentity;
  oldBytes: Uint8Array;
  newBytes: Uint8Array;
}

export interface ProtocolFunctions<ProtocolParameters> {
  /** The session that is open from the first read of a write to its read-back. */
  session?: ManufacturerSession;
  readBytes: (channel: ModuleChannel, parameters: ProtocolParameters) => Promise<Uint8Array>;
  /** Sends each of its requests once. The read-back decides the outcome, also when this rejects. */
  writeBytes: (
    channel: ModuleChannel,
    parameters: ProtocolParameters,
    change: RecordChange,
  ) => Promise<void>;
  /** Set when a write can change only one of these fields instead of the whole record. */
  listWritableFields?: (parameters: ProtocolParameters) => BitField[];
}
