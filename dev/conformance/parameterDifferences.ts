import { readUnsigned } from '@/lib/protocol/bytes';

interface Comparison {
  record: Uint8Array;
  /** What the catalog decodes. */
  value: number | null;
  /** OBDb's value in the canonical unit. */
  expected: number;
}

/** A case in which the catalog deliberately does not give OBDb's value. */
interface Difference {
  idPattern: RegExp;
  reason: string;
  isApplicable: (comparison: Comparison) => boolean;
}

type Predicate = Difference['isApplicable'];

/** OBDb rounds some scale factors to four significant digits. */
export function isApproximatelyEqual(value: number | null, expected: number): boolean {
  return value !== null && Math.abs(value - expected) <= 1e-4 + Math.abs(expected) * 1e-3;
}

function expectNoValue(isWithheld: Predicate): Predicate {
  return (comparison) => comparison.value === null && isWithheld(comparison);
}

function expectValue(computeValue: (comparison: Comparison) => number): Predicate {
  return (comparison) => isApproximatelyEqual(comparison.value, computeValue(comparison));
}

function expectDeviation(maxDeviation: number): Predicate {
  return ({ value, expected }) => value !== null && Math.abs(value - expected) <= maxDeviation;
}

function readSmallerByteOrder(record: Uint8Array): number {
  return Math.min(readUnsigned(record, 0, 4), readUnsigned(record.slice().reverse(), 0, 4));
}

export const DIFFERENCES: readonly Difference[] = [
  {
    idPattern:
      /fuelLevel|referenceTorque|boostPressure|coolantTemperatureTarget|batteryResistance|batteryHealth/,
    reason: 'No value for a zero that means "no reading"',
    isApplicable: expectNoValue(({ expected }) => expected === 0),
  },
  {
    idPattern: /lambda|oilLevel/,
    reason: 'No value for a lambda below 0.01 or an oil level below 1 mm: the sensor is not ready',
    isApplicable: expectNoValue(({ expected }) => expected < 0.5),
  },
  {
    idPattern: /^714\.202F\./,
    reason: 'VAG cluster oil temperature: FF is "no reading", not 197 °C',
    isApplicable: expectNoValue(({ record }) => record[0] === 0xff),
  },
  {
    idPattern: /^710\.2A09\./,
    reason: 'VAG battery current: the record length selects the formula, not the model',
    isApplicable: expectValue(({ record }) => Buffer.from(record).readInt32BE() / 1000),
  },
  {
    idPattern: /^713\.180[0-3]\./,
    reason: 'VAG wheel speed: a 13-byte record is in hundredths; tenths give up to 1,166 km/h',
    isApplicable: ({ record, value, expected }) =>
      record.length === 13 && isApproximatelyEqual(value, expected / 10),
  },
  {
    idPattern: /^713\.180[0-3]\./,
    reason: 'VAG wheel speed: no value from 12 or 14 bytes, whose scale no capture confirms',
    isApplicable: expectNoValue(({ record }) => [12, 14].includes(record.length)),
  },
  {
    idPattern: /^7E0\.114F\./,
    reason:
      'VAG 114F: soot mass, read on diesels only; OBDb calls it a misfire count on all engines',
    isApplicable: ({ record, value, expected }) =>
      value === null
        ? expected > 15_000 || record.length !== 2
        : isApproximatelyEqual(value, expected / 100),
  },
  {
    idPattern: /^7E0\.11BD\./,
    reason: 'VAG 11BD: oil temperature on every model; OBDb calls it an oil level on the A4',
    isApplicable: ({ value, expected }) =>
      value === null ? expected < 0.9 : Math.abs(expected * 250 - 273.1 - value) < 0.01,
  },
  {
    idPattern: /^7E0\.295A\./,
    reason: 'VAG engine odometer: a 4-byte record is read whole; OBDb drops its last byte',
    isApplicable: expectValue(({ record }) => readUnsigned(record, 0, 4)),
  },
  {
    idPattern: /^7E1\.(3841|101A)\./,
    reason:
      'VAG gearbox odometer: the plausible byte order is used, since it varies within a model',
    isApplicable: ({ record, value }) =>
      [1, 10].some((divisor) =>
        isApproximatelyEqual(value, readSmallerByteOrder(record) / divisor),
      ),
  },
  {
    idPattern: /^7E1\.(3841|101A)\./,
    reason: 'VAG gearbox odometer: no value where both byte orders are plausible',
    isApplicable: expectNoValue(({ record }) => record[0] === 0 && record[3] === 0),
  },
  {
    idPattern: /^7E1\.2104\./,
    reason: 'VAG gearbox temperature: the record length selects the formula, not the model',
    isApplicable: expectValue(({ record }) =>
      record.length === 1 ? readUnsigned(record, 0) - 40 : Buffer.from(record).readInt16LE(),
    ),
  },
  {
    idPattern: /^700\.10CD\./,
    reason: "Toyota fuel pressure: OBDb's signed formula for the Lexus IS gives about -2,900 kPa",
    isApplicable: expectValue(({ expected }) => expected + 3276.8),
  },
  {
    idPattern: /^700\.15F7\./,
    reason: 'Toyota battery current: the engine gets the unrounded scale of the hybrid module',
    isApplicable: expectDeviation(0.1),
  },
  {
    idPattern: /^750\/2A\.1005\./,
    reason: "Toyota UDS tyre pressure: the formula of OVMS, within 5 kPa of both of OBDb's",
    isApplicable: expectDeviation(5),
  },
  {
    idPattern: /^7E0\.82\.converterTemperature/,
    reason: 'Toyota converter temperature: confirmed for 4-byte records only',
    isApplicable: expectNoValue(({ record }) => record.length !== 4),
  },
  {
    idPattern: /\.gear$/,
    reason: 'Gear: 0 is no forward gear',
    isApplicable: expectNoValue(({ expected }) => expected === 0),
  },
  {
    idPattern: /^6F1\/12\.4300\./,
    reason: "BMW coolant temperature: the Celsius formula replaces OBDb's rounded Fahrenheit one",
    isApplicable: expectDeviation(1),
  },
  {
    idPattern: /^6F1\/29\.DC9.\.tirePressure/,
    reason: 'BMW tyre pressure: 6.3 bar is "no reading"',
    isApplicable: expectNoValue(({ expected }) => isApproximatelyEqual(expected, 630)),
  },
  {
    idPattern: /^6F1\/29\.DC9.\.tireTemperature/,
    reason: 'BMW tyre temperature: no value from 24 bytes, where the scale is in doubt (°C or °F)',
    isApplicable: expectNoValue(({ record }) => record.length === 24),
  },
  {
    idPattern: /^743\.01\.odometer/,
    reason: 'Nissan meter odometer: kilometres on every model; OBDb has miles on three',
    isApplicable: expectValue(({ record }) => readUnsigned(record, 7, 3)),
  },
  {
    idPattern: /approximateCvtTemperature/,
    reason: 'Nissan CVT temperature: the count is converted to °C as CVTz50 does',
    isApplicable: expectValue(({ expected }) => ((expected - 12) * 5) / 9),
  },
  {
    idPattern: /^7E1\.01\.(transmission|converter)Temperature/,
    reason: "Nissan ATF temperature: the offset belongs to the 106-byte record, not to a CVT's",
    isApplicable: expectNoValue(({ record }) => record.length !== 106),
  },
  {
    idPattern: /^726\.402[AB]\./,
    reason: 'Ford battery voltage and current: no value from a raw zero or a 2-byte record',
    isApplicable: expectNoValue(({ record }) => record.length === 2 || record[0] === 0),
  },
];
