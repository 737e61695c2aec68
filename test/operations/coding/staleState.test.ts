import { resolveOpenWrites } from '@/lib/operations/coding/openWrites';
import type { WriteStage } from '@/lib/operations/coding/writeRequest';

import { prepareCoding, type CodingFixture } from '../../support/codingFixture';
import { BELT_CHIME } from './codingConstants';

const SUSPENSION_MS = 60_000;

/** Calls `onJournalCommit` between the commit of the journal row and the write request. */
function writeBeltChime({ runWrite }: CodingFixture, onJournalCommit: () => void) {
  const onProgress = (stage: WriteStage) => {
    if (stage === 'writing') onJournalCommit();
  };
  return runWrite(BELT_CHIME, 'off', { onProgress });
}

test.each<[string, (coding: CodingFixture) => void]>([
  ['the app is suspended', ({ clock }) => clock.skipTime(SUSPENSION_MS)],
  [
    'the monotonic clock is paused',
    ({ clock }) => clock.setTime(clock.getTimeMs() + SUSPENSION_MS),
  ],
])('no write is sent to a car that drives off while %s', async (_description, suspendApp) => {
  const coding = await prepareCoding({ car: 'prius' });

  const result = await writeBeltChime(coding, () => {
    suspendApp(coding);
    coding.car.setState({ speedKmh: 50 });
  });

  expect(result).toEqual({ outcome: 'failed', failure: 'vehicleMoving' });
  expect(coding.listSentWrites()).toEqual([]);
});

test('a running write raises no restore prompt', async () => {
  const coding = await prepareCoding({ car: 'prius' });
  let pendingWriteIds = Promise.resolve<string[] | null>(null);

  await writeBeltChime(coding, () => {
    pendingWriteIds = resolveOpenWrites(coding.context, coding.request);
  });

  expect(await coding.clock.runUntilSettled(pendingWriteIds)).toEqual([]);
});

test('a hybrid that was saved as petrol still needs the READY confirmation', async () => {
  const coding = await prepareCoding({
    car: 'prius',
    vehicle: { fuel: 'petrol' },
    prepareCar: (car) => car.getEcu('engine').pids.set(0x5b, '99'),
  });

  await expect(coding.runWrite(BELT_CHIME, 'off', { confirmations: [] })).rejects.toMatchObject({
    code: 'readyUnconfirmed',
  });
});
