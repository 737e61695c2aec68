import type { WriteProtocolParameters } from '../../../catalog/recordDefinition';
import {
  decodeReadDataByLocalIdentifier,
  encodeReadDataByLocalIdentifier,
} from '../../../protocol/kwp/readDataByLocalIdentifier';
import { encodeWriteDataByLocalIdentifier } from '../../../protocol/kwp/writeDataByLocalIdentifier';
import { sendReadRequest } from '../../diagnostics/moduleSession';
import type { ProtocolFunctions } from './protocolFunctions';

export const KWP_PROTOCOL: ProtocolFunctions<WriteProtocolParameters['kwp']> = {
  async readBytes(channel, { localId }) {
    const response = await sendReadRequest(channel, encodeReadDataByLocalIdentifier(localId));
    return decodeReadDataByLocalIdentifier(response, localId);
  },
  async writeBytes({ driver, address }, { localId }, { newBytes }) {
    await driver.sendRequest(address, encodeWriteDataByLocalIdentifier(localId, newBytes));
  },
};
