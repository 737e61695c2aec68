import { formatFinding, formatReportSummary } from '@/lib/documents/usedCarReport/reportTexts';
import { createLocalizer } from '@/lib/i18n/localizer';
import type { Language } from '@/lib/i18n/messageTypes';
import { METRIC_UNITS } from '@/lib/units/regionalUnits';

import { getFinding, prepareUsedCarCheck } from '../support/usedCarCheckFixture';
import { VirtualClock } from '../support/virtualClock';

function createTestLocalizer(language: Language, distance: 'km' | 'mi' = 'km') {
  return createLocalizer({
    language,
    units: { ...METRIC_UNITS, distance },
    clock: new VirtualClock(),
  });
}

test.each([
  ['rollback', 'mileage', 'en', 'A record is 37,910\u00a0km above the dashboard'],
  ['recentClear', 'recentClear', 'en', 'Reset 14\u00a0km and 1 warm-up ago'],
  ['crash', 'airbag', 'en', 'Impacts recorded: 1'],
  ['foreignModule', 'vin', 'en', 'Differs in: Instruments'],
  ['consistent', 'vin', 'pl', 'Ten sam w 8 modułach'],
  ['default', 'faults', 'pl', '3 usterki w pamięci'],
] as const)('%s summarises %s in %s', async (condition, checkId, language, expectedSummary) => {
  const report = await (await prepareUsedCarCheck({ condition })).runCheck();
  expect(formatFinding(createTestLocalizer(language), getFinding(report, checkId)).summary).toBe(
    expectedSummary,
  );
});

test('a passed mileage states the change that it cannot detect', async () => {
  const finding = getFinding(await (await prepareUsedCarCheck()).runCheck(), 'mileage');
  const { explanation } = formatFinding(createTestLocalizer('en'), {
    ...finding,
    dashboardKm: 300_000,
  });
  expect(explanation).toContain('up to 9,000\u00a0km');
});

test('a stored report follows the distance unit', async () => {
  const report = await (await prepareUsedCarCheck()).runCheck();
  const [dashboard] = formatFinding(
    createTestLocalizer('en', 'mi'),
    getFinding(report, 'mileage'),
  ).evidence;
  expect(dashboard).toMatchObject({ label: 'Dashboard', value: '52,347\u00a0mi' });
});

test('a report without flags is not summarised as passed while checks are unread', () => {
  const summary = {
    outcome: 'finished',
    flaggedCount: 0,
    passedCount: 1,
    notReadCount: 6,
  } as const;
  expect(formatReportSummary(createTestLocalizer('en'), summary)).toMatchObject({
    result: 'notRead',
    numeral: '1',
    title: 'of 7 checks passed',
    counts: '6 could not be read',
  });
});
