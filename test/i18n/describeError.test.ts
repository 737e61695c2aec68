import { describeError } from '@/lib/i18n/describeError';
import { createMessageFormatter } from '@/lib/i18n/messageFormatter';
import { ConnectionBusyError } from '@/lib/operations/connection/connectionBusyError';
import { ProRequiredError } from '@/lib/operations/proAccess';
import { LinkError, NegativeResponseError } from '@/lib/protocol/errors';

import { createMemoryDatabase } from '../support/memoryDatabase';
import { insertTestVehicle } from '../support/vehicleFixtures';

test('selects the title and next step of a link error by its code', () => {
  const formatMessage = createMessageFormatter('en');
  const { titleKey, nextStepKey } = describeError(new LinkError('bluetoothOff', 'PoweredOff'));
  expect(formatMessage(titleKey)).toBe('Bluetooth is off');
  expect(formatMessage(nextStepKey)).toMatch(/^Switch Bluetooth on/);
});

test.each([
  [0x11, 'requestUnsupported'],
  [0x21, 'moduleBusy'],
  [0x22, 'conditionsNotMet'],
  [0x33, 'moduleLocked'],
  [0x37, 'moduleLockedOut'],
  [0x72, 'moduleWriteFailed'],
  [0xf0, 'negativeResponse'],
])('describes NRC %d as %s', (responseCode, expectedKind) => {
  expect(describeError(new NegativeResponseError(0x2e, responseCode)).kind).toBe(expectedKind);
});

test.each([
  [new ConnectionBusyError('write'), 'connectionBusy'],
  [new ProRequiredError('clearCodes'), 'proRequired'],
  [new Error('write failed: ENOSPC (No space left on device)'), 'storageFull'],
])('describes %s as %s', (error, expectedKind) => {
  expect(describeError(error).kind).toBe(expectedKind);
});

test('describes SQLITE_FULL as full storage', async () => {
  const database = await createMemoryDatabase();
  await database.executeScript('PRAGMA max_page_count = 1');
  const result = insertTestVehicle(database, { nickname: 'x'.repeat(100_000) });
  expect(await result.catch(describeError)).toMatchObject({ kind: 'storageFull' });
});

test.each([new TypeError('undefined is not a function'), 'text', null, { code: 'ignitionOff' }])(
  'describes %p as unexpected',
  (error) => {
    expect(describeError(error).kind).toBe('unexpected');
  },
);
