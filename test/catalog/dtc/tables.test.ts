import { SPECIFIC_RANGES, SUBSYSTEM_RANGES } from '@/lib/catalog/dtc/codeRanges';
import { GENERIC_FAULT_TEXTS } from '@/lib/catalog/dtc/codes';
import { COMMON_CAUSES } from '@/lib/catalog/dtc/commonCauses';
import { FAILURE_TYPES } from '@/lib/catalog/dtc/describeFailureType';
import { FAULT_TERMS, formatFaultText } from '@/lib/catalog/dtc/faultText';
import { GUIDANCE_RULES } from '@/lib/catalog/dtc/guidanceRules';
import { MAKER_FAULT_CODES } from '@/lib/catalog/dtc/makerFaults';
import { WARNING_LIGHTS } from '@/lib/catalog/dtc/warningLights';
import { faultGuidance } from '@/lib/i18n/en/faultGuidance';
import { LANGUAGES } from '@/lib/i18n/messageTypes';

const makerTables = Object.entries(MAKER_FAULT_CODES).map(([name, categories]) => ({
  name,
  rows: Object.values(categories).flatMap((table) => Object.entries(table)),
}));
const tables = [{ name: 'generic', rows: Object.entries(GENERIC_FAULT_TEXTS) }, ...makerTables];

function findDuplicates(values: string[]) {
  return [...values].sort().filter((value, index, sorted) => value === sorted[index - 1]);
}

function findUnusedIds(terms: object, usedIds: readonly unknown[]) {
  const usedIdSet = new Set(usedIds);
  return Object.keys(terms).filter((id) => !usedIdSet.has(id));
}

describe.each(tables)('the $name code table', ({ rows }) => {
  it('has only SAE codes and BMW numbers as keys', () => {
    const codePattern = /^([PCBU][0-3][0-9A-F]{3}|[0-9A-F]{4}|[0-9A-F]{6})$/;

    expect(rows.filter(([code]) => !codePattern.test(code))).toEqual([]);
  });

  it.each(LANGUAGES)('gives no two codes the same text in language %s', (language) => {
    expect(findDuplicates(rows.map(([, text]) => formatFaultText(text, language)))).toEqual([]);
  });

  it('has a Polish text for each code that differs from the English one', () => {
    const untranslatedRows = rows.filter(
      ([, text]) => formatFaultText(text, 'pl') === formatFaultText(text, 'en'),
    );

    expect(untranslatedRows).toEqual([]);
  });
});

it.each(makerTables)('assigns each $name code to one category', ({ rows }) => {
  expect(findDuplicates(rows.map(([code]) => code))).toEqual([]);
});

it.each([
  ['P0', 999],
  ['P2', 900],
  ['U0', 638],
  ['C0', 245],
  ['B0', 103],
])('describes every assigned decimal %s code', (prefix, expectedCount) => {
  const codePattern = new RegExp(`^${prefix}\\d{3}$`);

  expect(Object.keys(GENERIC_FAULT_TEXTS).filter((code) => codePattern.test(code))).toHaveLength(
    expectedCount,
  );
});

describe('the vocabulary', () => {
  const texts = tables.flatMap(({ rows }) => rows.map(([, text]) => text));
  const composedTexts = texts.filter((text) => typeof text !== 'string');
  const failureIds = composedTexts.map(([, failureId]) => failureId);
  const rules = Object.values(GUIDANCE_RULES);

  it.each([
    ['sentence', FAULT_TERMS.en.sentences, texts],
    ['component', FAULT_TERMS.en.components, composedTexts.map(([componentId]) => componentId)],
    ['position', FAULT_TERMS.en.positions, composedTexts.flatMap((text) => text.slice(2))],
    ['failure', FAULT_TERMS.en.failures, [...failureIds, ...Object.values(FAILURE_TYPES)]],
    ['cause', faultGuidance.causes, Object.values(COMMON_CAUSES).flat()],
    ['system', faultGuidance.systems, rules.map((rule) => rule.system)],
    ['next step', faultGuidance.nextSteps, rules.map((rule) => rule.nextStep)],
    ['light', faultGuidance.lights, rules.map((rule) => rule.light)],
  ])('has no unused %s', (_name, terms, usedIds) => {
    expect(findUnusedIds(terms, usedIds)).toEqual([]);
  });

  it.each(['lights', 'lightBadges'] as const)('names every warning light in %s', (section) => {
    expect(new Set(Object.keys(faultGuidance[section]))).toEqual(new Set(WARNING_LIGHTS));
  });
});

describe('the common causes', () => {
  it('cover at least 100 codes', () => {
    expect(Object.keys(COMMON_CAUSES).length).toBeGreaterThanOrEqual(100);
  });

  it('belong to described codes', () => {
    expect(Object.keys(COMMON_CAUSES).filter((code) => !(code in GENERIC_FAULT_TEXTS))).toEqual([]);
  });
});

describe.each([
  ['specific', SPECIFIC_RANGES],
  ['subsystem', SUBSYSTEM_RANGES],
])('the %s code ranges', (_name, table) => {
  const ranges = Object.values(table).flat().sort();

  it('consist of one or two SAE codes', () => {
    const rangePattern = /^([PCBU])[0-9A-F]{4}(-\1[0-9A-F]{4})?$/;

    expect(ranges.filter((range) => !rangePattern.test(range))).toEqual([]);
  });

  it('do not overlap', () => {
    const bounds = ranges.flatMap((range) => range.split('-'));

    expect(bounds).toEqual([...new Set(bounds)].sort());
  });
});
