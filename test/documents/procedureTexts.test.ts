import type { ProcedureCode } from '@/lib/catalog/procedures/procedureFlows';
import { summarizePreconditions } from '@/lib/documents/procedureTexts';
import { listReadingChanges } from '@/lib/documents/procedureResultTexts';
import { createLocalizer } from '@/lib/i18n/localizer';
import { METRIC_UNITS } from '@/lib/units/regionalUnits';

import { VirtualClock } from '../support/virtualClock';

const localizer = createLocalizer({
  language: 'en',
  units: METRIC_UNITS,
  clock: new VirtualClock(),
});

function listRows(
  procedure: ProcedureCode,
  run: Partial<Parameters<typeof listReadingChanges>[1]>,
) {
  const emptyRun = { procedure, readingsBefore: {}, readingsAfter: {}, sensorIds: [] };
  return listReadingChanges(localizer, { ...emptyRun, ...run }).map(({ label, value }) =>
    `${label}: ${value}`.replaceAll('\u00a0', ' '),
  );
}

describe('listReadingChanges', () => {
  it.each([
    [{ batteryAge: 0 }, 'Battery age: 686 days → 0 days'],
    [{ batteryAge: 686 }, 'Battery age: 686 days'],
    [{}, 'Battery age: 686 days at the start'],
  ])('shows readingsAfter %j as "%s"', (readingsAfter, expectedRow) => {
    const run = { readingsBefore: { batteryAge: 686 }, readingsAfter };

    expect(listRows('batteryMonitorReset', run)).toEqual([expectedRow]);
  });

  it('lists a registered tyre sensor that sends no values', () => {
    const readingsAfter = { tirePressureSensor1: 257, tireTemperatureSensor1: 18 };

    expect(
      listRows('tireSensorReading', { readingsAfter, sensorIds: ['A1B2C31', 'A1B2C42'] }),
    ).toEqual(['Sensor 1 · A1B2C31: 2.57 bar · 18 °C', 'Sensor 2 · A1B2C42: Not reported']);
  });
});

describe('summarizePreconditions', () => {
  it('names the preconditions that the user can establish', () => {
    expect(summarizePreconditions(localizer, 'dpfRegeneration')).toMatch(
      /^Engine running, parked, battery over 12\.2\sV, /,
    );
  });
});
