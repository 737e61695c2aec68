import { groupEntriesByDay } from '@/components/history/groupEntriesByDay';

/** Each of `localTimes` has no offset, so it is parsed in the local time zone. */
function listDayBoundaries(localTimes: string[]) {
  const entries = localTimes.map((localTime) => ({
    id: localTime,
    vehicleId: 'vehicle-1',
    kind: 'snapshot' as const,
    createdAt: Date.parse(localTime),
    summary: { quantities: [] },
  }));
  return groupEntriesByDay(entries).map(({ isFirstOfDay, isLastOfDay }) => ({
    isFirstOfDay,
    isLastOfDay,
  }));
}

const ONLY_ENTRY = { isFirstOfDay: true, isLastOfDay: true };

test('the entries of one local day form one group', () => {
  expect(listDayBoundaries(['2027-01-08T23:59', '2027-01-08T12:00', '2027-01-08T00:00'])).toEqual([
    { isFirstOfDay: true, isLastOfDay: false },
    { isFirstOfDay: false, isLastOfDay: false },
    { isFirstOfDay: false, isLastOfDay: true },
  ]);
});

test('local midnight separates two groups', () => {
  const boundaries = listDayBoundaries(['2027-01-08T00:00', '2027-01-07T23:59']);
  expect(boundaries).toEqual([ONLY_ENTRY, ONLY_ENTRY]);
});

test('the same date in another year is another group', () => {
  const boundaries = listDayBoundaries(['2027-01-08T09:00', '2026-01-08T09:00']);
  expect(boundaries).toEqual([ONLY_ENTRY, ONLY_ENTRY]);
});
