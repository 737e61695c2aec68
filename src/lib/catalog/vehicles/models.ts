import { BMW_MODELS, MINI_MODELS } from '../bmw/models';
import { FORD_MODELS } from '../ford/models';
import type { MakeCode } from './makes';
import type { BodyStyle, Generation, ModelDefinition } from './modelDefinition';
import { containsGenerationLabel, createSearchKey, matchModelName } from './modelNames';
import { INFINITI_MODELS, NISSAN_MODELS } from '../nissan/models';
import { PLATFORMS, type Platform, type PlatformCode } from './platforms';
import { LEXUS_MODELS, SCION_MODELS, TOYOTA_MODELS } from '../toyota/models';
import {
  AUDI_MODELS,
  CUPRA_MODELS,
  SEAT_MODELS,
  SKODA_MODELS,
  VOLKSWAGEN_MODELS,
} from '../vag/models';
import type { FeatureGroup, VehicleProfile } from './vehicleProfile';

export const MODELS_BY_MAKE: Readonly<Record<MakeCode, readonly ModelDefinition[]>> = {
  audi: AUDI_MODELS,
  bmw: BMW_MODELS,
  cupra: CUPRA_MODELS,
  ford: FORD_MODELS,
  infiniti: INFINITI_MODELS,
  lexus: LEXUS_MODELS,
  mini: MINI_MODELS,
  nissan: NISSAN_MODELS,
  scion: SCION_MODELS,
  seat: SEAT_MODELS,
  skoda: SKODA_MODELS,
  toyota: TOYOTA_MODELS,
  volkswagen: VOLKSWAGEN_MODELS,
  other: [],
};

/** A model year can differ by one from the year of production or first registration. */
const MODEL_YEAR_TOLERANCE = 1;

/** Markets change generation up to two years apart: North America sold the Golf Mk7 until 2021. */
const CHANGEOVER_TOLERANCE_YEARS = 2;
/** The indexes of VIN positions 7 and 8. */
const VIN_MODEL_CODE = { start: 6, end: 8 };

interface CatalogModel {
  /** The catalog's spelling, such as `F-150` for a typed "f150". */
  name: string;
  bodyStyle: BodyStyle;
  /** Null when the catalog has no generation of the model for the year. */
  platform: PlatformCode | null;
}

function coversYear(generation: Generation, year: number, toleranceYears: number): boolean {
  return (
    year >= generation.firstYear - toleranceYears && year <= generation.lastYear + toleranceYears
  );
}

function hasVinCode(generation: Generation, vin: string): boolean {
  return generation.vinCodes.includes(vin.slice(VIN_MODEL_CODE.start, VIN_MODEL_CODE.end));
}

/**
 * Near a changeover the VIN decides, then a typed generation such as "Golf 7", then the year.
 * The year alone selects the generation that most cars of that year belong to. A wrong selection
 * cannot change a car, because a write first checks the identity of the module.
 */
function selectGeneration(model: ModelDefinition, profile: VehicleProfile): Generation | undefined {
  const { year } = profile;
  const candidates = model.generations.filter((generation) =>
    coversYear(generation, year, CHANGEOVER_TOLERANCE_YEARS),
  );
  const matchesByPriority = [
    candidates.filter((generation) => hasVinCode(generation, profile.vin ?? '')),
    candidates.filter((generation) => containsGenerationLabel(profile.model, generation.label)),
    candidates.filter((generation) => coversYear(generation, year, MODEL_YEAR_TOLERANCE)),
  ];
  const matches = matchesByPriority.find((generations) => generations.length > 0) ?? [];
  return matches.find((generation) => coversYear(generation, year, 0)) ?? matches[0];
}

/** The models of `make` that carried the model code of `vin` around `year`. */
export function listModelsByVin(make: MakeCode, vin: string, year: number): ModelDefinition[] {
  return MODELS_BY_MAKE[make].filter(({ generations }) =>
    generations.some(
      (generation) =>
        hasVinCode(generation, vin) && coversYear(generation, year, CHANGEOVER_TOLERANCE_YEARS),
    ),
  );
}

/** Returns null when the typed model is not in the catalog. */
export function findModel(profile: VehicleProfile): CatalogModel | null {
  const namedModel = matchModelName(MODELS_BY_MAKE[profile.make], profile.model);
  if (!namedModel) return null;
  // The VIN can identify a variant on another platform, such as the North American Passat.
  const vinModels = listModelsByVin(profile.make, profile.vin ?? '', profile.year);
  const model = vinModels.find(({ name }) => name.startsWith(namedModel.name)) ?? namedModel;
  const platform = selectGeneration(model, profile)?.platform ?? null;
  return { name: model.name, bodyStyle: model.bodyStyle, platform };
}

/**
 * Returns null for an unknown model or year. Such a car still gets the reads of its family
 * (`getFamily`), and no setting or commanded procedure.
 */
export function getPlatform(profile: VehicleProfile): Platform | null {
  const code = findModel(profile)?.platform;
  return code ? { code, ...PLATFORMS[code] } : null;
}

/** An unknown model counts as most of the cars that its make built in that year. */
export function requiresMakerAdapter(profile: VehicleProfile, group: FeatureGroup): boolean {
  const platform = getPlatform(profile);
  if (platform) return platform.adapterRequired.includes(group);
  const generations = MODELS_BY_MAKE[profile.make]
    .flatMap((model) => model.generations)
    .filter((generation) => coversYear(generation, profile.year, 0));
  const gatedGenerations = generations.filter((generation) =>
    PLATFORMS[generation.platform].adapterRequired.some((gatedGroup) => gatedGroup === group),
  );
  return gatedGenerations.length > generations.length / 2;
}

/** The model names of `make` that complete or match `typedModel`; all of them for empty text. */
export function listModelNames(make: MakeCode, typedModel = ''): string[] {
  const models = MODELS_BY_MAKE[make];
  const searchKey = createSearchKey(typedModel);
  const namedModel = matchModelName(models, typedModel);
  return models
    .filter((model) => model === namedModel || createSearchKey(model.name).startsWith(searchKey))
    .map((model) => model.name);
}

/** Gives a leading model name the catalog's spelling and keeps the rest: "golf 7" is "Golf 7". */
export function normalizeModelName(make: MakeCode, typedModel: string): string {
  const words = typedModel.split(' ');
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const searchKey = createSearchKey(words.slice(0, wordCount).join(' '));
    const model = MODELS_BY_MAKE[make].find(({ name }) => createSearchKey(name) === searchKey);
    if (model) return [model.name, ...words.slice(wordCount)].join(' ');
  }
  return typedModel;
}

/** Selects the artwork of a vehicle. An unknown model is drawn as a sedan. */
export function getBodyStyle(profile: VehicleProfile): BodyStyle {
  return findModel(profile)?.bodyStyle ?? 'sedan';
}
