import { faultTerms as englishFaultTerms } from '../../i18n/en/faultTerms';
import type { Language } from '../../i18n/messageTypes';
import { faultTerms as polishFaultTerms } from '../../i18n/pl/faultTerms';
import type { FaultCategory } from './guidanceRules';

type FaultTerms = typeof englishFaultTerms;
type SentenceId = keyof FaultTerms['sentences'];
type ComponentId = keyof FaultTerms['components'];
type PositionId = keyof FaultTerms['positions'];
export type FailureId = keyof FaultTerms['failures'];

/** The letter or number that distinguishes equal components: `A`, `2`, or a pair such as `A/B`. */
type Designator = Uppercase<string>;

type Qualifier = PositionId | Designator;

/** A whole sentence, or the terms of "Component designator (positions): failure". */
export type FaultText = SentenceId | readonly [ComponentId, FailureId, ...Qualifier[]];

export type FaultTextTable = Readonly<Record<string, FaultText>>;

/** The codes of one family, grouped by the category that selects their guidance. */
export type MakerFaultCodes = Readonly<Partial<Record<FaultCategory, FaultTextTable>>>;

export const FAULT_TERMS: Readonly<Record<Language, FaultTerms>> = {
  en: englishFaultTerms,
  pl: polishFaultTerms,
};

function isPosition(qualifier: Qualifier): qualifier is PositionId {
  return qualifier in englishFaultTerms.positions;
}

/** No term inflects another in this pattern, so each Polish term needs only one form. */
export function formatFaultText(text: FaultText, language: Language): string {
  const terms = FAULT_TERMS[language];
  if (typeof text === 'string') return terms.sentences[text];

  const [componentId, failureId, ...qualifiers] = text;
  const designators = qualifiers.filter((qualifier) => !isPosition(qualifier));
  const subject = [terms.components[componentId]];
  const details = qualifiers.filter(isPosition).map((positionId) => terms.positions[positionId]);
  // A Polish term starts with its head noun, so a trailing designator would label the wrong noun.
  if (language === 'pl') details.unshift(...designators);
  else subject.push(...designators);
  if (details.length > 0) subject.push(`(${details.join(', ')})`);
  return `${subject.join(' ')}: ${terms.failures[failureId]}`;
}
