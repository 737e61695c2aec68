const SPACE_AFTER_SHORT_WORD = /(?<=(?:^|\s)[aiouwz]) /gi;
const NO_BREAK_SPACE = '\u00a0';

/** Prevents a line break after a one-letter word, which Polish typography does not allow. */
export function bindShortWords(text: string): string {
  return text.replace(SPACE_AFTER_SHORT_WORD, NO_BREAK_SPACE);
}
