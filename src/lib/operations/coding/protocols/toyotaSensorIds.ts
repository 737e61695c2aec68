import type { WriteProtocolParameters } from '../../../catalog/coding/recordDefinition';
import {
  decodeReadDataByLocalIdentifier,
  encodeReadDataByLocalIdentifier,
} from '../../../protocol/kwp/readDataByLocalIdentifier';
import { encodeWriteDataByLocalIdentifier } from '../../../protocol/kwp/writeDataByLocalIdentifier';
import {
  decodeSensorCount,
  decodeSensorId,
  decodeSensorIds,
  encodeSensorIds,
  encodeSensorRegistration,
} from '../../../protocol/maker/toyotaSensorIds';
import { encodeDiagnosticSessionControl } from '../../../protocol/uds/diagnosticSessionControl';
import type { ModuleChannel } from '../../diagnostics/moduleChannel';
import type { ProtocolFunctions } from './protocolFunctions';

// Sequence and timing: roosht3/tpms-relearn. It reads outside the session and never ends it.

/** The default of 200 ms misses responses of this module. */
const RESPONSE_TIMEOUT_MS = 400;

function sendRequest({ driver, address }: ModuleChannel, payload: Uint8Array): Promise<Uint8Array> {
  return driver.sendRequest(address, payload, { responseTimeoutMs: RESPONSE_TIMEOUT_MS });
}

async function readRecord(channel: ModuleChannel, localId: number): Promise<Uint8Array> {
  const response = await sendRequest(channel, encodeReadDataByLocalIdentifier(localId));
  return decodeReadDataByLocalIdentifier(response, localId);
}

export const TOYOTA_SENSOR_IDS_PROTOCOL: ProtocolFunctions<
  WriteProtocolParameters['toyotaSensorIds']
> = {
  async readBytes(channel, { countLocalId, firstSensorLocalId }) {
    const sensorCount = decodeSensorCount(await readRecord(channel, countLocalId));
    const sensorIds: string[] = [];
    for (let index = 0; index < sensorCount; index += 1) {
      sensorIds.push(decodeSensorId(await readRecord(channel, firstSensorLocalId + index)));
    }
    return encodeSensorIds(sensorIds);
  },
  async writeBytes(channel, { sessionType, writeLocalId }, { newBytes }) {
    const registration = encodeSensorRegistration(decodeSensorIds(newBytes));
    await sendRequest(channel, encodeDiagnosticSessionControl(sessionType));
    await sendRequest(channel, encodeWriteDataByLocalIdentifier(writeLocalId, registration));
  },
};
