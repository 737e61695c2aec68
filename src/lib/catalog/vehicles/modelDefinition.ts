import type { PlatformCode } from './platforms';

export type BodyStyle = 'hatchback' | 'sedan' | 'suv' | 'pickup';

/** The `lastYear` of a generation that is still built. */
export const IN_PRODUCTION = Number.POSITIVE_INFINITY;

/**
 * The generations of a model do not overlap: a changeover year is listed under the generation that
 * most cars of that year belong to. `label` is what owners call the generation, such as Mk7 or E90.
 * `vinCodes` are VIN positions 7 and 8, which identify the model in the Volkswagen group.
 */
type GenerationRow = readonly [
  firstYear: number,
  lastYear: number,
  platform: PlatformCode,
  label?: string,
  ...vinCodes: string[],
];

export interface Generation {
  firstYear: number;
  lastYear: number;
  platform: PlatformCode;
  label: string | null;
  vinCodes: readonly string[];
}

export interface ModelDefinition {
  name: string;
  bodyStyle: BodyStyle;
  generations: readonly Generation[];
  /** Other names. A pattern is tested against lower-case text without spaces or punctuation. */
  aliases: readonly (string | RegExp)[];
}

export function defineModel(
  name: string,
  bodyStyle: BodyStyle,
  generationRows: readonly GenerationRow[],
  aliases: ModelDefinition['aliases'] = [],
): ModelDefinition {
  const generations = generationRows.map(([firstYear, lastYear, platform, label, ...vinCodes]) => ({
    firstYear,
    lastYear,
    platform,
    label: label ?? null,
    vinCodes,
  }));
  return { name, bodyStyle, generations, aliases };
}
