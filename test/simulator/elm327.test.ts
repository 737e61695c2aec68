import { CARS } from './cars';
import { openTerminal } from './openTerminal';

describe('serial interpreter', () => {
  test('ATZ prints the version and turns echo back on', async () => {
    const { sendCommands } = await openTerminal({ model: 'genuine' });
    expect(await sendCommands('ATZ')).toEqual(['ELM327 v1.4b']);
    expect(await sendCommands('ATE0')).toEqual(['ATE0', 'OK']);
  });

  test('a bare carriage return repeats the previous command', async () => {
    const { sendCommands } = await openTerminal();
    expect(await sendCommands('at rv', '')).toEqual(['12.6V']);
  });

  test('a command sent while the adapter is busy stops it and is not executed', async () => {
    const { adapter, sendCommands } = await openTerminal();
    await adapter.send('0100');
    expect(await sendCommands('ATSP6')).toEqual(['SEARCHING...', 'STOPPED']);
    expect(await sendCommands('ATDPN')).toEqual(['A0']);
  });

  test('a command of a later version is rejected', async () => {
    const { sendCommands } = await openTerminal({ model: 'genuine' });
    expect(await sendCommands('ATSH18DA15F1')).toEqual(['?']);
  });

  test('ATFCSM1 is rejected until the identifier and the data are set', async () => {
    const { sendCommands } = await openTerminal();
    expect(await sendCommands('ATFCSD300000', 'ATFCSM1')).toEqual(['?']);
    expect(await sendCommands('ATFCSH714', 'ATFCSM1')).toEqual(['OK']);
  });
});

describe('protocols', () => {
  test('a search fails with the ignition off', async () => {
    const { adapter, sendCommands } = await openTerminal();
    adapter.car.setState({ isIgnitionOn: false });
    expect(await sendCommands('0100')).toEqual(['SEARCHING...', 'UNABLE TO CONNECT']);
  });

  test('the wrong bit rate gives CAN ERROR', async () => {
    const { sendCommands } = await openTerminal();
    expect(await sendCommands('ATSP8', '0100')).toEqual(['CAN ERROR']);
  });

  // The lines are from the data sheet, LTSupportAutomotive, SwiftOBD2 and python-OBD.
  test.each([
    ['j1850Vpw', 0x10, '41 00 BE 3E B8 11', '48 6B 10 41 00 BE 3E B8 11 FA'],
    ['j1850Pwm', 0x10, '41 00 B8 7B 30 10', '41 6B 10 41 00 B8 7B 30 10 9E'],
    ['iso9141', 0x1a, '41 00 88 18 00 10', '48 6B 1A 41 00 88 18 00 10 BE'],
    ['kwp2000', 0x12, '41 00 BF 9F A8 91', '86 F1 12 41 00 BF 9F A8 91 61'],
    ['can29Bit', undefined, '41 00 BF DF A8 93', '18 DA F1 11 06 41 00 BF DF A8 93'],
  ] as const)('%s prints a response as recorded', async (carId, preCanAddress, payload, line) => {
    const ecus = CARS[carId].ecus.slice(0, 1).map((ecu) => ({ ...ecu, preCanAddress }));
    const { adapter, sendCommands } = await openTerminal({ car: { ...CARS[carId], ecus } });
    adapter.car.getEcu('engine').forceResponse('0100', payload);
    expect(await sendCommands('0100')).toEqual(['SEARCHING...', line]);
  });

  test('mode 03 before CAN has three codes a line and no count', async () => {
    const { sendCommands } = await openTerminal({ car: 'iso9141' });
    expect(await sendCommands('ATH0', 'ATSP3', '03')).toEqual([
      'BUS INIT: ...OK',
      '43 01 33 01 71 03 00',
      '43 04 42 00 00 00 00',
    ]);
  });
});

describe('CAN reception', () => {
  test('the default filter hides a response outside 7E8 to 7EF', async () => {
    const { sendCommands } = await openTerminal();
    expect(await sendCommands('ATSP6', 'ATSH714', '3E00')).toEqual(['NO DATA']);
    expect(await sendCommands('ATCRA77E', '3E00')).toEqual(['77E 02 7E 00']);
  });

  test('a response stops at its first frame when flow control has the wrong identifier', async () => {
    const { sendCommands } = await openTerminal();
    expect(await sendCommands('ATSP6', 'ATSH714', 'ATCRA77E', '22F187')).toEqual([
      '77E 10 0E 62 F1 87 35 47 31',
    ]);
  });

  test.each([
    ['telltaleLink', ['77D 03 7F 19 78', '77D 07 59 02 FF 00 40 11 08']],
    ['genuine', ['77D 03 7F 19 78']],
  ] as const)('response pending extends the timeout only from v2.1: %s', async (model, lines) => {
    const { sendCommands, selectModule } = await openTerminal({ model });
    await selectModule('713', '77D');
    expect(await sendCommands('1902AE')).toEqual(lines);
  });

  test('ATCEA passes a Toyota sub-address only when it is also the tester address', async () => {
    const { sendCommands } = await openTerminal({ car: 'chr' });
    expect(await sendCommands('ATSP6', 'ATSH750', 'ATCRA758', 'ATCEA2A', '2106')).toEqual([
      'NO DATA',
    ]);
    expect(await sendCommands('ATTA2A', '2106')).toEqual(['758 2A 04 61 06 80 80']);
  });

  test('protocol B carries the recorded BMW odometer exchange', async () => {
    const { sendCommands } = await openTerminal({ car: 'bmwG31' });
    await sendCommands('ATSH6F1', 'ATCF600', 'ATCM700', 'ATPBC001', 'ATSPB');
    expect(await sendCommands('600322D10D')).toEqual(['660 F1 10 0B 62 D1 0D 00 02']);
    expect(await sendCommands('60300000')).toEqual(['660 F1 21 70 00 00 02 70 00']);
  });
});

describe('link model', () => {
  test.each([
    ['typical', 'ATRV', 60],
    ['slow', 'ATRV', 120],
    ['instant', '010C', 0],
    ['typical', 'ATZ', 60 + 900],
    ['typical', '010C', 60 + 20 + 50],
    ['typical', '010C1', 60 + 20],
    ['typical', '09023', 60 + 20 + 2 * 2],
    ['typical', '01FF', 60 + 200],
  ] as const)('on the %s link %s takes %i ms', async (link, command, expectedDurationMs) => {
    const { selectModule, measureDurationMs } = await openTerminal({ link });
    await selectModule('7E0', '7E8');
    expect(await measureDurationMs(command)).toBe(expectedDurationMs);
  });

  test('the idle wait is the ATST value without adaptive timing', async () => {
    const { sendCommands, measureDurationMs } = await openTerminal();
    await sendCommands('ATSP6', 'ATAT0', 'ATST64');
    expect(await measureDurationMs('010C')).toBe(60 + 20 + 400);
  });

  test('a protocol search adds 5,000 ms', async () => {
    const { measureDurationMs } = await openTerminal();
    expect(await measureDurationMs('0100')).toBe(60 + 5000 + 20 + 50);
  });
});

describe('defective adapters', () => {
  test.each([
    ['fake', ['ATFCSH7E0'], '?'],
    ['goodClone', ['ATCAF0', '02010D0000000000'], '?'],
    ['rejectsResponseCount', ['010C1'], '?'],
    ['sendsTwoRequestBytes', ['22F187'], '7E8 03 7F 22 13'],
    ['formatsRawFrames', ['ATSH714', 'ATCRA77E', 'ATCAF0', '0210C0'], '77E 03 7F 02 11'],
  ] as const)('%s answers %j with %s', async (model, commands, expectedLine) => {
    const { sendCommands } = await openTerminal({ model });
    expect(await sendCommands('ATSP6', 'ATSH7E0', ...commands)).toEqual([expectedLine]);
  });
});
