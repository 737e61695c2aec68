import type { MakeCode } from '@/lib/catalog/vehicles/makes';
import {
  KILOPASCALS_PER_PSI,
  type ParameterDefinition,
} from '@/lib/catalog/liveData/parameterDefinition';
import { listParameterDefinitions } from '@/lib/catalog/liveData/parameters';
import { QUANTITIES } from '@/lib/catalog/liveData/quantities';
import { groupBy } from '@/lib/groupBy';
import { RECORD_CODECS } from '@/lib/operations/liveData/recordRequests';
import { formatHex } from '@/lib/protocol/hex';
import { getByteCount } from '@/lib/protocol/signal';
import { KILOMETRES_PER_MILE } from '@/lib/units/convertMeasurement';
import type { Unit } from '@/lib/units/measurement';

import { getSignal, loadSignals, type SignalIndex } from './obdbSignals';
import { loadRecordings, type Recording } from './recordings';

/** From OBDb's unit to the canonical one, for the pairs that differ. */
const UNIT_CONVERSIONS: Partial<Record<`${string} ${Unit}`, (value: number) => number>> = {
  'fahrenheit °C': (value) => (value - 32) / 1.8,
  'psi kPa': (value) => value * KILOPASCALS_PER_PSI,
  'bars kPa': (value) => value * 100,
  'kilopascal hPa': (value) => value * 10,
  'miles km': (value) => value * KILOMETRES_PER_MILE,
  'centimeters mm': (value) => value * 10,
  'gallons l': (value) => value * 3.785,
  'hours days': (value) => value / 24,
  'seconds h': (value) => value / 3600,
  'kilogramsPerHour g/s': (value) => value / 3.6,
  'radians °': (value) => (value * 180) / Math.PI,
};

/** One catalog parameter in one recorded response. */
export interface ParameterCase {
  id: string;
  recording: Recording;
  layouts: [ParameterDefinition, ...ParameterDefinition[]];
  /** OBDb's values for the same bytes, in the canonical unit. */
  expectedValues: number[];
  /** Whether OBDb marks the reading as unavailable or implausible. */
  allowsNoValue: boolean;
}

function formatRequest({ service, identifier }: ParameterDefinition): string {
  return service === 'faultSummary' ? '' : formatHex(RECORD_CODECS[service].encode(identifier));
}

function isRecordedModule({ address }: ParameterDefinition, recording: Recording): boolean {
  if (!address) return true;
  const { requestHeader, responseHeader, extendedAddress } = recording;
  const hasSameId = responseHeader
    ? address.responseId === parseInt(responseHeader, 16)
    : address.requestId === parseInt(requestHeader, 16);
  return (
    hasSameId &&
    address.extendedAddress?.requestByte ===
      (extendedAddress ? parseInt(extendedAddress, 16) : undefined)
  );
}

/** Returns nothing when OBDb has no signal in the bytes of the parameter. */
function createCase(
  recording: Recording,
  layouts: ParameterCase['layouts'],
  signalIndex: SignalIndex,
): ParameterCase[] {
  const { id, quantity, byteOffset, format } = layouts[0];
  const expectations = recording.expected.filter(({ signalId }) => {
    const firstByte = Math.floor(
      Number(getSignal(signalIndex, recording, signalId).bit_offset) / 8,
    );
    return firstByte >= byteOffset && firstByte < byteOffset + getByteCount(format);
  });
  if (expectations.length === 0) return [];
  const expectedValues = expectations.flatMap(({ value, unit }) => {
    const convertUnit = UNIT_CONVERSIONS[`${unit} ${QUANTITIES[quantity].unit}`] ?? Number;
    return value === null || Number.isNaN(Number(value)) ? [] : convertUnit(Number(value));
  });
  const allowsNoValue =
    expectedValues.length === 0 || expectations.some(({ implausible }) => implausible);
  return [{ id: `${recording.id} ${id}`, recording, layouts, expectedValues, allowsNoValue }];
}

/** Recordings do not name the engine type, so the definitions for both types are applied. */
export function listParameterCases(dataDirectory: string): ParameterCase[] {
  const signalIndex = loadSignals(dataDirectory);
  const cars = groupBy(
    loadRecordings(dataDirectory),
    ({ make, model, year }) => `${make} ${model} ${year}`,
  );
  return cars.flatMap((recordings) => {
    const { make, model, year } = recordings[0];
    const definitions = listParameterDefinitions({
      make: make as MakeCode,
      model,
      year,
      fuel: null,
    });
    const parameters = groupBy(definitions, ({ id }) => id).map((layouts) => ({
      layouts,
      request: formatRequest(layouts[0]),
    }));
    return recordings.flatMap((recording) =>
      parameters
        .filter(
          ({ layouts, request }) =>
            request === recording.request && isRecordedModule(layouts[0], recording),
        )
        .flatMap(({ layouts }) => createCase(recording, layouts, signalIndex)),
    );
  });
}
