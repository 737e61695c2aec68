import { decodeFlowControl } from '@/lib/adapter/isoTp/flowControl';
import { parseHex } from '@/lib/protocol/hex';

import { BMW_CLUSTER, formatReply, startDriver, TOYOTA_TPMS, VAG_CLUSTER } from './driverFixtures';

const WRITE_REQUEST = '2E0600 010203 0405060708090A 0B0C0D0E0F1011 12';
const FIRST_FRAME = '10152E0600010203';
const THIRD_FRAME = '220B0C0D0E0F1011';
const LAST_FRAME = '2312000000000000';
const ALL_FRAMES = [FIRST_FRAME, '210405060708090A', THIRD_FRAME, LAST_FRAME];

async function writeRecord(flowControlLine: string, otherReplies = {}) {
  const { sendHex, transport, clock } = await startDriver({
    [FIRST_FRAME]: formatReply(flowControlLine),
    [LAST_FRAME]: formatReply('77E036E0600'),
    ...otherReplies,
  });
  const outcome = await sendHex(VAG_CLUSTER, WRITE_REQUEST).catch((error: unknown) => error);
  return { outcome, frames: transport.listDataCommands(), transport, clock };
}

describe('a multi-frame request', () => {
  it('is sent as padded ISO-TP frames', async () => {
    expect(await writeRecord('77E300000')).toMatchObject({ outcome: '6E0600', frames: ALL_FRAMES });
  });

  it('gets the maximum timeout for its last frame only', async () => {
    const { transport } = await writeRecord('77E300000');
    expect(transport.commandLog.slice(-6)).toEqual([
      'ATST32',
      ...ALL_FRAMES.slice(0, 3),
      'ATSTFF',
      LAST_FRAME,
    ]);
  });

  it('continues with the next block after flow control', async () => {
    const { frames } = await writeRecord('77E300200', { [THIRD_FRAME]: formatReply('77E300200') });
    expect(frames).toEqual(ALL_FRAMES);
  });

  it('stops at the end of a block that no flow control follows', async () => {
    expect(await writeRecord('77E300200')).toMatchObject({
      outcome: { code: 'noResponse' },
      frames: ALL_FRAMES.slice(0, 3),
    });
  });

  it('waits for the separation time before each consecutive frame', async () => {
    const { clock } = await writeRecord('77E300064');
    expect(clock.getMonotonicTimeMs()).toBe(300);
  });

  it('monitors the bus after a wait frame until it may continue', async () => {
    const monitorReplies = [
      formatReply('77E310000', 'STOPPED'),
      formatReply('77E300000', 'STOPPED'),
    ];
    expect(await writeRecord('77E310000', { ATMA: monitorReplies })).toMatchObject({
      outcome: '6E0600',
      frames: ALL_FRAMES,
    });
  });

  it.each([
    ['an endless wait', '77E310000', 'malformedResponse'],
    ['an overflow', '77E320000', 'malformedResponse'],
    ['silence', 'NO DATA', 'noResponse'],
    ['a reset beside flow control', '77E300000\rLV RESET', 'adapterReset'],
  ])('ends at the first frame after %s', async (_, line, code) => {
    expect(await writeRecord(line)).toMatchObject({ outcome: { code }, frames: [FIRST_FRAME] });
  });
});

describe('extended addressing', () => {
  it('sends the frames of a Toyota tyre sensor registration', async () => {
    const frames = [
      '2A10223B0E000400',
      '2A21000111111100',
      '2A22000222222200',
      '2A23000333333300',
      '2A24000444444400',
    ];
    const { sendHex, transport } = await startDriver({
      ...Object.fromEntries(frames.map((frame) => [frame, formatReply('7582A300100')])),
      '2A25000FFFFFFF00': formatReply('7582A037F3B78', '7582A027B0E'),
    });
    const request = '3B0E0004 000001111111 000002222222 000003333333 000004444444 00000FFFFFFF';
    expect(await sendHex(TOYOTA_TPMS, request)).toBe('7B0E');
    expect(transport.listDataCommands()).toEqual([...frames, '2A25000FFFFFFF00']);
  });

  it('receives a multi-frame response with flow control from the host', async () => {
    const { sendHex } = await startDriver({
      '600322D10D000000': formatReply('660F1100B62D10D0002'),
      '6030080000000000': formatReply('660F121700000027000'),
    });
    expect(await sendHex(BMW_CLUSTER, '22D10D')).toBe('62D10D0002700000027000');
  });

  it('receives a multi-frame response that follows a pending frame', async () => {
    const { sendHex } = await startDriver({
      '600319020C1': formatReply('660F1037F1978'),
      '600319020C2': formatReply('660F1037F1978', '660F110075902FF0102'),
      '603008001': formatReply('660F1210308'),
    });
    expect(await sendHex(BMW_CLUSTER, '19020C')).toBe('5902FF01020308');
  });

  it('sends flow control again after each block of eight frames', async () => {
    const frames = Array.from('123456789', (digit) => `660F12${digit}${digit.repeat(12)}`);
    const { sendHex } = await startDriver({
      '600322D10D000000': formatReply('660F1103B62D10D0000'),
      '6030080000000000': [formatReply(...frames.slice(0, 8)), formatReply(...frames.slice(8))],
    });
    expect(await sendHex(BMW_CLUSTER, '22D10D')).toBe(
      `62D10D0000${frames.map((frame) => frame.slice(7)).join('')}`,
    );
  });

  it('is set up without ATCEA', async () => {
    const { sendHex, transport } = await startDriver({
      '60021A8000000000': formatReply('660F1035A8001'),
    });
    await sendHex(BMW_CLUSTER, '1A80');
    expect(transport.commandLog.join(' ')).toBe(
      'ATTP6 ATSH6F1 ATCF600 ATCM600 ATCAF0 ATCFC0 ATAL 60021A8000000000',
    );
  });
});

it.each([
  ['30007F', 127],
  ['3000F5', 1],
  ['300080', 127],
])('flow control %s has a separation time of %i ms', (hex, expected) => {
  expect(decodeFlowControl(parseHex(hex))?.separationTimeMs).toBe(expected);
});
