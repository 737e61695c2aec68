import {
  createEntitlementCache,
  recordClockReading,
  resolveEntitlement,
} from '@/lib/billing/entitlementCache';

import { PRO_ENTITLEMENT } from '../fakeBackend';

const DAY_MS = 24 * 60 * 60 * 1000;

function getDayTimeMs(dayIndex: number) {
  return Date.UTC(2027, 0, 8) + dayIndex * DAY_MS;
}

/** A cache that was fetched on day 0. */
function createCache(expiryDayIndex = 365) {
  const expiresAt = new Date(getDayTimeMs(expiryDayIndex)).toISOString();
  return createEntitlementCache({ ...PRO_ENTITLEMENT, expiresAt }, getDayTimeMs(0));
}

test('a missing cache is the free entitlement', () => {
  expect(resolveEntitlement(undefined, getDayTimeMs(0)).pro).toBe(false);
});

test('Pro holds until the last millisecond of seven days', () => {
  expect(resolveEntitlement(createCache(), getDayTimeMs(7) - 1).pro).toBe(true);
});

test('Pro requires a refresh after seven days', () => {
  expect(resolveEntitlement(createCache(), getDayTimeMs(7))).toMatchObject({
    pro: false,
    isRefreshRequired: true,
  });
});

test('Pro ends at expiresAt within the seven days', () => {
  expect(resolveEntitlement(createCache(2), getDayTimeMs(2))).toMatchObject({
    pro: false,
    plan: null,
  });
});

test('a clock rollback does not reactivate a cache older than seven days', () => {
  const cache = recordClockReading(createCache(), getDayTimeMs(7));
  expect(resolveEntitlement(cache, getDayTimeMs(7) - 1).pro).toBe(false);
});

test('a clock rollback does not reactivate an expired subscription', () => {
  const cache = recordClockReading(createCache(2), getDayTimeMs(2));
  expect(resolveEntitlement(cache, getDayTimeMs(2) - 1).pro).toBe(false);
});

test('a clock set before the fetch requires a refresh', () => {
  expect(resolveEntitlement(createCache(), getDayTimeMs(-1)).isRefreshRequired).toBe(true);
});

test('a one-minute clock correction keeps Pro', () => {
  expect(resolveEntitlement(createCache(), getDayTimeMs(0) - 60_000).pro).toBe(true);
});
