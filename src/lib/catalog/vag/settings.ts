import { createBitField, readBitField } from '../../protocol/bitField';
import type { Evidence } from '../evidence';
import type { ModelRange } from '../vehicles/modelRange';
import type { RecordDefinition } from '../coding/recordDefinition';
import { OFF_ON, type SettingDefinition } from '../coding/settingDefinition';
import {
  VAG_BODY,
  VAG_CLIMATE,
  VAG_DRIVER_DOOR,
  VAG_INFOTAINMENT,
  VAG_INSTRUMENTS,
  VAG_PASSENGER_DOOR,
} from './modules';

// Positions and login codes: Kanaduchi/vwcoding. ODX names and coding lengths are those of the
// Golf 7 modules in basilfx/project-egolf and uholeschak/ediabaslib.

const LONG_CODING_DID = 0x0600;

const ONE_SOURCE: Evidence = { grade: 'documented', sources: ['Kanaduchi/vwcoding'] };
const TWO_SOURCES: Evidence = {
  grade: 'documented',
  sources: ['Kanaduchi/vwcoding', 'Darkshadowgame/caristini-app'],
};

const MQB: readonly ModelRange[] = [{ platform: 'vagMqb' }];

function defineLongCoding(
  record: Omit<RecordDefinition, 'protocol' | 'isRestorable'>,
  loginCode: number | null = null,
): RecordDefinition {
  return {
    ...record,
    protocol: { kind: 'vagUds', did: LONG_CODING_DID, loginCode },
    isRestorable: true,
  };
}

/** xodq/clusterleg writes this coding without a login. */
const MQB_CLUSTER = defineLongCoding({
  id: 'vagMqb.cluster',
  moduleKind: 'instruments',
  address: VAG_INSTRUMENTS,
  identityGuard: { dataSet: /^EV_DashBoardVDDMQBAB$/ },
  length: { min: 20, max: 20 },
});

const MQB_BODY = defineLongCoding(
  {
    id: 'vagMqb.body',
    moduleKind: 'body',
    address: VAG_BODY,
    identityGuard: { dataSet: /^EV_BCMMQB$/ },
    length: { min: 30, max: 30 },
  },
  31347,
);

const MQB_CLIMATE = defineLongCoding({
  id: 'vagMqb.climate',
  moduleKind: 'climate',
  address: VAG_CLIMATE,
  identityGuard: { dataSet: /^EV_ACClimaBHBVW37X$/ },
  length: { min: 16, max: 16 },
});

const MQB_DRIVER_DOOR = defineLongCoding({
  id: 'vagMqb.driverDoor',
  moduleKind: 'driverDoor',
  address: VAG_DRIVER_DOOR,
  identityGuard: { dataSet: /^EV_DCUDriveSideEWMAXKLO$/ },
  length: { min: 12, max: 12 },
});

const MQB_PASSENGER_DOOR = defineLongCoding({
  id: 'vagMqb.passengerDoor',
  moduleKind: 'passengerDoor',
  address: VAG_PASSENGER_DOOR,
  identityGuard: { dataSet: /^EV_DCUPasseSideEWMAXKLO$/ },
  length: { min: 12, max: 12 },
});

const MQB_INFOTAINMENT = defineLongCoding(
  {
    id: 'vagMqb.infotainment',
    moduleKind: 'infotainment',
    address: VAG_INFOTAINMENT,
    identityGuard: { dataSet: /^EV_MUHig4CGen2HBAS$/ },
    length: { min: 25, max: 25 },
  },
  20103,
);

/** No source gives the length, so the part number decides and the coding must hold byte 10. */
const PQ26_CLUSTER = defineLongCoding(
  {
    id: 'vagPq26.cluster',
    moduleKind: 'instruments',
    address: VAG_INSTRUMENTS,
    identityGuard: { partNumber: /^5JA9207/ },
    length: { min: 11, max: Infinity },
  },
  25327,
);

const PQ35_CLUSTER = defineLongCoding({
  id: 'vagPq35.cluster',
  moduleKind: 'instruments',
  address: VAG_INSTRUMENTS,
  identityGuard: { partNumber: /^\w{3}920/ },
  length: { min: 3, max: 3 },
});

/** The MQB and PQ26 clusters share these positions. */
const CLUSTER_FEATURES = [
  { name: 'needleSweep', topic: 'instruments', field: createBitField(1, 0x01) },
  { name: 'lapTimer', topic: 'timer', field: createBitField(1, 0x08) },
  { name: 'refuelAmount', topic: 'fuel', field: createBitField(10, 0x10) },
] as const;

/** The field selects a regional variant. Only 1, that of both recorded Golfs, is known as "on". */
const SEAT_BELT_WARNING = {
  name: 'seatBeltWarning',
  topic: 'seatbelt',
  field: createBitField(0, 0x1c),
  options: OFF_ON,
  isSafetyReminder: true,
} as const;

const HIDDEN_SWITCH = { options: OFF_ON, isHiddenFeature: true } as const;

const MQB_SETTINGS: readonly SettingDefinition[] = [
  ...CLUSTER_FEATURES.map((feature) => ({
    ...feature,
    ...HIDDEN_SWITCH,
    ranges: MQB,
    record: MQB_CLUSTER,
    evidence: TWO_SOURCES,
  })),
  {
    ...SEAT_BELT_WARNING,
    ranges: MQB,
    record: MQB_CLUSTER,
    evidence: {
      grade: 'reported',
      sources: ['Darkshadowgame/caristini-app'],
      exception: 'mqbSeatBelt',
    },
  },
  ...(
    [
      { name: 'singleDoorUnlock', topic: 'doorLock', field: createBitField(0, 0x01) },
      { name: 'mirrorHeating', topic: 'mirror', field: createBitField(15, 0x08) },
    ] as const
  ).map((feature) => ({
    ...feature,
    ranges: MQB,
    record: MQB_BODY,
    options: OFF_ON,
    // Newer units keep their settings in adaptations, and their coding is all zero.
    valueGuard: (bytes: Uint8Array) => bytes.some((byte) => byte !== 0),
    evidence: ONE_SOURCE,
  })),
  {
    name: 'fanSpeedInAuto',
    topic: 'climate',
    ranges: MQB,
    record: MQB_CLIMATE,
    field: createBitField(11, 0x40),
    ...HIDDEN_SWITCH,
    evidence: TWO_SOURCES,
  },
  {
    name: 'automaticWheelHeating',
    topic: 'steering',
    ranges: MQB,
    record: MQB_CLIMATE,
    field: createBitField(13, 0x0c),
    options: { off: 0, byWheelTemperature: 1, byOutsideTemperature: 2 },
    isHiddenFeature: true,
    evidence: ONE_SOURCE,
  },
  ...[MQB_DRIVER_DOOR, MQB_PASSENGER_DOOR].flatMap((record): SettingDefinition[] => [
    {
      name: 'foldedMirrorLight',
      topic: 'lights',
      ranges: MQB,
      record,
      // The bit switches the light off.
      field: createBitField(1, 0x20),
      options: { off: 1, on: 0 },
      evidence: TWO_SOURCES,
    },
    {
      name: 'mirrorHeating',
      topic: 'mirror',
      ranges: [{ platform: 'vagMqb', model: 'Tiguan' }],
      record,
      field: createBitField(9, 0x04),
      options: OFF_ON,
      evidence: ONE_SOURCE,
    },
  ]),
  {
    name: 'mirrorDip',
    topic: 'mirror',
    ranges: MQB,
    record: MQB_PASSENGER_DOOR,
    field: createBitField(4, 0x0c),
    options: { off: 0, on: 3 },
    evidence: TWO_SOURCES,
  },
  {
    name: 'startScreen',
    topic: 'infotainment',
    // The other brands show other screens for the same values.
    ranges: [{ platform: 'vagMqb', make: 'volkswagen' }],
    record: MQB_INFOTAINMENT,
    field: createBitField(18, 0xff),
    options: { standard: 0, hybrid: 1, gtd: 2, gti: 3, blueMotion: 4, eGolf: 5, rLine: 6, r: 7 },
    isHiddenFeature: true,
    evidence: TWO_SOURCES,
  },
];

const PQ26_SETTINGS = [
  ...CLUSTER_FEATURES.map((feature) => ({ ...feature, ...HIDDEN_SWITCH })),
  {
    name: 'twelveHourClock',
    topic: 'clock',
    field: createBitField(6, 0x80),
    options: OFF_ON,
  } as const,
  // The source gives the "off" value only. An undo or a restore puts the car's own variant back.
  { ...SEAT_BELT_WARNING, options: { off: 0 }, readOnlyOptions: { on: 1 } },
].map((setting): SettingDefinition => ({
  ...setting,
  ranges: [{ platform: 'vagPq26', make: 'skoda' }],
  record: PQ26_CLUSTER,
  evidence: ONE_SOURCE,
}));

const PQ35_SEAT_BELT_WARNING: SettingDefinition = {
  ...SEAT_BELT_WARNING,
  ranges: [{ platform: 'vagPq35' }],
  record: PQ35_CLUSTER,
  field: createBitField(1, 0x02),
  // A recorded Jetta has bit 2 set instead of bit 1, so the adjacent bits may select a variant.
  valueGuard: (bytes) => readBitField(bytes, createBitField(1, 0x05)) === 0,
  evidence: TWO_SOURCES,
};

export const VAG_SETTINGS: readonly SettingDefinition[] = [
  ...MQB_SETTINGS,
  ...PQ26_SETTINGS,
  PQ35_SEAT_BELT_WARNING,
];
