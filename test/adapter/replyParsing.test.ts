import type { ObdProtocol } from '@/lib/protocol/obdProtocol';

import { ENGINE, formatReply, startDriver, TOYOTA_TPMS } from './driverFixtures';

async function readFromEngine(...lines: string[]) {
  const { sendHex } = await startDriver({ '221234': formatReply(...lines) });
  return sendHex(ENGINE, '221234');
}

async function readThroughObd(protocol: ObdProtocol, request: string, ...lines: string[]) {
  const { sendObdHex } = await startDriver({ [request]: formatReply(...lines) }, protocol);
  return sendObdHex(request);
}

describe('a single-frame response', () => {
  const RESPONSE = '7E8046212345A';

  it.each([
    ['spaces', ['7E8 04 62 12 34 5A ']],
    ['padding', ['7E8046212345AAAAAAA']],
    ['NUL bytes and line feeds', ['\u00007E80462\u000012345A\n']],
    ['empty lines', ['', RESPONSE, '']],
    ['an echo', ['221234', RESPONSE]],
    ['an echo with a response count', ['2212341', RESPONSE]],
    ['search text', ['SEARCHING...', `..${RESPONSE}`]],
    ['error text', [RESPONSE, 'ERR91']],
    ['a reset banner', [RESPONSE, 'ELM327 v2.1']],
    ['a response for another identifier', [RESPONSE, '7E80462123577']],
    ['a refusal of another service', ['7E8037F1012', RESPONSE]],
    ['a stale refusal of the same service', [RESPONSE, '7E8037F2231']],
    ['a response of another module', [RESPONSE, '7E90462123477']],
    ['a duplicate', [RESPONSE, RESPONSE]],
    ['a pending frame', ['7E8037F2278', RESPONSE]],
    ['a consecutive frame without a first frame', ['7E82301020304050607', RESPONSE]],
    ['another, incomplete message', ['7E81014629999010203', RESPONSE]],
    ['a truncated frame', [RESPONSE, '7E8044']],
    ['the request of a second tester', ['7E003221234', RESPONSE]],
    ['a flow control frame', ['7E8300000', RESPONSE]],
  ])('is extracted despite %s', async (_, lines) => {
    expect(await readFromEngine(...lines)).toBe('6212345A');
  });

  it('is ignored when it has the extended address of another module', async () => {
    const { sendHex } = await startDriver({ '2A02213000000000': formatReply('7584003613001') });
    await expect(sendHex(TOYOTA_TPMS, '2130')).rejects.toMatchObject({ code: 'noResponse' });
  });

  it('is accepted when its extended address is that of the tester', async () => {
    const { sendHex } = await startDriver({ '2A02213000000000': formatReply('758F103613001') });
    expect(await sendHex(TOYOTA_TPMS, '2130')).toBe('613001');
  });
});

describe('a multi-frame response', () => {
  it('is cut to its declared length', async () => {
    expect(await readFromEngine('7E81008621234010203', '7E8210405AAAAAAAAAA')).toBe(
      '6212340102030405',
    );
  });

  it('can start with a first frame of seven bytes', async () => {
    expect(await readFromEngine('7E810086212340102', '7E821030405')).toBe('6212340102030405');
  });

  it('continues after the sequence number wraps around', async () => {
    const frames = Array.from('123456789ABCDEF01', (digit) => `7E82${digit}${digit.repeat(14)}`);
    const data = frames.map((frame) => frame.slice(5)).join('');
    expect(await readFromEngine('7E8107D621234000000', ...frames)).toBe(`621234000000${data}`);
  });

  it('is separated from the interleaved frames of another module', async () => {
    const lines = ['7E91008430307000701', '7E81008430301000101', '7E9210702', '7E8210102'];
    expect(await readThroughObd('can11Bit500k', '03', ...lines)).toEqual([
      '7E9:4303070007010702',
      '7E8:4303010001010102',
    ]);
  });
});

describe('a reply without a complete response', () => {
  it.each([
    ['noResponse', ['NO DATA']],
    ['noResponse', ['7E8037F2278']],
    ['negativeResponse', ['7E8037F2231']],
    ['ignitionOff', ['SEARCHING...', 'UNABLE TO CONNECT']],
    ['busError', ['CAN ERROR']],
    ['busError', ['BUS INIT: ...ERROR']],
    ['busError', ['ERR93']],
    ['adapterUnsupported', ['?']],
    ['adapterTimeout', ['STOPPED']],
    ['adapterTimeout', ['']],
    ['adapterReset', ['LV RESET']],
    ['malformedResponse', ['7E8046212345']],
    ['malformedResponse', ['7E8056212345A']],
    ['malformedResponse', ['7E8046212345A <DATA ERROR']],
    ['malformedResponse', ['7E8037F3B23']],
    ['malformedResponse', ['7E81010621234010203']],
    ['malformedResponse', ['7E8100862123401', '7E8210405AAAAAAAAAA']],
    ['malformedResponse', ['7E8100A621234010203', '7E82204050607080910']],
    ['malformedResponse', ['7E8100E621234010203', '7E8210405', '7E82211AAAAAAAAAAAA']],
    ['malformedResponse', ['7E81010621234010203', '7E82104BUFFER FULL']],
  ])('gives %s for %j', async (code, lines) => {
    await expect(readFromEngine(...lines)).rejects.toMatchObject({ code });
  });
});

describe('other buses', () => {
  it.each<[ObdProtocol, string, string]>([
    ['can29Bit500k', '18 DA F1 11 06 41 00 BF DF A8 93', '18DAF111:4100BFDFA893'],
    ['iso9141', '48 6B 1A 41 00 88 18 00 10 BE', '1A:410088180010'],
    ['kwp2000FastInit', '86 F1 12 41 00 BF 9F A8 91 61', '12:4100BF9FA891'],
    ['kwp2000FastInit', '86 F1 12 41 00 BF 9F A8 91', '12:4100BF9FA891'],
    ['kwp2000SlowInit', '80 F1 12 06 41 00 BF 9F A8 91 61', '12:4100BF9FA891'],
    ['j1850Vpw', '48 6B 10 41 00 BE 3E B8 11 FA', '10:4100BE3EB811'],
    ['j1850Pwm', '41 6B 10 41 00 B8 7B 30 10 9E', '10:4100B87B3010'],
  ])('%s parses "%s"', async (protocol, line, expected) => {
    expect(await readThroughObd(protocol, '0100', 'BUS INIT: ...OK', line)).toEqual([expected]);
  });

  it.each<[string, ObdProtocol, string, string[]]>([
    ['a wrong sum', 'iso9141', '0100', ['48 6B 1A 41 00 88 18 00 10 BF']],
    ['a wrong CRC', 'j1850Vpw', '0100', ['48 6B 10 41 00 BE 3E B8 11 FB']],
    ['zero bytes', 'iso9141', '0100', ['00 00 00 00 00 00']],
    ['a missing digit', 'kwp2000FastInit', '010C', ['84 F1 10 41 0C 000 D2']],
    [
      'a code list with one corrupt line',
      'iso9141',
      '03',
      ['486B10430101010201030F', '486B1043B634F800'],
    ],
  ])('rejects %s', async (_, protocol, request, lines) => {
    await expect(readThroughObd(protocol, request, ...lines)).rejects.toMatchObject({
      code: 'malformedResponse',
    });
  });

  it('returns every message of a K-line code list', async () => {
    expect(
      await readThroughObd('iso9141', '03', '486B10430101010201030F', '486B10430104000000000B'),
    ).toEqual(['10:43010101020103', '10:43010400000000']);
  });

  it('sends no CAN request on a K-line car', async () => {
    const { sendHex, transport } = await startDriver({}, 'iso9141');
    await expect(sendHex(ENGINE, '22F190')).rejects.toMatchObject({ code: 'noResponse' });
    expect(transport.commandLog).toEqual([]);
  });
});
