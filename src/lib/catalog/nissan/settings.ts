import { createBitField } from '../../protocol/bitField';
import type { EvidenceGrade } from '../evidence';
import type { RecordDefinition } from '../coding/recordDefinition';
import { OFF_ON, type SettingDefinition } from '../coding/settingDefinition';
import { NISSAN_BODY_SETTINGS } from './modules';

// The requests of the Pathfinder R51's factory head unit: rynbrd/r51-ecu, docs/settings.md.

const SETTINGS_LOCAL_ID = 0x01;

interface SettingRow extends Pick<SettingDefinition, 'name' | 'topic' | 'field' | 'options'> {
  writeId: number;
  /** The default is `recorded`. */
  grade?: EvidenceGrade;
}

const BODY_ROWS: readonly SettingRow[] = [
  {
    name: 'singleDoorUnlock',
    topic: 'doorLock',
    writeId: 0x02,
    field: createBitField(0, 0x80),
    options: OFF_ON,
  },
  {
    name: 'relockTime',
    topic: 'doorLock',
    writeId: 0x2f,
    field: createBitField(4, 0x30),
    options: { off: 1, minutes1: 0, minutes5: 2 },
  },
  {
    name: 'remoteHorn',
    topic: 'sound',
    writeId: 0x2a,
    field: createBitField(3, 0x08),
    options: OFF_ON,
  },
  {
    name: 'remoteFlash',
    topic: 'key',
    writeId: 0x2e,
    field: createBitField(4, 0xc0),
    options: { off: 0, onUnlock: 1, onLock: 2, onLockAndUnlock: 3 },
  },
  {
    name: 'automaticInteriorLight',
    topic: 'lights',
    writeId: 0x10,
    field: createBitField(0, 0x20),
    options: OFF_ON,
  },
  {
    name: 'headlightSensitivity',
    topic: 'lights',
    writeId: 0x37,
    field: createBitField(5, 0x0c),
    options: { level1: 3, level2: 0, level3: 1, level4: 2 },
  },
  {
    name: 'headlightOffDelay',
    topic: 'timer',
    writeId: 0x39,
    field: createBitField(5, 0x01, 0xc0),
    options: {
      off: 1,
      seconds30: 2,
      seconds45: 0,
      seconds60: 3,
      seconds90: 4,
      seconds120: 5,
      seconds150: 6,
      seconds180: 7,
    },
    grade: 'documented',
  },
  {
    name: 'speedDependentWipers',
    topic: 'wiper',
    writeId: 0x47,
    field: createBitField(11, 0x80),
    options: { off: 1, on: 0 },
  },
];

const SEAT_ROWS: readonly SettingRow[] = [
  {
    name: 'easyExitSeat',
    topic: 'seat',
    writeId: 0x01,
    field: createBitField(0, 0x01),
    options: OFF_ON,
  },
];

/** The source has no part numbers, so the exact length is the guard: a Sentra's record is longer. */
function defineSettings(
  module: Pick<RecordDefinition, 'id' | 'moduleKind' | 'address' | 'length'>,
  rows: readonly SettingRow[],
): SettingDefinition[] {
  const fields = rows.map(({ writeId, field }) => ({ writeId, field }));
  const record: RecordDefinition = {
    ...module,
    protocol: { kind: 'kwpFields', localId: SETTINGS_LOCAL_ID, fields },
    isRestorable: true,
    identityGuard: {},
  };
  return rows.map(({ name, topic, field, options, grade = 'recorded' }) => ({
    name,
    topic,
    ranges: [{ platform: 'nissanR51' }],
    record,
    field,
    options,
    evidence: { grade, sources: ['rynbrd/r51-ecu'] },
  }));
}

export const NISSAN_SETTINGS: readonly SettingDefinition[] = [
  ...defineSettings(
    {
      id: 'nissanR51.body',
      moduleKind: 'body',
      address: NISSAN_BODY_SETTINGS,
      length: { min: 15, max: 15 },
    },
    BODY_ROWS,
  ),
  ...defineSettings(
    {
      id: 'nissanR51.seat',
      moduleKind: 'seat',
      address: { requestId: 0x71f, responseId: 0x72f },
      length: { min: 3, max: 3 },
    },
    SEAT_ROWS,
  ),
];
