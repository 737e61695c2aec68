import assert from 'node:assert/strict';

import { getFaultGuidance } from '@/lib/catalog/dtc/faultGuidance';

import { type FaultTitle, loadFaultTitles } from './faultTitles';
import { checkCases, type ConformanceSuite } from './suite';

const STOP_PATTERNS = [
  /Engine Oil (Pressure|Level) Too Low/,
  /Engine (Coolant|Oil) Over Temperature/,
  /Fuel.*Leak/,
  /Isolation Fault/,
  /Brake (Fluid Level$|Temperature Too High)/,
];

const URGENT_PATTERNS = [
  /Engine Oil Pressure/,
  /Misfire/,
  /(?<!Exhaust )Brake(?! Transmission Shift)|\bABS\b/,
  /(?<!Heated )Steering/,
  /Airbag|Restraint|Seat Belt|Deployment/,
  /High Voltage (System )?Interlock/,
];

function matchesAnyPattern(title: string, patterns: RegExp[]): boolean {
  return patterns.some((pattern) => pattern.test(title));
}

function checkUrgency({ fault, title }: FaultTitle): void {
  // The radio has the lowest urgency of all modules, so the result depends on the code alone.
  const { urgency } = getFaultGuidance(fault, 'radio');
  const expected = matchesAnyPattern(title, STOP_PATTERNS) ? ['stop'] : ['urgent', 'stop'];
  assert.ok(expected.includes(urgency), `"${title}" has urgency ${urgency}`);
}

export const faultUrgencySuite: ConformanceSuite = {
  name: 'urgency of safety-critical faults',
  runCases(dataDirectory) {
    const faultTitles = loadFaultTitles(dataDirectory).filter(({ title }) =>
      matchesAnyPattern(title, [...STOP_PATTERNS, ...URGENT_PATTERNS]),
    );
    return checkCases(faultTitles, checkUrgency);
  },
};
