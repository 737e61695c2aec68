import type { QuantityId } from '../../../catalog/liveData/quantities';
import type { EvidenceValue, Finding, Verdicts } from '../../../db/usedCarFindings';
import type { CarRecords } from '../carRecords';
import { countFlagged, findValue, listEvidenceValues, type LimitTests } from '../evidence';

/** What a battery sensor reports. These values also hold while the battery is being charged. */
const CONDITION_QUANTITIES: readonly QuantityId[] = [
  'batteryCharge',
  'batteryHealth',
  'batteryRestVoltage',
];
const SENSOR_QUANTITIES: readonly QuantityId[] = [...CONDITION_QUANTITIES, 'batteryAge'];

export const BATTERY_QUANTITIES: readonly QuantityId[] = ['batteryVoltage', ...SENSOR_QUANTITIES];

/** A lead-acid battery at half charge, at rest and under the load of the ignition. */
const MIN_REST_VOLTS = 12.2;
const MIN_LOADED_VOLTS = 12.0;
/** No battery reaches this by itself, so the value is that of the alternator or converter. */
const MIN_CHARGING_VOLTS = 13.0;
/** Above the 15.5 V that a charging system uses for a cold battery. */
const MAX_CHARGING_VOLTS = 15.8;
/** Stop-start cars hold about 80 % on purpose, so only less than half is flagged. */
const MIN_PERCENTAGE = 50;

const LIMIT_TESTS: LimitTests = {
  batteryCharge: (percentage) => percentage < MIN_PERCENTAGE,
  batteryHealth: (percentage) => percentage < MIN_PERCENTAGE,
  batteryRestVoltage: (volts) => volts < MIN_REST_VOLTS,
};

/** Wiring only loses voltage, so the highest reading is the nearest to the battery's. */
function listVoltageEvidence({ readings, adapterVoltage }: CarRecords): EvidenceValue[] {
  const voltages = readings
    .filter(({ quantity }) => quantity === 'batteryVoltage')
    .map(({ value }) => value);
  const value = voltages.length > 0 ? Math.max(...voltages) : adapterVoltage;
  if (value === null) return [];
  const isFlagged = value < MIN_LOADED_VOLTS || value > MAX_CHARGING_VOLTS;
  return [{ quantity: 'batteryVoltage', value, unit: 'V', isFlagged }];
}

function getVerdict(values: readonly EvidenceValue[]): Verdicts['battery'] {
  const volts = findValue(values, 'batteryVoltage');
  if (countFlagged(values) > 0) {
    const isOvercharged = volts !== undefined && volts > MAX_CHARGING_VOLTS;
    return { result: 'flagged', reason: isOvercharged ? 'batteryOvercharged' : 'batteryLow' };
  }
  const hasSensorValue = values.some(({ quantity }) => CONDITION_QUANTITIES.includes(quantity));
  if (!hasSensorValue) {
    if (volts === undefined) return { result: 'notRead', reason: 'notReported' };
    if (volts > MIN_CHARGING_VOLTS) return { result: 'notRead', reason: 'batteryCharging' };
  }
  return { result: 'passed', reason: 'batteryNormal' };
}

export function evaluateBattery(records: CarRecords): Finding<'battery'> {
  const values = [
    ...listVoltageEvidence(records),
    ...listEvidenceValues(records, SENSOR_QUANTITIES, LIMIT_TESTS),
  ];
  return { checkId: 'battery', ...getVerdict(values), values };
}
