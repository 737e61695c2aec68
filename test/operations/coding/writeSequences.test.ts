import { prepareCoding, type CodingFixture } from '../../support/codingFixture';

/** Noon on 8 January 2027 in the local time zone, which the programming date uses. */
const LOCAL_NOON_MS = new Date(2027, 0, 8, 12).getTime();

function listRequests({ car }: CodingFixture, ecuName: string, firstRequest: string) {
  const { requestLog } = car.getEcu(ecuName);
  return requestLog.slice(requestLog.lastIndexOf(firstRequest));
}

describe('the requests of one write', () => {
  test('VAG: needle sweep changes byte 1 from A4 to A5 after the date and workshop code', async () => {
    const coding = await prepareCoding();
    coding.clock.setTime(LOCAL_NOON_MS);
    await coding.runWrite('vagMqb.cluster.needleSweep', 'on');
    expect(listRequests(coding, 'cluster', '1003')).toEqual([
      '1003',
      '220600',
      '220600',
      '22F1A5',
      '2EF199270108',
      '2EF19800064016054D',
      '2E060007A528186F8C00080188690B5601082080000000',
      '220600',
      '1001',
    ]);
  });

  test('VAG: the body module gets seed 12345678 plus login code 31347 as its key', async () => {
    const coding = await prepareCoding();
    const codingTail = `141E46C24122FB4BE44000001C072810${'00'.repeat(13)}`;
    coding.car.getEcu('body').dataIdentifiers.set(0x0600, `00${codingTail}`);
    coding.clock.setTime(LOCAL_NOON_MS);
    await coding.runWrite('vagMqb.body.singleDoorUnlock', 'on');
    expect(coding.listSentWrites()).toEqual([
      '2703',
      '27041234D0EB',
      '2EF199270108',
      '2EF19800064016054D',
      `2E060001${codingTail}`,
    ]);
  });

  test('Toyota: a single reverse beep is 3B AC 40 without a session', async () => {
    const coding = await prepareCoding({ car: 'prius' });
    await coding.runWrite('toyotaKwp.reverseBuzzer.reverseBuzzer', 'singleBeep');
    expect(listRequests(coding, 'cluster', '1A8801')).toEqual([
      '1A8801',
      '21AC',
      '21AC',
      '21A7',
      '21A7',
      '3BAC40',
      '21AC',
    ]);
  });

  test('Nissan: the interior light is 3B 10 01 inside session C0', async () => {
    const coding = await prepareCoding({ car: 'pathfinder' });
    coding.car.getEcu('bodySettings').localIdentifiers.set(0x01, '001E2400E0000A4001640094000047');
    await coding.runWrite('nissanR51.body.automaticInteriorLight', 'on');
    expect(listRequests(coding, 'bodySettings', '10C0')).toEqual([
      '10C0',
      '2101',
      '2101',
      '3B1001',
      '2101',
      '1081',
    ]);
  });

  test('Ford: double horn off rewrites the whole block with byte 6 cleared', async () => {
    const coding = await prepareCoding({ car: 'f150' });
    coding.car.getEcu('body').dataIdentifiers.set(0xde28, '04010000030001010101');
    await coding.runWrite('fordF150Gen13.body.block41.doubleHorn', 'off');
    const requests = listRequests(coding, 'body', '1003').filter((hex) => !/^22DE[01]/.test(hex));
    expect(requests).toEqual([
      '1003',
      '22DE28',
      '22DE28',
      '2EDE2804010000030000010101',
      '22DE28',
      '1001',
    ]);
  });
});

describe('VAG login and workshop code', () => {
  const START_SCREEN = 'vagMqb.infotainment.startScreen';

  test('a rejected key is not sent again, even on a later connection', async () => {
    const coding = await prepareCoding();
    coding.car.getEcu('infotainment').forceResponse('2704', 0x35);
    await coding.runWrite(START_SCREEN, 'gti');
    await coding.reconnectCar();
    expect(await coding.runWrite(START_SCREEN, 'gti')).toEqual({
      outcome: 'failed',
      failure: 'loginRejected',
    });
    expect(coding.listSentWrites()).toEqual(['2703', '27041234A4FF']);
  });

  test('no key is sent for a zero seed', async () => {
    const coding = await prepareCoding({ car: 'fabia' });
    coding.car.getEcu('cluster').forceResponse('2703', '670300000000');
    await coding.runWrite('vagPq26.cluster.lapTimer', 'on');
    expect(coding.listSentWrites().map((hex) => hex.slice(0, 4))).toEqual([
      '2703',
      '2EF1',
      '2EF1',
      '2E06',
    ]);
  });

  test('the diagnostic firewall asks for the bonnet, and the write succeeds once it is open', async () => {
    const coding = await prepareCoding({ carState: { hasDiagnosticFirewall: true } });
    expect((await coding.runWrite(START_SCREEN, 'gti')).failure).toBe('bonnetClosed');
    coding.car.setState({ isBonnetOpen: true });
    expect((await coding.runWrite(START_SCREEN, 'gti')).outcome).toBe('verified');
  });

  test.each(['FFFFFFFFFFFF', '000000000000'])(
    'nothing is sent for the unset workshop code %s',
    async (hex) => {
      const coding = await prepareCoding();
      coding.car.getEcu('infotainment').dataIdentifiers.set(0xf1a5, hex);
      expect((await coding.runWrite(START_SCREEN, 'gti')).failure).toBe('noWorkshopCode');
      expect(coding.listSentWrites()).toEqual([]);
    },
  );

  test('the coding is still sent when the module refuses the date with NRC 31', async () => {
    const coding = await prepareCoding();
    coding.car.getEcu('cluster').forceResponse('2EF199', 0x31);
    await coding.runWrite('vagMqb.cluster.needleSweep', 'on');
    expect(coding.listSentWrites().at(-1)).toMatch(/^2E0600/);
  });
});
