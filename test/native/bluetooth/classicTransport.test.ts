import { waitForDelay } from '@/lib/device/clock';
import { createTestTransport } from './createTestTransport';

const ADDRESS = '00:1D:A5:00:00:01';
const ADAPTER_ID = `classic:${ADDRESS}`;

async function connectTestTransport() {
  const context = createTestTransport();
  await context.transport.connect(ADAPTER_ID);
  return context;
}

/** Cancels a connect whose socket opens 5 s later. */
async function cancelSlowConnect() {
  const context = createTestTransport();
  const { classicClient, clock, transport } = context;
  classicClient.connectToDevice.mockImplementationOnce(() => waitForDelay(clock, 5_000));
  const result = transport.connect(ADAPTER_ID);
  await clock.advanceTime(100);
  await transport.disconnect();
  await expect(result).rejects.toThrow('was cancelled');
  return context;
}

it('lists paired devices other than BLE-only ones', async () => {
  const { classicClient, clock, startScan } = createTestTransport();
  classicClient.getBondedDevices.mockResolvedValue([
    { address: ADDRESS, name: 'OBDLink MX+', type: 'CLASSIC' },
    { address: 'AA:01', name: 'OBDLink CX', type: 'LOW_ENERGY' },
  ]);
  const { adapters } = startScan();
  await clock.advanceTime(0);
  expect(adapters).toEqual([
    { id: ADAPTER_ID, name: 'OBDLink MX+', transport: 'classic', rssi: null },
  ]);
});

it('stops the BLE scan when listing paired devices fails', async () => {
  const { bleClient, classicClient, clock, startScan } = createTestTransport();
  classicClient.getBondedDevices.mockRejectedValue(new Error('native failure'));
  await expect(startScan().result).rejects.toMatchObject({ code: 'connectionFailed' });
  await clock.advanceTime(0);
  expect(bleClient.scanListener).toBeNull();
});

it('opens the socket as an undelimited Latin-1 stream', async () => {
  const { classicClient } = await connectTestTransport();
  expect(classicClient.connectToDevice).toHaveBeenCalledWith(ADDRESS, {
    delimiter: '',
    charset: 'ISO-8859-1',
  });
});

it('writes a command with its terminator', async () => {
  const { classicClient, transport } = await connectTestTransport();
  await transport.send('010C');
  expect(classicClient.writeToDevice).toHaveBeenCalledWith(ADDRESS, '010C\r', 'latin1');
});

it('reassembles reads up to the prompt', async () => {
  const { classicClient, replies } = await connectTestTransport();
  ['12.', '6V\r\r>'].forEach(classicClient.emitData);
  expect(replies).toEqual(['12.6V\r\r']);
});

it('reports a disconnect of the adapter', async () => {
  const { classicClient, onDisconnect } = await connectTestTransport();
  classicClient.dropConnection(ADDRESS);
  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it('ignores a disconnect of another device', async () => {
  const { classicClient, onDisconnect } = await connectTestTransport();
  classicClient.dropConnection('00:00:00:00:00:02');
  expect(onDisconnect).not.toHaveBeenCalled();
});

it('reports a disconnect that only a failed write reveals', async () => {
  const { classicClient, transport, onDisconnect } = await connectTestTransport();
  classicClient.writeToDevice.mockRejectedValue(new Error('Not connected'));
  await expect(transport.send('010C')).rejects.toMatchObject({ code: 'connectionLost' });
  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

it('maps BLUETOOTH_NOT_ENABLED to bluetoothOff', async () => {
  const { classicClient, transport } = createTestTransport();
  const error = Object.assign(new Error('disabled'), { code: 'BLUETOOTH_NOT_ENABLED' });
  classicClient.connectToDevice.mockRejectedValue(error);
  await expect(transport.connect(ADAPTER_ID)).rejects.toMatchObject({ code: 'bluetoothOff' });
});

it('closes a socket that opens after its connect was cancelled', async () => {
  const { classicClient, clock } = await cancelSlowConnect();
  await clock.advanceTime(5_000);
  expect(classicClient.disconnectFromDevice).toHaveBeenCalledWith(ADDRESS);
});

it('reconnects only after the abandoned socket is closed', async () => {
  const { classicClient, clock, transport } = await cancelSlowConnect();
  await clock.runUntilSettled(transport.connect(ADAPTER_ID));
  const [closeOrder = Infinity] = classicClient.disconnectFromDevice.mock.invocationCallOrder;
  expect(classicClient.connectToDevice.mock.invocationCallOrder[1]).toBeGreaterThan(closeOrder);
});
