import { evaluateAirbag } from '@/lib/operations/usedCarReport/checks/airbag';
import { evaluateBattery } from '@/lib/operations/usedCarReport/checks/battery';
import { evaluateDpf } from '@/lib/operations/usedCarReport/checks/dpf';
import { evaluateFaults } from '@/lib/operations/usedCarReport/checks/faults';
import { evaluateRecentClear } from '@/lib/operations/usedCarReport/checks/recentClear';
import { evaluateService } from '@/lib/operations/usedCarReport/checks/service';
import { evaluateVin } from '@/lib/operations/usedCarReport/checks/vin';
import type { MonitorId } from '@/lib/protocol/obd/readiness';

import { createModule, createReading, createRecords, createStoredFault } from './recordFixtures';

function createEngineWithMonitors(monitorIds: readonly MonitorId[], isComplete: boolean) {
  const monitors = monitorIds.map((id) => ({ id, isComplete }));
  return createModule('engine', { readiness: { isMilOn: false, confirmedCodeCount: 0, monitors } });
}

describe('vin', () => {
  const VIN = 'WVWZZZAUZJW123456';
  const OTHER_VIN = 'WVWZZZAUZHW654321';

  function compareVins(...vins: string[]) {
    return evaluateVin(
      createRecords({ vins: vins.map((vin) => ({ module: createModule('body'), vin })) }),
    );
  }

  test('passes with two equal VINs', () => {
    expect(compareVins(VIN, VIN).result).toBe('passed');
  });

  test('does not pass with one VIN', () => {
    expect(compareVins(VIN)).toMatchObject({ result: 'notRead', reason: 'singleVin' });
  });

  test('marks the minority, also when it was read first', () => {
    const { vins } = compareVins(OTHER_VIN, VIN, VIN);
    expect(vins.map(({ isFlagged }) => isFlagged)).toEqual([true, false, false]);
  });

  test('marks both sides of a tie', () => {
    expect(compareVins(VIN, OTHER_VIN).vins).toMatchObject([
      { isFlagged: true },
      { isFlagged: true },
    ]);
  });

  test.each(['000000000JW123456', 'XXXXXXXXXJW123456', 'WVWZZZAUZ00000000', 'WVWZZZAUZXXXXXXXX'])(
    'ignores the padded VIN %s',
    (paddedVin) => {
      expect(compareVins(VIN, paddedVin).reason).toBe('singleVin');
    },
  );
});

describe('recentClear', () => {
  test.each([
    ['a short distance and few warm-ups', 14, 1, 'flagged'],
    ['a short distance over many starts', 40, 25, 'flagged'],
    ['a few long drives', 900, 3, 'flagged'],
    ['both counters at their limits', 200, 10, 'passed'],
    ['saturated counters', 65_535, 255, 'passed'],
    ['a distance that has wrapped', 30, 255, 'passed'],
    ['a warm-up counter that does not count', 18_000, 0, 'passed'],
  ])(
    'with %s (%i km, %i warm-ups) is %s',
    (_, distanceSinceClear, warmUpsSinceClear, expectedResult) => {
      const records = createRecords({ values: { distanceSinceClear, warmUpsSinceClear } });
      expect(evaluateRecentClear(records).result).toBe(expectedResult);
    },
  );

  const OLD_CLEAR_VALUES = { distanceSinceClear: 18_000 };
  const MONITOR_IDS = ['catalyst', 'evaporativeSystem', 'oxygenSensor'] as const;

  test.each([
    [1, {}, 'notRead'],
    [2, {}, 'flagged'],
    [2, OLD_CLEAR_VALUES, 'passed'],
    [3, OLD_CLEAR_VALUES, 'flagged'],
  ])(
    '%i incomplete monitors with counters %j are %s',
    (incompleteCount, values, expectedResult) => {
      const modules = [createEngineWithMonitors(MONITOR_IDS.slice(0, incompleteCount), false)];
      expect(evaluateRecentClear(createRecords({ modules, values })).result).toBe(expectedResult);
    },
  );

  test('complete monitors alone do not pass', () => {
    const modules = [createEngineWithMonitors(MONITOR_IDS, true)];
    expect(evaluateRecentClear(createRecords({ modules })).result).toBe('notRead');
  });

  test.each([
    [['permanent'], 'permanentCodes'],
    [['permanent', 'confirmed'], 'notClearedRecently'],
  ] as const)('a code in the lists %j gives %s', (obdLists, expectedReason) => {
    const faults = [createStoredFault('P0420', { obdLists: [...obdLists] })];
    const records = createRecords({
      modules: [createModule('engine', { faults })],
      values: OLD_CLEAR_VALUES,
    });
    expect(evaluateRecentClear(records).reason).toBe(expectedReason);
  });
});

describe('airbag', () => {
  test('does not pass without the module', () => {
    expect(evaluateAirbag(createRecords()).result).toBe('notRead');
  });

  test('does not pass on crash counters when the fault list was refused', () => {
    const modules = [createModule('airbag', { readFailure: 'rejected' })];
    expect(evaluateAirbag(createRecords({ modules, values: { crashCountFront: 0 } })).result).toBe(
      'notRead',
    );
  });

  test('makes no claim about crashes when a counter is missing', () => {
    const records = createRecords({
      modules: [createModule('airbag')],
      values: { crashCountFront: 0 },
    });
    expect(evaluateAirbag(records).reason).toBe('noAirbagFaults');
  });

  test('flags a fault of the occupant sensor', () => {
    const sensor = createModule('occupantSensor', { faults: [createStoredFault('B0001')] });
    expect(
      evaluateAirbag(createRecords({ modules: [createModule('airbag'), sensor] })).reason,
    ).toBe('airbagFaults');
  });
});

describe('faults', () => {
  test.each([
    ['a past infotainment fault', 'infotainment', {}, 'minorFaults'],
    ['an active infotainment fault', 'infotainment', { status: 'active' }, 'faultsFound'],
    ['a fault without a status', 'infotainment', { isStatusReported: false }, 'faultsFound'],
    ['a past brake fault', 'brakes', {}, 'faultsFound'],
  ] as const)('%s (%s, %j) gives %s', (_, kind, overrides, expectedReason) => {
    const faults = [createStoredFault('1555', { numbering: 'maker', ...overrides })];
    expect(
      evaluateFaults(createRecords({ modules: [createModule(kind, { faults })] })).reason,
    ).toBe(expectedReason);
  });

  test('do not pass when a module did not answer', () => {
    const modules = [createModule('engine'), createModule('brakes', { readFailure: 'noResponse' })];
    expect(evaluateFaults(createRecords({ modules }))).toMatchObject({
      result: 'notRead',
      unreadModules: [{ kind: 'brakes' }],
    });
  });

  test('do not pass when a bus is out of reach', () => {
    expect(evaluateFaults(createRecords({ limitation: 'secondCanBus' })).result).toBe('notRead');
  });
});

describe('service', () => {
  test.each([
    [{ distanceSinceOilService: 28_000, oilIntervalDistance: 15_000 }, 'passed'],
    [{ distanceSinceOilService: 31_000 }, 'flagged'],
    [{ distanceSinceOilService: 45_000, oilLife: 25 }, 'passed'],
    [{ daysSinceOilService: 800 }, 'flagged'],
    [{ daysSinceInspection: 400, inspectionIntervalDays: 365 }, 'flagged'],
    [{ distanceSinceInspection: 45_000, inspectionIntervalDistance: 60_000 }, 'passed'],
    [{ distanceToService: -100 }, 'flagged'],
    [{ oilLife: 0 }, 'flagged'],
    [{ inspectionIntervalDays: 365, brakePadLifeFront: 60 }, 'notRead'],
  ])('%j is %s', (values, expectedResult) => {
    expect(evaluateService(createRecords({ values })).result).toBe(expectedResult);
  });
});

describe('battery', () => {
  test.each([
    [{ batteryVoltage: 12.0 }, 'batteryNormal'],
    [{ batteryVoltage: 11.8 }, 'batteryLow'],
    [{ batteryVoltage: 14.2 }, 'batteryCharging'],
    [{ batteryVoltage: 14.2, batteryCharge: 80 }, 'batteryNormal'],
    [{ batteryVoltage: 14.2, batteryCharge: 35 }, 'batteryLow'],
    [{ batteryVoltage: 16.2 }, 'batteryOvercharged'],
    [{ batteryAge: 900 }, 'notReported'],
  ])('%j gives %s', (values, expectedReason) => {
    expect(evaluateBattery(createRecords({ values })).reason).toBe(expectedReason);
  });

  test("ignores the voltage drop in one module's wiring", () => {
    const readings = [createReading('batteryVoltage', 11.7), createReading('batteryVoltage', 12.3)];
    expect(evaluateBattery(createRecords({ readings })).result).toBe('passed');
  });
});

describe('dpf', () => {
  test.each([
    [{ sootMass: 20, sootDrivingLimit: 40 }, 'dpfNormal'],
    [{ sootMass: 20, sootMassMeasured: 40, sootDrivingLimit: 40 }, 'dpfFull'],
    [{ sootMass: 45 }, 'dpfLimitUnknown'],
    [{ distanceSinceRegeneration: 250 }, 'dpfNormal'],
    [{ distanceSinceRegeneration: 2500 }, 'dpfIrregular'],
    [{ meanRegenerationDistance: 60 }, 'dpfIrregular'],
    [{ sootMass: 0, distanceSinceRegeneration: 0, meanRegenerationDistance: 0 }, 'dpfLimitUnknown'],
    [{}, 'notReported'],
  ])('%j gives %s', (values, expectedReason) => {
    expect(evaluateDpf(createRecords({ fuel: 'diesel', values }))?.reason).toBe(expectedReason);
  });

  test('does not apply to a petrol engine with a filter', () => {
    expect(evaluateDpf(createRecords({ values: { meanRegenerationDistance: 60 } }))).toBeNull();
  });

  test('applies when only the monitors show a diesel', () => {
    const modules = [createEngineWithMonitors(['particulateFilter'], true)];
    expect(evaluateDpf(createRecords({ modules }))?.result).toBe('notRead');
  });
});
