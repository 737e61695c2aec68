import { createBitField, readBitField } from '../../protocol/bitField';
import type { ModelRange } from '../vehicles/modelRange';
import type { RecordDefinition } from '../coding/recordDefinition';
import { OFF_ON, type SettingDefinition, type SettingName } from '../coding/settingDefinition';
import { TOYOTA_INSTRUMENTS } from './modules';

/** The Prius Mk4 has a UDS engine, but its meter answers service 21 in OBDb/Toyota-Prius. */
const KWP_METER_RANGES: readonly ModelRange[] = [
  { platform: 'toyotaKwp' },
  { platform: 'toyotaUds', model: 'Prius', lastYear: 2022 },
];

/** Any meter that answers the read qualifies. The value guard of each setting identifies it. */
function defineMeterRecord(id: string, localId: number): RecordDefinition {
  return {
    id,
    moduleKind: 'instruments',
    address: TOYOTA_INSTRUMENTS,
    protocol: { kind: 'kwp', localId },
    isRestorable: true,
    identityGuard: {},
    length: { min: 1, max: 1 },
  };
}

const SEAT_BELT_RECORD = defineMeterRecord('toyotaKwp.seatBeltBuzzers', 0xa7);
const REVERSE_RECORD = defineMeterRecord('toyotaKwp.reverseBuzzer', 0xac);

function createValueGuard(undocumentedMask: number): SettingDefinition['valueGuard'] {
  return (bytes) => readBitField(bytes, createBitField(0, undocumentedMask)) === 0;
}

function defineSeatBeltBuzzer(name: SettingName, mask: number): SettingDefinition {
  return {
    name,
    topic: 'seatbelt',
    ranges: KWP_METER_RANGES,
    record: SEAT_BELT_RECORD,
    field: createBitField(0, mask),
    options: OFF_ON,
    valueGuard: createValueGuard(0x1f),
    isSafetyReminder: true,
    evidence: {
      grade: 'documented',
      sources: ['legop3/priuscan', 'OBDb/Toyota'],
      exception: 'toyotaBuzzers',
    },
  };
}

export const TOYOTA_SETTINGS: readonly SettingDefinition[] = [
  defineSeatBeltBuzzer('driverBeltChime', 0x80),
  defineSeatBeltBuzzer('passengerBeltChime', 0x40),
  defineSeatBeltBuzzer('rearBeltChime', 0x20),
  {
    name: 'reverseBuzzer',
    topic: 'sound',
    ranges: KWP_METER_RANGES,
    record: REVERSE_RECORD,
    field: createBitField(0, 0x40),
    options: { continuous: 0, singleBeep: 1 },
    valueGuard: createValueGuard(0xbf),
    evidence: {
      grade: 'recorded',
      sources: ['https://blog.machida.us/2012/03', 'https://priuschat.com/posts/1742720'],
      exception: 'toyotaBuzzers',
    },
  },
];
