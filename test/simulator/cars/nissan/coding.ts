// The settings interface of the Pathfinder R51: rynbrd/r51-ecu, docs/settings.md.
import { encodeInteger, parseBytes } from '../../bytes';
import type { Bytes } from '../../bytes';
import type { EcuDefinition, ServiceHandler } from '../../ecu/ecuDefinition';
import { ResponseCode } from '../../ecu/responseCodes';
import { requireMakerSession } from './createNissanModule';

/** `highBit` is the field's most significant bit. A field can continue in the next byte. */
interface SettingField {
  byteIndex: number;
  highBit: number;
  bitCount: number;
}

const SETTINGS_IDENTIFIER = 0x01;

function replaceField(record: Bytes, field: SettingField, value: number): Bytes {
  const bits = record.map((byte) => byte.toString(2).padStart(8, '0')).join('');
  const offset = field.byteIndex * 8 + 7 - field.highBit;
  const valueBits = value.toString(2).padStart(field.bitCount, '0');
  const newBits = bits.slice(0, offset) + valueBits + bits.slice(offset + field.bitCount);
  return record.map((_, index) => parseInt(newBits.slice(index * 8, (index + 1) * 8), 2));
}

/** `3B <identifier> <value>` changes one field of the record that `21 01` returns. */
function createSettingsInterface(
  initialRecord: string,
  fields: Record<number, SettingField>,
): Pick<EcuDefinition, 'localIdentifiers' | 'services'> {
  const writeSetting: ServiceHandler = ([identifier = 0, value, ...excess], ecu) => {
    const field = fields[identifier];
    if (!field || value === undefined || excess.length > 0) {
      return ResponseCode.subFunctionNotSupported;
    }
    if (value >= 2 ** field.bitCount) return ResponseCode.requestOutOfRange;
    const record = parseBytes(ecu.localIdentifiers.getHex(SETTINGS_IDENTIFIER) ?? '');
    ecu.localIdentifiers.applyWrite(SETTINGS_IDENTIFIER, replaceField(record, field, value));
    return encodeInteger(identifier, 1);
  };
  return {
    localIdentifiers: { [SETTINGS_IDENTIFIER]: initialRecord },
    services: { 0x3b: requireMakerSession(writeSetting) },
  };
}

export const BODY_SETTINGS = createSettingsInterface('201E2400 E0000A40016400 94000047', {
  0x02: { byteIndex: 0, highBit: 7, bitCount: 1 },
  0x10: { byteIndex: 0, highBit: 5, bitCount: 1 },
  0x2a: { byteIndex: 3, highBit: 3, bitCount: 1 },
  0x2e: { byteIndex: 4, highBit: 7, bitCount: 2 },
  0x2f: { byteIndex: 4, highBit: 5, bitCount: 2 },
  0x37: { byteIndex: 5, highBit: 3, bitCount: 2 },
  0x39: { byteIndex: 5, highBit: 0, bitCount: 3 },
  0x47: { byteIndex: 11, highBit: 7, bitCount: 1 },
});

export const SEAT_SETTINGS = createSettingsInterface('010000', {
  0x01: { byteIndex: 0, highBit: 0, bitCount: 1 },
});
