import type { WriteProtocolParameters } from '../../../catalog/coding/recordDefinition';
import { SESSION_TYPES } from '../../../protocol/uds/diagnosticSessionControl';
import { encodeWriteDataByIdentifier } from '../../../protocol/uds/writeDataByIdentifier';
import { readDid } from '../../diagnostics/moduleChannel';
import type { ProtocolFunctions } from './protocolFunctions';

export const UDS_PROTOCOL: ProtocolFunctions<WriteProtocolParameters['uds']> = {
  session: { sessionType: SESSION_TYPES.extended, defaultSessionType: SESSION_TYPES.default },
  readBytes: (channel, { did }) => readDid(channel, did),
  async writeBytes({ driver, address }, { did }, { newBytes }) {
    await driver.sendRequest(address, encodeWriteDataByIdentifier(did, newBytes));
  },
};
