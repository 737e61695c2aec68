import fc from 'fast-check';

import { getCompatibility } from '@/lib/catalog/compatibility';
import {
  decodeSetting,
  encodeSetting,
  getSettingId,
  listSettingValues,
  type SettingDefinition,
  type SettingValue,
} from '@/lib/catalog/coding/settingDefinition';
import { listSettingRecords, listSettings, SETTINGS } from '@/lib/catalog/coding/settings';
import type { VehicleProfile } from '@/lib/catalog/vehicles/vehicleProfile';
import { formatHex, parseHex } from '@/lib/protocol/hex';

import { getSetting } from '../../support/codingFixture';
import { PROPERTY_PARAMETERS } from '../../support/propertyParameters';

const PROFILES = { off: '0000000000', on: '0101010101' };

/** Transcribed from the sources: identifier, byte index, and each value's bits where they lie. */
const SOURCE_POSITIONS: Record<string, [number, number, Partial<Record<SettingValue, string>>]> = {
  'vagMqb.cluster.needleSweep': [0x0600, 1, { off: '00', on: '01' }],
  'vagMqb.cluster.lapTimer': [0x0600, 1, { off: '00', on: '08' }],
  'vagMqb.cluster.refuelAmount': [0x0600, 10, { off: '00', on: '10' }],
  'vagMqb.cluster.seatBeltWarning': [0x0600, 0, { off: '00', on: '04' }],
  'vagMqb.body.singleDoorUnlock': [0x0600, 0, { off: '00', on: '01' }],
  'vagMqb.body.mirrorHeating': [0x0600, 15, { off: '00', on: '08' }],
  'vagMqb.climate.fanSpeedInAuto': [0x0600, 11, { off: '00', on: '40' }],
  'vagMqb.climate.automaticWheelHeating': [
    0x0600,
    13,
    { off: '00', byWheelTemperature: '04', byOutsideTemperature: '08' },
  ],
  'vagMqb.driverDoor.foldedMirrorLight': [0x0600, 1, { off: '20', on: '00' }],
  'vagMqb.driverDoor.mirrorHeating': [0x0600, 9, { off: '00', on: '04' }],
  'vagMqb.passengerDoor.foldedMirrorLight': [0x0600, 1, { off: '20', on: '00' }],
  'vagMqb.passengerDoor.mirrorHeating': [0x0600, 9, { off: '00', on: '04' }],
  'vagMqb.passengerDoor.mirrorDip': [0x0600, 4, { off: '00', on: '0C' }],
  'vagMqb.infotainment.startScreen': [
    0x0600,
    18,
    {
      standard: '00',
      hybrid: '01',
      gtd: '02',
      gti: '03',
      blueMotion: '04',
      eGolf: '05',
      rLine: '06',
      r: '07',
    },
  ],
  'vagPq26.cluster.needleSweep': [0x0600, 1, { off: '00', on: '01' }],
  'vagPq26.cluster.lapTimer': [0x0600, 1, { off: '00', on: '08' }],
  'vagPq26.cluster.refuelAmount': [0x0600, 10, { off: '00', on: '10' }],
  'vagPq26.cluster.twelveHourClock': [0x0600, 6, { off: '00', on: '80' }],
  'vagPq26.cluster.seatBeltWarning': [0x0600, 0, { off: '00' }],
  'vagPq35.cluster.seatBeltWarning': [0x0600, 1, { off: '00', on: '02' }],
  'toyotaKwp.seatBeltBuzzers.driverBeltChime': [0xa7, 0, { off: '00', on: '80' }],
  'toyotaKwp.seatBeltBuzzers.passengerBeltChime': [0xa7, 0, { off: '00', on: '40' }],
  'toyotaKwp.seatBeltBuzzers.rearBeltChime': [0xa7, 0, { off: '00', on: '20' }],
  'toyotaKwp.reverseBuzzer.reverseBuzzer': [0xac, 0, { continuous: '00', singleBeep: '40' }],
  'nissanR51.body.singleDoorUnlock': [0x02, 0, { off: '00', on: '80' }],
  'nissanR51.body.automaticInteriorLight': [0x10, 0, { off: '00', on: '20' }],
  'nissanR51.body.remoteHorn': [0x2a, 3, { off: '00', on: '08' }],
  'nissanR51.body.remoteFlash': [
    0x2e,
    4,
    { off: '00', onUnlock: '40', onLock: '80', onLockAndUnlock: 'C0' },
  ],
  'nissanR51.body.relockTime': [0x2f, 4, { minutes1: '00', off: '10', minutes5: '20' }],
  'nissanR51.body.headlightSensitivity': [
    0x37,
    5,
    { level1: '0C', level2: '00', level3: '04', level4: '08' },
  ],
  'nissanR51.body.headlightOffDelay': [
    0x39,
    5,
    {
      seconds45: '0000',
      off: '0040',
      seconds30: '0080',
      seconds60: '00C0',
      seconds90: '0100',
      seconds120: '0140',
      seconds150: '0180',
      seconds180: '01C0',
    },
  ],
  'nissanR51.body.speedDependentWipers': [0x47, 11, { on: '00', off: '80' }],
  'nissanR51.seat.easyExitSeat': [0x01, 0, { off: '00', on: '01' }],
  'fordF150Gen13.body.block41.doubleHorn': [0xde28, 6, { off: '00', on: '01' }],
  'fordF150Gen13.body.block15.autoLock': [0xde0e, 0, PROFILES],
  'fordF150Gen13.body.block16.autoUnlock': [0xde0f, 0, PROFILES],
  'fordF150Gen13.body.block18.mislockHorn': [0xde11, 0, PROFILES],
  'fordF150Gen13.body.block18.singleDoorUnlock': [0xde11, 5, PROFILES],
  'fordF150Gen13.body.block17.remoteWindowsClose': [0xde10, 0, PROFILES],
  'fordF150Gen13.body.block17.remoteWindowsOpen': [0xde10, 5, PROFILES],
  'fordF150Gen13.body.block27.fogWithHighBeam': [0xde1a, 3, { on: '00', off: '01' }],
  'fordF150Gen13.cluster.block1.driverBeltChime': [0xde00, 3, { off: '00', on: '40' }],
  'fordF150Gen13.cluster.block1.passengerBeltChime': [0xde00, 3, { off: '00', on: '20' }],
  'fordF150Gen13.cluster.block1.courtesyWipeMenu': [0xde00, 4, { off: '00', on: '20' }],
  'fordF150Gen13.cluster.block1.doorAjarChime': [0xde00, 6, { off: '00', on: '10' }],
  'fordF150Gen13.cluster.block2.keyInIgnitionChime': [0xde01, 1, { off: '00', on: '80' }],
  'fordF150Gen13.cluster.block2.daytimeLightsMenu': [0xde01, 1, { off: '00', on: '40' }],
  'fordF150Gen13.cluster.block7.digitalSpeedometer': [0xde06, 1, { off: '00', on: '01' }],
  'fordF150Gen13.cluster.block7.engineTemperatureNumber': [
    0xde06,
    3,
    { standard: '80', alwaysShown: '40' },
  ],
  'fordF150Gen13.cluster.block7.gearboxTemperatureNumber': [
    0xde06,
    3,
    { standard: '20', alwaysShown: '10' },
  ],
  'fordF150Gen13.steeringColumn.block1.laneChangeFlashes': [
    0xde00,
    2,
    { flashes2: '04', flashes3: '06', flashes4: '08' },
  ],
  'fordSync3.infotainment.block1.heatedWheelButton': [0xde00, 4, { off: '00', on: '04' }],
  'fordSync3.infotainment.block1.seatClimateButtons': [
    0xde00,
    4,
    { off: '00', cooled: '01', heatedAndCooled: '02', heated: '03' },
  ],
  'fordSync3.infotainment.block1.ambientLightMenu': [0xde00, 6, { off: '00', on: '02' }],
};

const NEVER_WRITTEN_MODULES = [
  'engine',
  'exhaustTreatment',
  'immobilizer',
  'airbag',
  'occupantSensor',
  'steering',
  'steeringLock',
];

function listIds(predicate: (setting: SettingDefinition) => boolean) {
  return SETTINGS.filter(predicate).map(getSettingId);
}

function getWriteIdentifier({ record: { protocol }, field }: SettingDefinition) {
  if (protocol.kind === 'kwpFields')
    return protocol.fields.find((entry) => entry.field === field)?.writeId;
  if (protocol.kind === 'kwp') return protocol.localId;
  return 'did' in protocol ? protocol.did : undefined;
}

function getPosition(setting: SettingDefinition) {
  const { byteIndex, masks } = setting.field;
  const hexByValue = listSettingValues(setting).map((value) => {
    const bytes = encodeSetting(setting, new Uint8Array(setting.record.length.min), value);
    return [value, formatHex(bytes.subarray(byteIndex, byteIndex + masks.length))] as const;
  });
  return [getWriteIdentifier(setting), byteIndex, Object.fromEntries(hexByValue)];
}

function getMask({ field }: SettingDefinition, byteIndex: number) {
  return field.masks[byteIndex - field.byteIndex] ?? 0;
}

function createProfile(make: VehicleProfile['make'], model: string, year: number): VehicleProfile {
  return { make, model, year, fuel: null };
}

describe('the evidence rule', () => {
  test('every setting names a public source', () => {
    const sourcePattern = /^(https?:\/\/.+|[\w-]+\/[\w.-]+)$/;
    expect(
      listIds(({ evidence }) => !evidence.sources.some((source) => sourcePattern.test(source))),
    ).toEqual([]);
  });

  test('only the MQB seat-belt field is merely reported', () => {
    expect(listIds(({ evidence }) => evidence.grade === 'reported')).toEqual([
      'vagMqb.cluster.seatBeltWarning',
    ]);
  });

  test.each([
    ['fordAsBuilt', /^ford/],
    ['toyotaBuzzers', /^toyota/],
    ['mqbSeatBelt', /^vagMqb.cluster.seatBeltWarning$/],
    ['mqbInspectionCounters', /^$/],
  ])('exception %s covers exactly the ids matching %s', (exception, idPattern) => {
    expect(listIds(({ evidence }) => evidence.exception === exception)).toEqual(
      listIds((setting) => idPattern.test(getSettingId(setting))),
    );
  });

  test('no setting is in an emission, immobiliser, airbag or steering module', () => {
    expect(listIds(({ record }) => NEVER_WRITTEN_MODULES.includes(record.moduleKind))).toEqual([]);
  });

  test('a setting without an identity pattern has an exact length, and on Toyota a value guard', () => {
    const isUnguarded = ({ record, valueGuard, ranges }: SettingDefinition) =>
      Object.keys(record.identityGuard).length === 0 &&
      (record.length.min !== record.length.max ||
        (!valueGuard && ranges.some(({ platform }) => platform !== 'nissanR51')));
    expect(listIds(isUnguarded)).toEqual([]);
  });
});

describe('positions', () => {
  test('every setting has the identifier, byte and bits of its source', () => {
    expect(
      Object.fromEntries(SETTINGS.map((setting) => [getSettingId(setting), getPosition(setting)])),
    ).toEqual(SOURCE_POSITIONS);
  });

  test('setting and record ids are unique', () => {
    const ids = [
      ...SETTINGS.map(getSettingId),
      ...listSettingRecords(SETTINGS).map(({ id }) => id),
    ];
    expect(new Set(ids).size).toBe(ids.length);
  });

  test('no two settings of one record share a bit', () => {
    const hasOverlap = (setting: SettingDefinition) =>
      SETTINGS.some(
        (other) =>
          other !== setting &&
          other.record === setting.record &&
          setting.field.masks.some(
            (mask, index) => mask & getMask(other, setting.field.byteIndex + index),
          ),
      );
    expect(listIds(hasOverlap)).toEqual([]);
  });

  test.each(SETTINGS.map((setting) => [getSettingId(setting), setting] as const))(
    'for any coding and option, %s changes only its own bits',
    (_settingId, setting) => {
      const { min } = setting.record.length;
      const codings = fc.uint8Array({ minLength: min, maxLength: min });
      const property = fc.property(
        codings,
        fc.constantFrom(...listSettingValues(setting)),
        (oldBytes, value) => {
          const clearField = (bytes: Uint8Array) =>
            formatHex(bytes.map((byte, index) => byte & ~getMask(setting, index)));
          const expectedHex = clearField(oldBytes);
          const newBytes = encodeSetting(setting, oldBytes, value);
          return (
            clearField(newBytes) === expectedHex &&
            decodeSetting({ ...setting, valueGuard: undefined }, newBytes) === value
          );
        },
      );
      fc.assert(property, PROPERTY_PARAMETERS);
    },
  );
});

describe('current values', () => {
  test.each([
    ['fordF150Gen13.body.block15.autoLock', '01000101010000000000', 'mixed'],
    ['fordF150Gen13.body.block15.autoLock', '02020202020000000000', null],
    ['vagPq26.cluster.seatBeltWarning', '07', 'on'],
    ['vagPq35.cluster.seatBeltWarning', '370A00', 'on'],
    ['vagPq35.cluster.seatBeltWarning', '370C00', null],
    ['toyotaKwp.reverseBuzzer.reverseBuzzer', 'C0', null],
  ])('%s in %s is %s', (settingId, hex, expectedValue) => {
    expect(decodeSetting(getSetting(settingId), parseHex(hex))).toBe(expectedValue);
  });
});

describe('compatibility', () => {
  test.each([
    ['volkswagen', 'Golf', 2018, 12],
    ['volkswagen', 'Tiguan', 2019, 14],
    ['skoda', 'Octavia', 2017, 11],
    ['skoda', 'Fabia', 2017, 5],
    ['volkswagen', 'Golf', 2023, 0],
    ['toyota', 'Prius', 2012, 4],
    ['toyota', 'Prius', 2018, 4],
    ['toyota', 'Corolla', 2023, 0],
    ['nissan', 'Pathfinder', 2008, 9],
    ['nissan', 'Sentra', 2010, 0],
    ['ford', 'F-150', 2017, 21],
    ['ford', 'F-150', 2023, 0],
    ['ford', 'Mustang', 2018, 3],
    ['bmw', '3 Series', 2015, 0],
    ['mini', 'Cooper', 2015, 0],
  ] as const)('a %s %s of %i has %i settings', (make, model, year, expectedCount) => {
    expect(
      getCompatibility(createProfile(make, model, year), []).groups.customizations.itemCount,
    ).toBe(expectedCount);
  });

  test('an unknown model has no settings', () => {
    expect(listSettings(createProfile('volkswagen', 'Unknown', 2018))).toEqual([]);
  });
});
