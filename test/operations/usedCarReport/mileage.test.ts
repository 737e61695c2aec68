import type { ModuleKind } from '@/lib/catalog/diagnostics/moduleKinds';
import type { MileageRecord } from '@/lib/db/usedCarFindings';
import { evaluateMileage } from '@/lib/operations/usedCarReport/checks/mileage';
import { canEnterDashboard, parseMileage } from '@/lib/operations/usedCarReport/dashboardMileage';

function createRecord(
  kind: ModuleKind,
  candidatesKm: number[],
  overrides: Partial<MileageRecord> = {},
): MileageRecord {
  return {
    module: { address: kind, kind },
    source: 'odometer',
    candidatesKm,
    resolutionKm: 1,
    wrapKm: null,
    ...overrides,
  };
}

const DASHBOARD = createRecord('instruments', [100_000]);

function compareWithDashboard(...records: MileageRecord[]) {
  return evaluateMileage([DASHBOARD, ...records]);
}

describe('a module against a dashboard of 100,000 km', () => {
  test.each([
    ['an equal value passes', [100_000], 'mileageMatches'],
    ['3 % of drift above passes', [103_000], 'mileageMatches'],
    ['3 % of drift below passes', [97_000], 'mileageMatches'],
    ['a value beyond the drift is flagged', [103_010], 'mileageHigher'],
    ['a lower value neither passes nor is flagged', [40_000], 'mileageUnconfirmed'],
    ['one matching interpretation passes', [870_000, 100_020], 'mileageMatches'],
    ['only higher interpretations are flagged', [870_000, 150_000], 'mileageHigher'],
    ['a higher and a lower interpretation decide nothing', [870_000, 40_000], 'mileageUncertain'],
  ])('%s', (_, candidatesKm, expectedReason) => {
    expect(compareWithDashboard(createRecord('engine', candidatesKm)).reason).toBe(expectedReason);
  });

  test('the interpretation nearest to the dashboard is the evidence', () => {
    const { comparisons } = compareWithDashboard(createRecord('engine', [870_000, 150_000]));
    expect(comparisons).toMatchObject([{ mileageKm: 150_000 }]);
  });

  test('a matching module does not hide a higher one', () => {
    const finding = compareWithDashboard(
      createRecord('engine', [100_000]),
      createRecord('transmission', [150_000]),
    );
    expect(finding.result).toBe('flagged');
  });

  test('a matching record does not hide a higher one in the same module', () => {
    const finding = compareWithDashboard(
      createRecord('engine', [100_000]),
      createRecord('engine', [150_000]),
    );
    expect(finding.result).toBe('flagged');
  });

  test('a replaced module does not prevent a pass', () => {
    const finding = compareWithDashboard(
      createRecord('engine', [100_000]),
      createRecord('transmission', [9000]),
    );
    expect(finding.result).toBe('passed');
  });
});

describe('records that are not independent of the dashboard', () => {
  test('the dashboard alone does not pass', () => {
    expect(compareWithDashboard().result).toBe('notRead');
  });

  test.each([
    ['instruments', 'odometer', 100_000, 'notRead'],
    ['instruments', 'odometer', 150_000, 'flagged'],
    ['brakes', 'fault', 100_000, 'notRead'],
    ['brakes', 'fault', 150_000, 'flagged'],
  ] as const)('%s %s at %i km is %s', (kind, source, mileageKm, expectedResult) => {
    expect(compareWithDashboard(createRecord(kind, [mileageKm], { source })).result).toBe(
      expectedResult,
    );
  });
});

describe('the dashboard', () => {
  test('of a nearly new car can omit the factory test distance', () => {
    const finding = evaluateMileage([
      createRecord('instruments', [30]),
      createRecord('engine', [180]),
    ]);
    expect(finding.result).toBe('passed');
  });

  const twoByteDashboard = createRecord('instruments', [20_000], {
    resolutionKm: 10,
    wrapKm: 655_360,
  });

  test('is unwrapped when a module confirms that', () => {
    const finding = evaluateMileage([twoByteDashboard, createRecord('engine', [675_365])]);
    expect(finding).toMatchObject({ result: 'passed', dashboardKm: 675_360 });
  });

  test('is flagged when no module confirms a wrap', () => {
    expect(evaluateMileage([twoByteDashboard, createRecord('engine', [200_000])]).result).toBe(
      'flagged',
    );
  });

  const unitlessDashboard = createRecord('instruments', [100_000, 160_934]);

  test('takes the unit that a module confirms', () => {
    const finding = evaluateMileage([unitlessDashboard, createRecord('engine', [160_900])]);
    expect(finding).toMatchObject({ result: 'passed', dashboardKm: 160_934 });
  });

  test('can be entered when its unit is uncertain', () => {
    const finding = evaluateMileage([unitlessDashboard, createRecord('engine', [130_000])]);
    expect(canEnterDashboard(finding)).toBe(true);
  });

  test('cannot be entered when it was read', () => {
    expect(canEnterDashboard(compareWithDashboard(createRecord('engine', [130_000])))).toBe(false);
  });

  test('is required, even when other modules agree', () => {
    const finding = evaluateMileage([
      createRecord('engine', [50_000]),
      createRecord('transmission', [50_000]),
    ]);
    expect(finding).toMatchObject({ result: 'notRead', reason: 'dashboardUnread' });
  });
});

describe('parseMileage', () => {
  test.each(['84200', ' 84,200 ', '84 200', '84\u00a0200', '84.200', '84200.7', '84,200.7'])(
    'reads "%s"',
    (text) => {
      expect(parseMileage(text, 'km')).toBe(84_200);
    },
  );

  test.each(['', '0', '-5', '84k', '8,42,00', '1e5', '9999999'])('rejects "%s"', (text) => {
    expect(parseMileage(text, 'km')).toBeNull();
  });

  test('converts miles', () => {
    expect(parseMileage('10,000', 'mi')).toBeCloseTo(16_093.44);
  });
});
