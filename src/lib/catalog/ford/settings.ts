import { createBitField } from '../../protocol/bitField';
import { encodeUnsigned } from '../../protocol/bytes';
import type { Evidence } from '../evidence';
import type { ModelRange } from '../vehicles/modelRange';
import type { RecordDefinition } from '../coding/recordDefinition';
import { OFF_ON, type SettingDefinition } from '../coding/settingDefinition';
import { FORD_BODY, FORD_INFOTAINMENT, FORD_INSTRUMENTS, FORD_STEERING_COLUMN } from './modules';

// F-150 positions, part numbers and block lengths: the owners' reference and the 2017 factory
// record in wilcox101-maker/Open-Source-OBDII-Scan-Tool. SYNC 3: consp/apim-asbuilt-decode.

const FIRST_AS_BUILT_DID = 0xde00;

/** Four driver profiles and the vehicle's own value, one byte each. */
const PROFILE_MASKS = [0xff, 0xff, 0xff, 0xff, 0xff];

type AsBuiltModule = Pick<RecordDefinition, 'id' | 'moduleKind' | 'address' | 'identityGuard'>;
type SettingRow = Omit<SettingDefinition, 'ranges' | 'evidence'>;

/** `blockNumber` is the decimal middle part of a label such as 726-41-02. */
function defineBlock(
  module: AsBuiltModule,
  blockNumber: number,
  minLength: number,
  maxLength = minLength,
): RecordDefinition {
  return {
    ...module,
    id: `${module.id}.block${blockNumber}`,
    protocol: { kind: 'uds', did: FIRST_AS_BUILT_DID + blockNumber - 1 },
    isRestorable: true,
    length: { min: minLength, max: maxLength },
  };
}

function defineProfileSwitch(
  record: RecordDefinition,
  byteIndex: number,
): Pick<SettingDefinition, 'record' | 'field' | 'options' | 'isMixed'> {
  return {
    record,
    field: createBitField(byteIndex, ...PROFILE_MASKS),
    options: { off: 0x00_00_00_00_00, on: 0x01_01_01_01_01 },
    isMixed: (rawValue) =>
      encodeUnsigned(rawValue, PROFILE_MASKS.length).every((byte) => byte <= 0x01),
  };
}

function defineSwitch(
  record: RecordDefinition,
  byteIndex: number,
  mask: number,
): Pick<SettingDefinition, 'record' | 'field' | 'options'> {
  return { record, field: createBitField(byteIndex, mask), options: OFF_ON };
}

const BODY: AsBuiltModule = {
  id: 'fordF150Gen13.body',
  moduleKind: 'body',
  address: FORD_BODY,
  identityGuard: { partNumber: /^[HJ]U5T-14B476-/ },
};

/** The first letter of a part number is the design year, from F for 2015 to L for 2020. */
const CLUSTER: AsBuiltModule = {
  id: 'fordF150Gen13.cluster',
  moduleKind: 'instruments',
  address: FORD_INSTRUMENTS,
  identityGuard: { partNumber: /^[F-L]L3T-10849-/ },
};

const STEERING_COLUMN: AsBuiltModule = {
  id: 'fordF150Gen13.steeringColumn',
  moduleKind: 'steeringColumn',
  address: FORD_STEERING_COLUMN,
  identityGuard: { partNumber: /^[F-L]L3T-3F944-/ },
};

/** Block 1 has 8 bytes on SYNC 1 and 2, and 20 on SYNC 4. */
const SYNC_3: AsBuiltModule = {
  id: 'fordSync3.infotainment',
  moduleKind: 'infotainment',
  address: FORD_INFOTAINMENT,
  identityGuard: { partNumber: /-14G370-/ },
};

const BODY_15 = defineBlock(BODY, 15, 10);
const BODY_16 = defineBlock(BODY, 16, 10);
const BODY_17 = defineBlock(BODY, 17, 10);
const BODY_18 = defineBlock(BODY, 18, 10);
const BODY_27 = defineBlock(BODY, 27, 10);
const BODY_41 = defineBlock(BODY, 41, 10);
const CLUSTER_1 = defineBlock(CLUSTER, 1, 8);
const CLUSTER_2 = defineBlock(CLUSTER, 2, 8);
const CLUSTER_7 = defineBlock(CLUSTER, 7, 8, 10);
const STEERING_COLUMN_1 = defineBlock(STEERING_COLUMN, 1, 4);
const SYNC_3_1 = defineBlock(SYNC_3, 1, 10);

const F150_ROWS: readonly SettingRow[] = [
  { name: 'autoLock', topic: 'doorLock', ...defineProfileSwitch(BODY_15, 0) },
  { name: 'autoUnlock', topic: 'doorLock', ...defineProfileSwitch(BODY_16, 0) },
  { name: 'singleDoorUnlock', topic: 'key', ...defineProfileSwitch(BODY_18, 5) },
  { name: 'mislockHorn', topic: 'sound', ...defineProfileSwitch(BODY_18, 0) },
  { name: 'doubleHorn', topic: 'sound', ...defineSwitch(BODY_41, 6, 0xff) },
  {
    name: 'remoteWindowsClose',
    topic: 'door',
    ...defineProfileSwitch(BODY_17, 0),
    isHiddenFeature: true,
  },
  {
    name: 'remoteWindowsOpen',
    topic: 'door',
    ...defineProfileSwitch(BODY_17, 5),
    isHiddenFeature: true,
  },
  {
    name: 'fogWithHighBeam',
    topic: 'lights',
    record: BODY_27,
    field: createBitField(3, 0xff),
    options: { off: 1, on: 0 },
    isHiddenFeature: true,
  },
  {
    name: 'driverBeltChime',
    topic: 'seatbelt',
    ...defineSwitch(CLUSTER_1, 3, 0x40),
    isSafetyReminder: true,
  },
  {
    name: 'passengerBeltChime',
    topic: 'seatbelt',
    ...defineSwitch(CLUSTER_1, 3, 0x20),
    isSafetyReminder: true,
  },
  {
    name: 'doorAjarChime',
    topic: 'door',
    ...defineSwitch(CLUSTER_1, 6, 0x10),
    isSafetyReminder: true,
  },
  {
    name: 'keyInIgnitionChime',
    topic: 'key',
    ...defineSwitch(CLUSTER_2, 1, 0x80),
    isSafetyReminder: true,
  },
  { name: 'courtesyWipeMenu', topic: 'wiper', ...defineSwitch(CLUSTER_1, 4, 0x20) },
  { name: 'daytimeLightsMenu', topic: 'lights', ...defineSwitch(CLUSTER_2, 1, 0x40) },
  { name: 'digitalSpeedometer', topic: 'instruments', ...defineSwitch(CLUSTER_7, 1, 0x01) },
  {
    name: 'engineTemperatureNumber',
    topic: 'temperature',
    record: CLUSTER_7,
    field: createBitField(3, 0xc0),
    options: { standard: 2, alwaysShown: 1 },
    isHiddenFeature: true,
  },
  {
    name: 'gearboxTemperatureNumber',
    topic: 'temperature',
    record: CLUSTER_7,
    field: createBitField(3, 0x30),
    options: { standard: 2, alwaysShown: 1 },
    isHiddenFeature: true,
  },
  {
    name: 'laneChangeFlashes',
    topic: 'lights',
    record: STEERING_COLUMN_1,
    field: createBitField(2, 0x0e),
    options: { flashes2: 2, flashes3: 3, flashes4: 4 },
  },
];

const SYNC_3_ROWS: readonly SettingRow[] = [
  { name: 'heatedWheelButton', topic: 'steering', ...defineSwitch(SYNC_3_1, 4, 0x04) },
  {
    name: 'seatClimateButtons',
    topic: 'seat',
    record: SYNC_3_1,
    field: createBitField(4, 0x03),
    options: { off: 0, heated: 3, cooled: 1, heatedAndCooled: 2 },
  },
  { name: 'ambientLightMenu', topic: 'lights', ...defineSwitch(SYNC_3_1, 6, 0x02) },
];

function defineSettings(
  rows: readonly SettingRow[],
  ranges: readonly ModelRange[],
  source: string,
): SettingDefinition[] {
  // The write sequence is only reported, by jertel/carfix.
  const evidence: Evidence = {
    grade: 'documented',
    sources: [source, 'jertel/carfix'],
    exception: 'fordAsBuilt',
  };
  return rows.map((row) => ({ ...row, ranges, evidence }));
}

export const FORD_SETTINGS: readonly SettingDefinition[] = [
  ...defineSettings(
    F150_ROWS,
    [{ platform: 'fordF150Gen13' }],
    'wilcox101-maker/Open-Source-OBDII-Scan-Tool',
  ),
  ...defineSettings(
    SYNC_3_ROWS,
    [
      { platform: 'fordF150Gen13', firstYear: 2016 },
      { platform: 'fordUds', firstYear: 2016, lastYear: 2024 },
    ],
    'consp/apim-asbuilt-decode',
  ),
];
