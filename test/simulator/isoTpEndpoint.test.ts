import { openTerminal } from './openTerminal';

// The tyre sensor registration of roosht3/tpms-relearn, docs/protocol.md.
const FIRST_FRAME = '2A 10 22 3B 0E 00 04 00';
const SECOND_FRAME = '2A 21 00 01 11 11 11 00';
const THIRD_FRAME = '2A 22 00 02 22 22 22 00';
const LATER_FRAMES = [
  '2A 23 00 03 33 33 33 00',
  '2A 24 00 04 44 44 44 00',
  '2A 25 00 0F FF FF FF 00',
];

async function startRegistration() {
  const terminal = await openTerminal({ car: 'chr', model: 'goodClone' });
  await terminal.sendCommands('ATSP6', 'ATAL', 'ATCAF0', 'ATCFC0', 'ATSH750', 'ATCRA758');
  await terminal.sendCommands('ATST64', 'ATAT0', '2A 02 10 5F 00 00 00 00', FIRST_FRAME);
  return terminal;
}

test('a multi-frame request is reassembled and executed', async () => {
  const { adapter, sendCommands } = await startRegistration();
  expect(await sendCommands(SECOND_FRAME, THIRD_FRAME, ...LATER_FRAMES)).toEqual([
    '758 2A 03 7F 3B 78 00 00 00',
    '758 2A 02 7B 0E 00 00 00 00',
  ]);
  expect(adapter.car.getEcu('tyrePressure').localIdentifiers.getHex(0x12)).toBe('04444444');
});

test('each block is answered with flow control', async () => {
  const { sendCommands } = await startRegistration();
  expect(await sendCommands(SECOND_FRAME)).toEqual(['758 2A 30 01 00 00 00 00 00']);
});

test('a frame out of sequence abandons the transfer', async () => {
  const { sendCommands } = await startRegistration();
  expect(await sendCommands(THIRD_FRAME)).toEqual(['NO DATA']);
});

test('a gap of more than 1 s abandons the transfer', async () => {
  const { clock, sendCommands } = await startRegistration();
  await clock.advanceTime(1000);
  expect(await sendCommands(SECOND_FRAME)).toEqual(['NO DATA']);
});
