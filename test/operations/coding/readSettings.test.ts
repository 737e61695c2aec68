import { getSettingId, listSettingValues } from '@/lib/catalog/coding/settingDefinition';
import { waitForDelay } from '@/lib/device/clock';
import { readSettings } from '@/lib/operations/coding/readSettings';
import { writeSetting } from '@/lib/operations/coding/writeSetting';

import { getSetting, prepareCoding, type CodingFixture } from '../../support/codingFixture';

/** The value of each setting by id, or why it has none. */
async function readValues(coding: CodingFixture) {
  const readings = (await coding.runRead()).flatMap((module) => module.readings);
  return Object.fromEntries(
    readings.map(({ setting, value, unavailability }) => [
      getSettingId(setting),
      value ?? unavailability,
    ]),
  );
}

test('reading sends no state-changing request, also through an unknown adapter', async () => {
  const coding = await prepareCoding({ car: 'prius', adapterModel: 'fake' });
  expect(await readValues(coding)).toMatchObject({
    'toyotaKwp.seatBeltBuzzers.driverBeltChime': 'on',
  });
  expect(coding.listSentWrites()).toEqual([]);
});

test('an all-zero body coding is an unknown module version', async () => {
  expect(await readValues(await prepareCoding())).toMatchObject({
    'vagMqb.body.singleDoorUnlock': 'unknownModuleVersion',
  });
});

test('a module that fails its identity guard shows no value', async () => {
  const coding = await prepareCoding({ car: 'f150' });
  coding.car
    .getEcu('body')
    .dataIdentifiers.set(0xf113, Buffer.from('MU5T-14B476-AAA').toString('hex'));
  expect(await readValues(coding)).toMatchObject({
    'fordF150Gen13.body.block15.autoLock': 'unknownModuleVersion',
  });
});

test('a silent module does not hide the others', async () => {
  const coding = await prepareCoding();
  coding.car.getEcu('climate').isSilent = true;
  expect(await readValues(coding)).toMatchObject({
    'vagMqb.climate.fanSpeedInAuto': 'notRead',
    'vagMqb.infotainment.startScreen': 'eGolf',
  });
});

test.each(['golf', 'fabia', 'prius', 'pathfinder', 'f150'] as const)(
  'every option on the %s is read back after its write',
  async (car) => {
    const coding = await prepareCoding({ car });
    const readings = (await coding.runRead()).flatMap((module) => module.readings);
    expect.hasAssertions();
    for (const { setting } of readings.filter(({ value }) => value !== null)) {
      for (const value of listSettingValues(setting)) {
        await coding.runWrite(getSettingId(setting), value);
        expect(await readValues(coding)).toMatchObject({ [getSettingId(setting)]: value });
      }
    }
  },
);

test.each([500, 1500, 2500, 3500])(
  'a read that starts %i ms into a Nissan write does not end its session',
  async (delayMs) => {
    const { clock, context, request } = await prepareCoding({ car: 'pathfinder', link: 'typical' });
    const setting = getSetting('nissanR51.body.remoteHorn');
    const write = writeSetting(context, {
      ...request,
      entitlement: { pro: true },
      setting,
      value: 'on',
    });
    const read = waitForDelay(clock, delayMs).then(() => readSettings(request));
    const [{ outcome }] = await clock.runUntilSettled(Promise.all([write, read]));
    expect(outcome).toBe('verified');
  },
);
