export const LANGUAGES = ['en', 'pl'] as const;
export type Language = (typeof LANGUAGES)[number];

interface EnglishPluralForms {
  one: string;
  other: string;
}

/** `other` is the form for fractions, as in "1,5 dnia". */
interface PolishPluralForms {
  one: string;
  few: string;
  many: string;
  other: string;
}

/** The keys of `EnglishMessages`, with all four Polish forms required for each plural. */
export type PolishMessages<EnglishMessages> = {
  [Key in keyof EnglishMessages]: EnglishMessages[Key] extends string
    ? string
    : EnglishMessages[Key] extends EnglishPluralForms
      ? PolishPluralForms
      : PolishMessages<EnglishMessages[Key]>;
};

/** The dotted path of each message in `Messages`, such as `garage.empty.title`. */
export type MessagePath<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | EnglishPluralForms
    ? Key
    : `${Key}.${MessagePath<Messages[Key]>}`;
}[keyof Messages & string];
