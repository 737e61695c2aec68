import { ENGINE, formatReply, startDriver, VAG_CLUSTER, VAG_GATEWAY } from './driverFixtures';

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

  it('fall back to ATCRA when the wide filter is rejected', async () => {
    const { sendHex, transport } = await startDriver({
      ATCF700: formatReply('?'),
      '221234': formatReply('77E0462123402'),
    });
    await sendHex(VAG_CLUSTER, '221234');
    expect(transport.commandLog).toContain('ATCRA77E');
  });
});

describe('the response count', () => {
  it.each(['?', 'NO DATA'])('is dropped for good when it causes "%s"', async (line) => {
    const { sendHex, transport } = await startDriver({
      '010C1': formatReply(line),
      '010C': ENGINE_SPEED_REPLY,
    });
    await sendHex(ENGINE, '010C', ONE_FRAME);
    await sendHex(ENGINE, '010C', ONE_FRAME);
    expect(transport.listDataCommands()).toEqual(['010C1', '010C', '010C']);
  });

  it('is dropped for good when the adapter rejects it for some requests only', async () => {
    const { sendHex, transport } = await startDriver({
      '010C1': [ENGINE_SPEED_REPLY, formatReply('?')],
      '010C': ENGINE_SPEED_REPLY,
    });
    for (let readCount = 0; readCount < 3; readCount += 1) await sendHex(ENGINE, '010C', ONE_FRAME);
    expect(transport.listDataCommands()).toEqual(['010C1', '010C1', '010C', '010C']);
  });

  it('is raised when a pending frame uses it up', async () => {
    const { sendHex } = await startDriver({
      '010C1': formatReply('7E8037F0178'),
      '010C2': formatReply('7E8037F0178', '7E804410C0BB8'),
    });
    expect(await sendHex(ENGINE, '010C', ONE_FRAME)).toBe('410C0BB8');
  });

  it('is left out when the frame of another module uses it up', async () => {
    const { sendHex } = await startDriver({
      '010C1': [ENGINE_SPEED_REPLY, formatReply('7E903410D00')],
      '010C': ENGINE_SPEED_REPLY,
    });
    await sendHex(ENGINE, '010C', ONE_FRAME);
    expect(await sendHex(ENGINE, '010C', ONE_FRAME)).toBe('410C0BB8');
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
