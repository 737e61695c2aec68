import { readPids } from '@/lib/operations/connection/readPids';

import { connectSimulatedCar } from '../../support/connectSimulatedCar';

it('readPids leaves out unsupported and refused PIDs', async () => {
  const { connection, clock, car } = await connectSimulatedCar({ carState: { speedKmh: 50 } });
  car.getEcu('engine').forceResponse('0105', 0x22);
  expect([...(await clock.runUntilSettled(readPids(connection, [0x05, 0x0d, 0xc3])))]).toEqual([
    [0x0d, Uint8Array.of(50)],
  ]);
});
