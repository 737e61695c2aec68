import { parseHex } from '@/lib/protocol/hex';

import {
  BMW_CLUSTER,
  ENGINE,
  formatReply,
  startDriver,
  VAG_CLUSTER,
  VAG_GATEWAY,
} from './driverFixtures';

const ONE_FRAME = { expectedResponseLength: 4 };
const ENGINE_SPEED_REPLY = formatReply('7E804410C0BB8');

describe('adapter settings', () => {
  it('are not sent again for the same module', async () => {
    const { sendHex, transport } = await startDriver({ '010C1': ENGINE_SPEED_REPLY });
    await sendHex(ENGINE, '010C', ONE_FRAME);
    await sendHex(ENGINE, '010C', ONE_FRAME);
    expect(transport.commandLog).toEqual(['ATTP6', 'ATSH7E0', '010C1', '010C1']);
  });

  it.each([
    ['a single frame', ONE_FRAME, ['ATSH714', '2212341']],
    ['a response of unknown length', {}, ['ATSH714', 'ATFCSH714', '221234']],
  ])('change as little as possible for %s from another module', async (_, options, expected) => {
    const reply = formatReply('77A0462123401', '77E0462123402');
    const { sendHex, transport } = await startDriver({ '221234': reply, '2212341': reply });
    await sendHex(VAG_GATEWAY, '221234');
    transport.commandLog = [];
    await sendHex(VAG_CLUSTER, '221234', options);
    expect(transport.commandLog).toEqual(expected);
  });

  it('switch to 29-bit identifiers for such a module on an 11-bit car', async () => {
    const { sendHex, transport } = await startDriver({
      '221234': formatReply('17FE00760462123401'),
    });
    await sendHex({ requestId: 0x17fc0076, responseId: 0x17fe0076 }, '221234');
    expect(transport.commandLog.join(' ')).toBe(
      'ATTP7 ATCP17 ATSHFC0076 ATCF17FE0000 ATCM1FFFFF00 ATFCSH17FC0076 ATFCSD300000 ATFCSM1 221234',
    );
  });

  it('are not sent again after a change of protocol when they have their reset value', async () => {
    const { sendHex, sendObdHex, transport } = await startDriver({
      '221234': formatReply('17FE00760462123401'),
    });
    await sendHex({ requestId: 0x17fc0076, responseId: 0x17fe0076 }, '221234');
    await sendObdHex('0100');
    expect(transport.commandLog).not.toContain('ATCAF1');
  });

  it('fall back to ATCRA when the wide filter is rejected', async () => {
    const { sendHex, transport } = await startDriver({
      ATCF700: formatReply('?'),
      '221234': formatReply('77E0462123402'),
    });
    await sendHex(VAG_CLUSTER, '221234');
    expect(transport.commandLog).toContain('ATCRA77E');
  });

  it('fall back to ATAR when ATCRA needs an argument', async () => {
    const { sendObdHex, sendHex, transport } = await startDriver({
      ATCF700: formatReply('?'),
      ATCRA: formatReply('?'),
      '221234': formatReply('77E0462123402'),
    });
    await sendHex(VAG_CLUSTER, '221234');
    await sendObdHex('03');
    expect(transport.commandLog).toContain('ATAR');
  });

  it('fall back to ATSP when ATTP is rejected', async () => {
    const { sendObdHex, transport } = await startDriver({ ATTP6: formatReply('?') });
    await sendObdHex('0100');
    await sendObdHex('0100');
    expect(transport.commandLog).toEqual(['ATTP6', 'ATSP6', 'ATSH7DF', '0100', '0100']);
  });

  it('keep one receive filter for BMW modules and OBD-II', async () => {
    const { sendHex, sendObdHex, transport } = await startDriver({
      '60023E001': formatReply('660F1027E00'),
    });
    await sendHex(BMW_CLUSTER, '3E00');
    await sendObdHex('0100');
    expect(transport.commandLog.filter((command) => /^ATC[FM]\d/.test(command))).toEqual([
      'ATCF600',
      'ATCM600',
    ]);
  });
});

describe('adaptive timing', () => {
  it('is off for an OBD-II fault list', async () => {
    const { sendObdHex, transport } = await startDriver();
    await sendObdHex('03');
    expect(transport.commandLog.slice(-2)).toEqual(['ATAT0', '03']);
  });

  it('is off for a fault list on an adapter without the response count', async () => {
    const { sendHex, transport } = await startDriver({
      '1902AE1': formatReply('?'),
      '1902AE': formatReply('77E035902FF'),
    });
    await sendHex(VAG_CLUSTER, '1902AE');
    expect(transport.commandLog.slice(-3)).toEqual(['ATAT0', '1902AE1', '1902AE']);
  });

  it('is switched off when NO DATA comes before the timeout', async () => {
    const { sendHex, transport } = await startDriver({
      '221234': [formatReply('NO DATA'), formatReply('77E0462123402')],
    });
    await sendHex(VAG_CLUSTER, '221234');
    expect(transport.commandLog.slice(-3)).toEqual(['221234', 'ATAT0', '221234']);
  });
});

test('a read is repeated after an isolated CAN ERROR', async () => {
  const { sendHex } = await startDriver({ '010C': [formatReply('CAN ERROR'), ENGINE_SPEED_REPLY] });
  expect(await sendHex(ENGINE, '010C')).toBe('410C0BB8');
});

describe('the response count', () => {
  it.each(['?', 'NO DATA'])('stays disabled when it causes "%s"', async (line) => {
    const { sendHex, transport } = await startDriver({
      '010C1': formatReply(line),
      '010C': ENGINE_SPEED_REPLY,
    });
    await sendHex(ENGINE, '010C', ONE_FRAME);
    await sendHex(ENGINE, '010C', ONE_FRAME);
    expect(transport.listDataCommands()).toEqual(['010C1', '010C', '010C']);
  });

  it('stays disabled when the adapter rejects it for some requests only', async () => {
    const { sendHex, transport } = await startDriver({
      '010C1': [ENGINE_SPEED_REPLY, formatReply('?')],
      '010C': ENGINE_SPEED_REPLY,
    });
    for (let readCount = 0; readCount < 3; readCount += 1) await sendHex(ENGINE, '010C', ONE_FRAME);
    expect(transport.listDataCommands()).toEqual(['010C1', '010C1', '010C', '010C']);
  });

  it('is raised when a pending frame exhausts it', async () => {
    const { sendHex } = await startDriver({
      '010C1': formatReply('7E8037F0178'),
      '010C2': formatReply('7E8037F0178', '7E804410C0BB8'),
    });
    expect(await sendHex(ENGINE, '010C', ONE_FRAME)).toBe('410C0BB8');
  });

  it('is left out when the frame of another module exhausts it', async () => {
    const { sendHex } = await startDriver({
      '010C1': [ENGINE_SPEED_REPLY, formatReply('7E903410D00')],
      '010C': ENGINE_SPEED_REPLY,
    });
    await sendHex(ENGINE, '010C', ONE_FRAME);
    expect(await sendHex(ENGINE, '010C', ONE_FRAME)).toBe('410C0BB8');
  });

  it('is left out when a long functional response exhausts it', async () => {
    const engineLines = ['7E81008430304010402', '7E8210403'];
    const { sendHex, driver, clock } = await startDriver({
      '010C1': ENGINE_SPEED_REPLY,
      '032': formatReply(...engineLines),
      '03': formatReply(...engineLines, '7E90443010700'),
    });
    await sendHex(ENGINE, '010C', ONE_FRAME);
    const responses = await clock.runUntilSettled(
      driver.sendObdRequest(parseHex('03'), { expectedSourceIds: [0x7e8, 0x7e9] }),
    );
    expect(responses.map(({ sourceId }) => sourceId)).toEqual([0x7e8, 0x7e9]);
  });

  it('follows the real length after expectedResponseLength was too small', async () => {
    const { sendHex, transport } = await startDriver({
      '2212341': formatReply('7E81008621234010203'),
      '2212342': formatReply('7E81008621234010203', '7E8210405'),
    });
    await sendHex(ENGINE, '221234', ONE_FRAME);
    await sendHex(ENGINE, '221234', ONE_FRAME);
    expect(transport.listDataCommands()).toEqual(['2212341', '2212342', '2212342']);
  });
});
