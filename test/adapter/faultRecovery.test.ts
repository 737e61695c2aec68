import { decodeAscii } from '@/lib/protocol/bytes';
import { formatHex, parseHex } from '@/lib/protocol/hex';

import type { LinkFault } from '../simulator/linkFaults';
import { connectSimulatedCar, type SimulationOptions } from '../support/connectSimulatedCar';
import { ENGINE, formatReply, startDriver, VAG_CLUSTER } from './driverFixtures';

const WRITE_REQUEST = '2E123401';
const WRITE_REPLY = formatReply('7E8036E1234');

async function connectToCluster(options?: SimulationOptions) {
  const { connection, clock, car, transport } = await connectSimulatedCar(options);
  const sendHex = (hex: string) =>
    clock.runUntilSettled(connection.driver.sendRequest(VAG_CLUSTER, parseHex(hex)));
  return { sendHex, transport, car, cluster: car.getEcu('cluster') };
}

describe('a command without a reply', () => {
  it('is repeated once, after 3 s, when it only reads', async () => {
    const { sendHex, transport, clock } = await startDriver({ '221234': '' });
    await expect(sendHex(ENGINE, '221234')).rejects.toMatchObject({ code: 'adapterTimeout' });
    expect(transport.listDataCommands()).toEqual(['221234', '221234']);
    expect(Math.floor(clock.getMonotonicTimeMs() / 1000)).toBe(6);
  });

  it.each([WRITE_REQUEST, '04', '14FFFFFF', '1002', '2703', '31010203', '3BA700', 'BA01'])(
    'is not repeated when it is %s',
    async (request) => {
      const { sendHex, transport } = await startDriver({ [request]: '' });
      await expect(sendHex(ENGINE, request)).rejects.toMatchObject({ code: 'adapterTimeout' });
      expect(transport.listDataCommands()).toEqual([request]);
    },
  );
});

describe('an adapter reset', () => {
  it.each(['ELM327 v1.4b', 'LV RESET', 'ERR94'])(
    'announced by "%s" restores the settings before a write',
    async (line) => {
      const { sendHex, transport } = await startDriver({ [WRITE_REQUEST]: WRITE_REPLY });
      await sendHex(ENGINE, WRITE_REQUEST);
      transport.commandLog = [];
      transport.emitText(formatReply(line));
      await sendHex(ENGINE, WRITE_REQUEST);
      expect(transport.commandLog.join(' ')).toBe(
        `ATZ ATE0 ATS0 ATH1 ATTP6 ATSH7E0 ATAT0 ATSTFF ATCSM0 ${WRITE_REQUEST}`,
      );
    },
  );

  it('without a banner is recognised by the echo before a write', async () => {
    const { sendHex, transport } = await startDriver({
      ATH1: [formatReply('OK'), formatReply('ATH1', 'OK'), formatReply('OK')],
      [WRITE_REQUEST]: WRITE_REPLY,
    });
    await sendHex(ENGINE, WRITE_REQUEST);
    expect(transport.commandLog.slice(0, 2)).toEqual(['ATH1', 'ATZ']);
  });
});

describe.each<LinkFault>([
  { kind: 'reset' },
  { kind: 'reset', timing: 'after' },
  { kind: 'lowVoltageReset' },
  { kind: 'noReply' },
  { kind: 'noReply', timing: 'after' },
  { kind: 'lateReply' },
  { kind: 'bufferFull' },
])('link fault %j at any command', (fault) => {
  const COMMAND_INDEXES = Array.from({ length: 18 }, (_, index) => index);

  it('does not change the result of a read', async () => {
    for (const commandIndex of COMMAND_INDEXES.slice(0, 8)) {
      const { sendHex, transport, car } = await connectToCluster();
      transport.injectFault({ ...fault, commandIndex });
      expect(decodeAscii((await sendHex('22F190')).subarray(3))).toBe(car.definition.vin);
      await expect(sendHex('22FFFF')).rejects.toMatchObject({ responseCode: 0x31 });
    }
  });

  it('lets the car receive nothing but the whole write, at most once', async () => {
    const request = '2EF198000102030405060708090A0B';
    for (const commandIndex of COMMAND_INDEXES) {
      const { sendHex, transport, car } = await connectToCluster();
      for (const ecu of car.ecus) ecu.requestLog.length = 0;
      transport.injectFault({ ...fault, commandIndex });
      await sendHex(request).catch(() => undefined);
      expect([[], [request]]).toContainEqual(car.ecus.flatMap((ecu) => ecu.requestLog));
    }
  });
});

describe.each(['genuine', 'telltaleLink'] as const)(
  'response pending on adapter %s',
  (adapterModel) => {
    it.each([100, 600, 2500, 4500])(
      'is awaited for a read that takes %i ms',
      async (durationMs) => {
        const { sendHex, cluster, car } = await connectToCluster({ adapterModel });
        Object.assign(cluster, { pendingServices: [0x22], pendingDurationMs: durationMs });
        expect(decodeAscii((await sendHex('22F190')).subarray(3))).toBe(car.definition.vin);
      },
    );

    it.each([100, 2500, 9000])('is awaited for a clear that takes %i ms', async (durationMs) => {
      const { sendHex, cluster } = await connectToCluster({ adapterModel });
      Object.assign(cluster, { pendingServices: [0x14], pendingDurationMs: durationMs });
      expect(formatHex(await sendHex('14FFFFFF'))).toBe('54');
      expect(cluster.requestLog).toEqual(['14FFFFFF']);
    });
  },
);

it('rejects an empty payload, which would repeat the previous command', async () => {
  const { sendHex, transport } = await startDriver();
  await expect(sendHex(ENGINE, '')).rejects.toThrow(RangeError);
  expect(transport.commandLog).toEqual([]);
});

it('gives each of several concurrent requests its own response', async () => {
  const { connection, clock } = await connectSimulatedCar();
  const requests = [ENGINE, VAG_CLUSTER].map((address) =>
    connection.driver.sendRequest(address, parseHex('22F187')),
  );
  const responses = await clock.runUntilSettled(Promise.all(requests));
  expect(responses.map((response) => decodeAscii(response.subarray(3)))).toEqual([
    '04L906026BK',
    '5G1920756A',
  ]);
});
