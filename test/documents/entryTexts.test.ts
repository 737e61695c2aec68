import type { HistoryEntry, HistoryKind, HistorySummaries } from '@/lib/db/historyEntries';
import { systemClock } from '@/lib/device/clock';
import { describeEntry } from '@/lib/documents/entryTexts';
import { createLocalizer } from '@/lib/i18n/localizer';
import { METRIC_UNITS } from '@/lib/units/regionalUnits';

const localizer = createLocalizer({ language: 'en', units: METRIC_UNITS, clock: systemClock });

function describeSummary<Kind extends HistoryKind>(kind: Kind, summary: HistorySummaries[Kind]) {
  const entry = { id: 'entry-1', vehicleId: 'vehicle-1', createdAt: 0, kind, summary };
  return describeEntry(localizer, entry as HistoryEntry);
}

const HEALTHY_SCAN = { faultCount: 0, clearedFaultCount: 0, newFaultCount: null, isComplete: true };

test('a scan counts its faults and the new ones', () => {
  expect(describeSummary('scan', { ...HEALTHY_SCAN, faultCount: 3, newFaultCount: 1 })).toEqual({
    title: 'Full scan',
    detail: '1 new since last scan',
    status: { label: '3 faults', tone: 'danger' },
  });
});

test('an incomplete scan is neither full nor healthy', () => {
  const summary = { ...HEALTHY_SCAN, isComplete: false };
  expect(describeSummary('scan', summary)).toMatchObject({
    title: 'Scan',
    status: { tone: 'warning' },
  });
});

test('a scan that cleared every fault is not healthy', () => {
  expect(describeSummary('scan', { ...HEALTHY_SCAN, clearedFaultCount: 3 })).toMatchObject({
    detail: '3 cleared',
    status: { label: 'Not yet retested', tone: 'warning' },
  });
});

test('a cancelled procedure gives its duration', () => {
  const description = describeSummary('procedure', {
    procedure: 'dpfRegeneration',
    state: 'aborted',
    reason: { kind: 'outcome', code: 'cancelled' },
    durationMs: 240_000,
  });
  expect(description).toMatchObject({ detail: 'after 4 min', status: { label: 'Cancelled' } });
});

test('a failed procedure gives its reason', () => {
  const measurement = { value: 11.8, unit: 'V' } as const;
  const { detail } = describeSummary('procedure', {
    procedure: 'batteryRegistration',
    state: 'failed',
    reason: { kind: 'precondition', check: { id: 'writeVoltage', status: 'failed', measurement } },
    durationMs: 1000,
  });
  expect(detail).toBe('Battery at 11.8\u00a0V');
});

test('a check with an unread finding has not passed', () => {
  const counts = { flaggedCount: 0, passedCount: 7, notReadCount: 1 };
  const { status } = describeSummary('usedCarCheck', { outcome: 'finished', ...counts });
  expect(status).toEqual({ label: 'Incomplete', tone: 'neutral' });
});
