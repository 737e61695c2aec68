import type { WriteProtocolParameters } from '../../../catalog/coding/recordDefinition';
import { encodeWriteDataByLocalIdentifier } from '../../../protocol/kwp/writeDataByLocalIdentifier';
import { readLocalId } from '../../diagnostics/moduleChannel';
import type { ProtocolFunctions } from './protocolFunctions';

export const KWP_PROTOCOL: ProtocolFunctions<WriteProtocolParameters['kwp']> = {
  readBytes: (channel, { localId }) => readLocalId(channel, localId),
  async writeBytes({ driver, address }, { localId }, { newBytes }) {
    await driver.sendRequest(address, encodeWriteDataByLocalIdentifier(localId, newBytes));
  },
};
