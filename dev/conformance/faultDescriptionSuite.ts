import assert from 'node:assert/strict';

import { describeFault } from '@/lib/catalog/dtc/describeFault';
import { LANGUAGES, type Language } from '@/lib/i18n/messageTypes';

import { type FaultTitle, loadFaultTitles } from './faultTitles';
import { checkCases, type ConformanceSuite } from './suite';

const REQUIRED_CODE_PATTERN = /^(P0|P2|U0|C0|B0)\d{3}$/;

type Patterns = Record<'title' | Language, RegExp>;

/** Without `A`, which a description may omit, and `L`, `N` and `P`, which also name contacts. */
const LETTER_PATTERN = /(?<![\p{L}-]|A\/)[B-KMO](?![\p{L}\d-])/gu;

/** The title and the description must yield the same set of matches. */
const VALUE_PATTERNS: Patterns[] = [
  { title: /(?<=Bank )\d/g, en: /(?<=bank )\d/g, pl: /(?<=rząd )\d/g },
  { title: /(?<=Cylinder )\d+/g, en: /(?<=cylinder )\d+/gi, pl: /(?<=cylind(er|rze) )\d+/g },
  { title: /(?<=Sensor )\d/g, en: /(?<=sensor )\d/g, pl: /(?<=czujnik |^Czujnik.*\()\d/g },
  { title: LETTER_PATTERN, en: LETTER_PATTERN, pl: LETTER_PATTERN },
];

/** Where the title matches, the description must match. */
const TERM_PATTERNS: Patterns[] = [
  { title: /\bLow\b(?! Pressure Fuel| Switch| Speed CAN)/, en: /\blow\b/, pl: /nisk|mał/ },
  { title: /\bHigh\b(?! Resolution| Speed CAN| Voltage Power)/, en: /\bhigh\b/i, pl: /wysok|duż/ },
  { title: /(?<!Stuck )\bOpen\b/, en: /(?<!stuck )open/, pl: /przerwa/ },
  { title: /Shorted/i, en: /short/, pl: /zwarcie/ },
  { title: /Intermittent/, en: /intermittent/, pl: /sporadyczn|przerywan/ },
  { title: /Stuck Open/, en: /stuck open/, pl: /otwartej/ },
  { title: /Stuck Closed/, en: /stuck closed/, pl: /zamkniętej/ },
  { title: /Stuck On/, en: /stuck on/, pl: /nie wyłącza/ },
  { title: /Stuck Off/, en: /stuck off/, pl: /nie włącza/ },
  { title: /\bLean\b/, en: /\blean\b/, pl: /ubog/ },
  { title: /\bRich\b/, en: /\brich\b/, pl: /bogat/ },
  { title: /\bLeft\b/, en: /\bleft\b/, pl: /lew[ay]/ },
  { title: /\bRight\b/, en: /\bright\b/, pl: /praw[ay]/ },
  { title: /\bRear\b(?! Gate)/, en: /\brear\b/i, pl: /ty[łl]/ },
  { title: /Lost Communication/i, en: /lost/, pl: /utra\S+ komunikacj/i },
  { title: /Invalid Data/, en: /invalid data/, pl: /nieprawidłowe dane/ },
];

function checkDescription({ fault, title }: FaultTitle, language: Language): void {
  const description = describeFault(fault, language);
  assert.ok(description, `No description in language ${language}`);
  const message = `"${description}" does not match the title "${title}"`;
  for (const patterns of VALUE_PATTERNS) {
    const values: Set<string> = new Set(description.match(patterns[language]));
    assert.deepEqual(values, new Set(title.match(patterns.title)), message);
  }
  for (const patterns of TERM_PATTERNS) {
    if (patterns.title.test(title)) assert.match(description, patterns[language], message);
  }
}

export const faultDescriptionSuite: ConformanceSuite = {
  name: 'fault descriptions',
  runCases(dataDirectory) {
    const faultTitles = loadFaultTitles(dataDirectory).filter(
      ({ fault }) => REQUIRED_CODE_PATTERN.test(fault.code) || describeFault(fault, 'en') !== null,
    );
    return checkCases(faultTitles, (faultTitle) => {
      for (const language of LANGUAGES) checkDescription(faultTitle, language);
    });
  },
};
