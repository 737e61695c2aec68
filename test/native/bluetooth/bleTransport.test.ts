import { createPendingPromise, createTestTransport } from './createTestTransport';
import { createBleError } from './fakeBleClient';

const ADAPTER_ID = 'ble:AA:01';

async function connectTestTransport() {
  const context = createTestTransport();
  await context.transport.connect(ADAPTER_ID);
  return context;
}

async function startTestScan() {
  const context = createTestTransport();
  const scan = context.startScan();
  await context.clock.advanceTime(0);
  return { ...context, scan };
}

describe('scan', () => {
  it('does not create the native client before the first use', () => {
    expect(createTestTransport().getBleClient).not.toHaveBeenCalled();
  });

  it('reports the advertised name in preference to the cached name', async () => {
    const { bleClient, scan } = await startTestScan();
    bleClient.emitAdvertisement({ name: 'HMSoft', localName: 'OBDBLE' });
    expect(scan.adapters).toEqual([
      { id: ADAPTER_ID, name: 'OBDBLE', transport: 'ble', rssi: -60 },
    ]);
  });

  it('omits devices without a name', async () => {
    const { bleClient, scan } = await startTestScan();
    bleClient.emitAdvertisement({});
    expect(scan.adapters).toEqual([]);
  });

  it('starts only after the state has left Unknown', async () => {
    const { bleClient, clock, startScan } = createTestTransport();
    bleClient.state = 'Unknown';
    startScan();
    await clock.advanceTime(1_000);
    expect(bleClient.scanListener).toBeNull();
    bleClient.setState('PoweredOn');
    await clock.advanceTime(0);
    expect(bleClient.scanListener).not.toBeNull();
  });

  it('stops the native scan when the signal aborts', async () => {
    const { bleClient, scan } = await startTestScan();
    scan.controller.abort();
    await scan.result;
    expect(bleClient.scanListener).toBeNull();
  });

  it('keeps a scan running that starts immediately after an aborted one', async () => {
    const { bleClient, clock, scan, startScan } = await startTestScan();
    scan.controller.abort();
    const nextScan = startScan();
    await clock.advanceTime(0);
    bleClient.emitAdvertisement({ name: 'VEEPEAK' });
    expect(nextScan.adapters).toHaveLength(1);
  });

  it.each([
    ['PoweredOff', 'bluetoothOff'],
    ['Unauthorized', 'permissionDenied'],
    ['Unsupported', 'bluetoothUnsupported'],
  ] as const)('rejects in state %s with %s', async (state, code) => {
    const { bleClient, startScan } = createTestTransport();
    bleClient.state = state;
    await expect(startScan().result).rejects.toMatchObject({ code });
  });

  it.each([
    [101, 'permissionDenied'],
    [102, 'bluetoothOff'],
    [601, 'locationOff'],
    [600, 'connectionFailed'],
  ])('maps scan error %d to %s', async (bleErrorCode, code) => {
    const { bleClient, scan } = await startTestScan();
    bleClient.scanListener?.(createBleError(bleErrorCode), null);
    await expect(scan.result).rejects.toMatchObject({ code });
  });
});

describe('connect', () => {
  it('connects to a stored id without a scan', async () => {
    const { bleClient } = await connectTestTransport();
    expect(bleClient.connectToDevice).toHaveBeenCalledWith('AA:01');
  });

  it('rejects an id without a known prefix', async () => {
    const { transport } = createTestTransport();
    await expect(transport.connect('usb:1')).rejects.toMatchObject({ code: 'connectionFailed' });
  });

  it('requests high connection priority', async () => {
    const { bleClient } = await connectTestTransport();
    expect(bleClient.requestConnectionPriorityForDevice).toHaveBeenCalledWith('AA:01', 1);
  });

  it('succeeds when the device refuses the priority', async () => {
    const { bleClient, transport } = createTestTransport();
    bleClient.requestConnectionPriorityForDevice.mockRejectedValue(createBleError(0));
    await expect(transport.connect(ADAPTER_ID)).resolves.toBeUndefined();
  });

  it('times out and cancels the native attempt when the device is out of range', async () => {
    const { bleClient, clock, transport } = createTestTransport();
    bleClient.connectToDevice.mockImplementation(createPendingPromise);
    const result = clock.runUntilSettled(transport.connect(ADAPTER_ID));
    await expect(result).rejects.toMatchObject({ code: 'connectionFailed' });
    expect(bleClient.cancelDeviceConnection).toHaveBeenCalledTimes(1);
  });

  it.each(['connectToDevice', 'discoverAllServicesAndCharacteristicsForDevice'] as const)(
    'is cancelled by disconnect during %s',
    async (methodName) => {
      const { bleClient, clock, transport } = createTestTransport();
      bleClient[methodName].mockImplementation(createPendingPromise);
      const result = transport.connect(ADAPTER_ID);
      await clock.advanceTime(100);
      await transport.disconnect();
      await expect(result).rejects.toThrow('was cancelled');
      expect(bleClient.cancelDeviceConnection).toHaveBeenCalledTimes(1);
    },
  );

  it('starts no native attempt when cancelled during the state query', async () => {
    const { bleClient, transport } = createTestTransport();
    await Promise.allSettled([transport.connect(ADAPTER_ID), transport.disconnect()]);
    expect(bleClient.connectToDevice).not.toHaveBeenCalled();
  });

  it('rejects a device without serial characteristics with handshakeFailed', async () => {
    const { bleClient, transport } = createTestTransport();
    bleClient.characteristicSpecs = [['180f', '2a19', 'notify']];
    await expect(transport.connect(ADAPTER_ID)).rejects.toMatchObject({ code: 'handshakeFailed' });
  });

  it('discards the partial reply of the previous connection', async () => {
    const { bleClient, transport, replies } = await connectTestTransport();
    bleClient.emitNotification('7E8 03 41');
    await transport.connect(ADAPTER_ID);
    bleClient.emitNotification('OK\r>');
    expect(replies).toEqual(['OK\r']);
  });
});

describe('send', () => {
  it('splits a command and its terminator into 20-byte chunks', async () => {
    const { bleClient, transport } = await connectTestTransport();
    await transport.send('STPX D:2E0600010203040506,R:1');
    expect(bleClient.writes.map(({ text }) => text)).toEqual([
      'STPX D:2E06000102030',
      '40506,R:1\r',
    ]);
  });

  it('does not interleave an interrupt with the chunks of a command', async () => {
    const { bleClient, transport } = await connectTestTransport();
    await Promise.all([transport.send('A'.repeat(21)), transport.sendInterrupt()]);
    expect(bleClient.writes.map(({ text }) => text)).toEqual(['A'.repeat(20), 'A\r', '    ']);
  });

  it.each([
    ['write', true],
    ['writeWithoutResponse', false],
  ] as const)('selects the write type from the property %s', async (property, hasResponse) => {
    const { bleClient, transport } = createTestTransport();
    bleClient.characteristicSpecs = [['ffe0', 'ffe1', 'notify', property]];
    await transport.connect(ADAPTER_ID);
    await transport.send('ATI');
    expect(bleClient.writes).toEqual([{ uuid: 'ffe1', text: 'ATI\r', hasResponse }]);
  });

  it('allows the first write 30 s for the pairing dialog', async () => {
    const { bleClient, clock, transport } = await connectTestTransport();
    bleClient.completeWrite.mockImplementation(createPendingPromise);
    await expect(clock.runUntilSettled(transport.send('ATZ'))).rejects.toThrow('after 30000 ms');
  });

  it('times out a later write after 2 s', async () => {
    const { bleClient, clock, transport } = await connectTestTransport();
    await transport.send('ATZ');
    bleClient.completeWrite.mockImplementation(createPendingPromise);
    await expect(clock.runUntilSettled(transport.send('ATI'))).rejects.toThrow('after 2000 ms');
  });

  it('writes nothing after a partially written command', async () => {
    const { bleClient, transport } = await connectTestTransport();
    bleClient.completeWrite.mockResolvedValueOnce().mockRejectedValueOnce(createBleError(401));
    const results = await Promise.allSettled([
      transport.send('A'.repeat(50)),
      transport.send('04'),
    ]);
    const expectedResult = { reason: { code: 'connectionLost' } };
    expect(results).toMatchObject([expectedResult, expectedResult]);
    expect(bleClient.writes).toHaveLength(2);
  });

  it('rejects with connectionLost when no adapter is connected', async () => {
    const { transport } = createTestTransport();
    await expect(transport.send('ATI')).rejects.toMatchObject({ code: 'connectionLost' });
  });
});

describe('replies', () => {
  it('reassembles notifications up to each prompt', async () => {
    const { bleClient, replies } = await connectTestTransport();
    ['ELM3', '27 v1.4\r\r>O', 'K\r', '>'].forEach((chunk) => bleClient.emitNotification(chunk));
    expect(replies).toEqual(['ELM327 v1.4\r\r', 'OK\r']);
  });

  it('decodes bytes as Latin-1', async () => {
    const { bleClient, replies } = await connectTestTransport();
    bleClient.emitNotification('\u0000\u00fcOK>');
    expect(replies).toEqual(['\u0000\u00fcOK']);
  });
});

describe('disconnect listener', () => {
  it('is called once when the device disconnects', async () => {
    const { bleClient, clock, onDisconnect } = await connectTestTransport();
    bleClient.dropConnection();
    await clock.advanceTime(0);
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('is called when the notification subscription fails', async () => {
    const { bleClient, onDisconnect } = await connectTestTransport();
    bleClient.emitMonitorError(createBleError(403));
    expect(onDisconnect).toHaveBeenCalledTimes(1);
  });

  it('is not called after disconnect', async () => {
    const { clock, transport, onDisconnect } = await connectTestTransport();
    await transport.disconnect();
    await clock.advanceTime(0);
    expect(onDisconnect).not.toHaveBeenCalled();
  });
});
