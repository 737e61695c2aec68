import {
  NISSAN_DEFAULT_SESSION,
  NISSAN_MANUFACTURER_SESSION,
} from '../../../catalog/nissan/modules';
import type { WriteProtocolParameters } from '../../../catalog/coding/recordDefinition';
import { copyBitField, readBitField } from '../../../protocol/bitField';
import { areBytesEqual, encodeUnsigned } from '../../../protocol/bytes';
import { formatHex } from '../../../protocol/hex';
import { encodeWriteDataByLocalIdentifier } from '../../../protocol/kwp/writeDataByLocalIdentifier';
import { KWP_PROTOCOL } from './kwp';
import type { ProtocolFunctions } from './protocolFunctions';

const VALUE_BYTE_COUNT = 1;

export const KWP_FIELDS_PROTOCOL: ProtocolFunctions<WriteProtocolParameters['kwpFields']> = {
  session: { sessionType: NISSAN_MANUFACTURER_SESSION, defaultSessionType: NISSAN_DEFAULT_SESSION },
  readBytes: KWP_PROTOCOL.readBytes,
  async writeBytes({ driver, address }, { fields }, { oldBytes, newBytes }) {
    // The changed field is the one whose new bits alone turn `oldBytes` into `newBytes`.
    const changedField = fields.find(({ field }) =>
      areBytesEqual(copyBitField(newBytes, oldBytes, field), newBytes),
    );
    if (!changedField) {
      throw new RangeError(
        `newBytes ${formatHex(newBytes)} and oldBytes ${formatHex(oldBytes)} must differ in one field`,
      );
    }
    const value = encodeUnsigned(readBitField(newBytes, changedField.field), VALUE_BYTE_COUNT);
    await driver.sendRequest(
      address,
      encodeWriteDataByLocalIdentifier(changedField.writeId, value),
    );
  },
  listWritableFields: ({ fields }) => fields.map(({ field }) => field),
};
