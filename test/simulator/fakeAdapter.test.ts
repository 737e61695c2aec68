import { FakeAdapter } from '../fakeAdapter';
import { VirtualClock } from '../support/virtualClock';
import { openTerminal } from './openTerminal';

const createAdapter = () => new FakeAdapter({ clock: new VirtualClock(), link: 'instant' });

/** Sends a buzzer write to the Prius after `injectFault`, and reports what each side saw. */
async function sendBuzzerWrite(injectFault: (adapter: FakeAdapter) => void) {
  const { adapter, clock, selectModule } = await openTerminal({ car: 'prius' });
  await selectModule('7C0', '7C8');
  const events: string[] = [];
  adapter.addReplyListener(() => events.push('reply'));
  adapter.addDisconnectListener(() => events.push('disconnect'));
  injectFault(adapter);
  await adapter.send('3BAC40');
  await clock.advanceTime(1000);
  return { events, record: adapter.car.getEcu('cluster').localIdentifiers.getHex(0xac) };
}

test('scan reports the nearby adapters and resolves when the signal aborts', async () => {
  const controller = new AbortController();
  const names: string[] = [];
  await createAdapter().scan(({ name }) => {
    names.push(name);
    if (names.length === 2) controller.abort();
  }, controller.signal);
  expect(names).toEqual(['Telltale Link', 'OBDLink CX']);
});

test('scan fails while Bluetooth is off', async () => {
  const adapter = createAdapter();
  adapter.bluetoothObstacle = 'bluetoothOff';
  await expect(adapter.scan(jest.fn(), new AbortController().signal)).rejects.toMatchObject({
    code: 'bluetoothOff',
  });
});

test('disconnect cancels a pending connect', async () => {
  const adapter = createAdapter();
  await expect(
    Promise.all([adapter.connect('genuine'), adapter.disconnect()]),
  ).rejects.toMatchObject({ code: 'connectionFailed' });
});

test.each([
  ['before', '00'],
  ['after', '40'],
] as const)('a link drop %s a write leaves the record at %s', async (timing, record) => {
  const result = await sendBuzzerWrite((adapter) =>
    adapter.injectFault({ kind: 'dropLink', timing }),
  );
  expect(result).toEqual({ events: ['disconnect'], record });
});

test('dropLinkDuringNextWrite stores the record and loses the response', async () => {
  const result = await sendBuzzerWrite((adapter) => adapter.dropLinkDuringNextWrite());
  expect(result).toEqual({ events: ['disconnect'], record: '40' });
});

test('commandIndex selects the command that a fault affects', async () => {
  const { adapter, sendCommands } = await openTerminal();
  adapter.injectFault({ kind: 'lowVoltageReset', commandIndex: 1 });
  expect(await sendCommands('ATRV')).toEqual(['12.6V']);
  expect(await sendCommands('ATRV')).toEqual(['LV RESET']);
});

test('a late reply arrives after delayMs', async () => {
  const { adapter, measureDurationMs } = await openTerminal();
  adapter.injectFault({ kind: 'lateReply', delayMs: 4000 });
  expect(await measureDurationMs('ATRV')).toBe(4060);
});

test('resetAdapter sends an unsolicited banner', async () => {
  const { adapter, readReply } = await openTerminal();
  adapter.resetAdapter();
  expect(await readReply()).toEqual(['ELM327 v2.3']);
});
