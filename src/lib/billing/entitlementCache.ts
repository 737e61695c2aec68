import { FREE_ENTITLEMENT, type Entitlement } from '../../../contract/billing';

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

/** Network time synchronisation can move the clock back slightly. */
const CLOCK_ROLLBACK_TOLERANCE_MS = 5 * 60 * 1000;

export interface EntitlementCache {
  entitlement: Entitlement;
  fetchedAtMs: number;
  /** The highest clock reading since the fetch. */
  latestTimeMs: number;
}

export interface EffectiveEntitlement extends Entitlement {
  /** Whether a subscription that has not expired is locked until a refresh succeeds. */
  isRefreshRequired: boolean;
}

export function createEntitlementCache(entitlement: Entitlement, nowMs: number): EntitlementCache {
  return { entitlement, fetchedAtMs: nowMs, latestTimeMs: nowMs };
}

export function recordClockReading(cache: EntitlementCache, nowMs: number): EntitlementCache {
  return { ...cache, latestTimeMs: Math.max(cache.latestTimeMs, nowMs) };
}

/** Pro ends at `expiresAt`. It is locked seven days after the fetch, or if the clock is set back. */
export function resolveEntitlement(
  cache: EntitlementCache | undefined,
  nowMs: number,
): EffectiveEntitlement {
  if (!cache?.entitlement.pro) return { ...FREE_ENTITLEMENT, isRefreshRequired: false };

  const { entitlement, fetchedAtMs, latestTimeMs } = recordClockReading(cache, nowMs);
  if (entitlement.expiresAt !== null && latestTimeMs >= Date.parse(entitlement.expiresAt)) {
    return { ...FREE_ENTITLEMENT, isRefreshRequired: false };
  }
  const isRefreshRequired =
    latestTimeMs - fetchedAtMs >= CACHE_LIFETIME_MS ||
    latestTimeMs - nowMs > CLOCK_ROLLBACK_TOLERANCE_MS;
  return { ...entitlement, pro: !isRefreshRequired, isRefreshRequired };
}
