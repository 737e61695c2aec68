import { faultDescriptionSuite } from './faultDescriptionSuite';
import { faultUrgencySuite } from './faultUrgencySuite';
import { fieldCaseSuite } from './fieldCaseSuite';
import { recordingSuite } from './recordingSuite';
import type { ConformanceSuite } from './suite';
import { parameterSuite } from './parameterSuite';

export const CONFORMANCE_SUITES: readonly ConformanceSuite[] = [
  recordingSuite,
  fieldCaseSuite,
  faultDescriptionSuite,
  faultUrgencySuite,
  parameterSuite,
];
