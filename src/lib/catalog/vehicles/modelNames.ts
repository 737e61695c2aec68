import { normalizeSearchText } from '../../i18n/normalizeSearchText';
import type { ModelDefinition } from './modelDefinition';

const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii'];

/** BMW's development codes, such as E90, which owners use in place of the model name. */
const DEVELOPMENT_CODE_PATTERN = /^[EFGRU]\d\d$/;

/**
 * Splits `text` into lower-case words and numbers without diacritics or punctuation. A decimal
 * number is one token, so that the engine size in "Leon 2.0" is not read as a generation.
 */
function splitIntoTokens(text: string): string[] {
  return normalizeSearchText(text).match(/\d+(?:[.,]\d+)?|[a-z]+/g) ?? [];
}

/** The form in which names are compared: "F-150", "f150" and " F 150 " all give `f150`. */
export function createSearchKey(text: string): string {
  return splitIntoTokens(text).join('');
}

/** The search key of each run of consecutive tokens: leftmost first, then longest first. */
function listPhraseKeys(text: string): string[] {
  const tokens = splitIntoTokens(text);
  const phraseKeys: string[] = [];
  for (let startIndex = 0; startIndex < tokens.length; startIndex++) {
    for (let endIndex = tokens.length; endIndex > startIndex; endIndex--) {
      phraseKeys.push(tokens.slice(startIndex, endIndex).join(''));
    }
  }
  return phraseKeys;
}

function hasName(model: ModelDefinition, searchKey: string): boolean {
  return [model.name, ...model.aliases].some((name) =>
    typeof name === 'string' ? createSearchKey(name) === searchKey : name.test(searchKey),
  );
}

/** True when `typedModel` contains `label`. "Mk7" is also matched by "7", "VII" and "Mk7.5". */
export function containsGenerationLabel(typedModel: string, label: string | null): boolean {
  if (label === null) return false;
  const markNumber = /^Mk(\d)$/.exec(label)?.[1];
  const labelKeys = markNumber
    ? [markNumber, ROMAN_NUMERALS[Number(markNumber) - 1], `mk${markNumber}.5`]
    : [createSearchKey(label)];
  return listPhraseKeys(typedModel).some((phraseKey) => labelKeys.includes(phraseKey));
}

/** Finds the model that `typedModel` names, ignoring a make, trim or engine around the name. */
export function matchModelName(
  models: readonly ModelDefinition[],
  typedModel: string,
): ModelDefinition | undefined {
  for (const phraseKey of listPhraseKeys(typedModel)) {
    const namedModel = models.find((model) => hasName(model, phraseKey));
    if (namedModel) return namedModel;
  }
  return models.find(({ generations }) =>
    generations.some(
      ({ label }) =>
        DEVELOPMENT_CODE_PATTERN.test(label ?? '') && containsGenerationLabel(typedModel, label),
    ),
  );
}
