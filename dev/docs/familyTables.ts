import { getCompatibility } from '@/lib/catalog/compatibility';
import type { Evidence } from '@/lib/catalog/evidence';
import { MAKES, type FamilyCode, type SupportedMakeCode } from '@/lib/catalog/vehicles/makes';
import { IN_PRODUCTION, type Generation } from '@/lib/catalog/vehicles/modelDefinition';
import type { ModelRange } from '@/lib/catalog/vehicles/modelRange';
import { MODELS_BY_MAKE } from '@/lib/catalog/vehicles/models';
import { PLATFORMS, type PlatformCode } from '@/lib/catalog/vehicles/platforms';
import { MODES_BY_KIND } from '@/lib/catalog/procedures/procedureBinding';
import { PROCEDURE_BINDINGS, PROCEDURES_BY_FAMILY } from '@/lib/catalog/procedures/procedures';
import { SETTINGS } from '@/lib/catalog/coding/settings';
import type { FeatureGroup } from '@/lib/catalog/vehicles/vehicleProfile';
import { groupBy } from '@/lib/groupBy';
import { createMessageFormatter } from '@/lib/i18n/messageFormatter';

import { PLATFORM_NAMES } from './platformNames';

/** The first row is the header. */
export type Table = string[][];

type ModelGeneration = Generation & { make: SupportedMakeCode; model: string };

/** In the order of the platform table's columns. */
const COLUMN_GROUPS: readonly FeatureGroup[] = [
  'diagnostics',
  'liveData',
  'customizations',
  'service',
];

const formatMessage = createMessageFormatter('en');

export function listMakes(family: FamilyCode): SupportedMakeCode[] {
  return (Object.keys(MAKES) as SupportedMakeCode[]).filter(
    (make) => MAKES[make].family === family,
  );
}

function listPlatforms(family: FamilyCode): PlatformCode[] {
  return (Object.keys(PLATFORMS) as PlatformCode[]).filter(
    (code) => PLATFORMS[code].family === family,
  );
}

function listGenerations(platform: PlatformCode): ModelGeneration[] {
  return listMakes(PLATFORMS[platform].family)
    .flatMap((make) => MODELS_BY_MAKE[make].map((model) => ({ make, ...model })))
    .flatMap(({ make, name, generations }) =>
      generations.map((entry) => ({ ...entry, make, model: name })),
    )
    .filter((generation) => generation.platform === platform);
}

function formatInterval(first: number, last: number): string {
  return first === last ? String(first) : `${first}–${last === IN_PRODUCTION ? '' : last}`;
}

/** The lowest and the highest count among the models and fuels of `platform`. */
function formatItemCount(platform: PlatformCode, group: FeatureGroup): string {
  const results = listGenerations(platform).flatMap(({ make, model, firstYear: year }) =>
    (['petrol', 'diesel'] as const).map(
      (fuel) => getCompatibility({ make, model, year, fuel }, PROCEDURE_BINDINGS).groups[group],
    ),
  );
  const counts = results.map(({ itemCount }) => itemCount);
  const suffix = results.some(({ requiresMakerAdapter }) => requiresMakerAdapter) ? ' †' : '';
  return formatInterval(Math.min(...counts), Math.max(...counts)) + suffix;
}

function formatRange({ platform, make, model, firstYear, lastYear }: ModelRange): string {
  const restrictions = [
    make && make !== 'other' && MAKES[make].name,
    model,
    firstYear && `from ${firstYear}`,
    lastYear && `to ${lastYear}`,
  ].filter(Boolean);
  const name = PLATFORM_NAMES[platform];
  return restrictions.length > 0 ? `${name} (${restrictions.join(' ')})` : name;
}

function formatSource(source: string): string {
  if (source.startsWith('http')) return `[${new URL(source).hostname}](${source})`;
  return `[${source}](https://github.com/${source})`;
}

function formatScope({
  ranges,
  evidence,
}: {
  ranges: readonly ModelRange[];
  evidence: Evidence;
}): string[] {
  return [
    ranges.map(formatRange).join(', '),
    evidence.exception ? `${evidence.grade} ‡` : evidence.grade,
    evidence.sources.map(formatSource).join(', '),
  ];
}

function isInFamily(ranges: readonly ModelRange[], family: FamilyCode): boolean {
  return ranges.some(({ platform }) => PLATFORMS[platform].family === family);
}

export function createPlatformTable(family: FamilyCode): Table {
  return [
    ['Platform', 'Modules scanned', 'Live parameters', 'Settings', 'Procedures'],
    ...listPlatforms(family).map((platform) => [
      PLATFORM_NAMES[platform],
      ...COLUMN_GROUPS.map((group) => formatItemCount(platform, group)),
    ]),
  ];
}

export function createProcedureTable(family: FamilyCode): Table {
  const rows = PROCEDURES_BY_FAMILY[family].flatMap((procedure) => {
    const name = formatMessage(`procedures.flows.${procedure}.name`);
    const bindings = PROCEDURE_BINDINGS.filter(
      (binding) => binding.procedure === procedure && isInFamily(binding.ranges, family),
    );
    if (bindings.length === 0) {
      return [[name, formatMessage('compatibility.notAvailableYet'), '', '', '']];
    }
    return bindings.map((binding) => {
      const isByHandbook = binding.kind === 'manualReset' && binding.method === 'handbook';
      const mode = formatMessage(`service.modes.${MODES_BY_KIND[binding.kind]}`);
      return [
        name,
        isByHandbook ? `${mode}, by the owner's manual` : mode,
        ...formatScope(binding),
      ];
    });
  });
  return [['Procedure', 'Method', 'Cars', 'Evidence', 'Sources'], ...rows];
}

/** Settings of one module with the same cars and evidence share a row. */
export function createSettingTable(family: FamilyCode): Table {
  const settings = SETTINGS.filter(({ ranges }) => isInFamily(ranges, family)).map((setting) => ({
    name: formatMessage(`carSettings.${setting.name}.title`),
    cells: [formatMessage(`modules.${setting.record.moduleKind}`), ...formatScope(setting)],
  }));
  const rows = groupBy(settings, ({ cells }) => cells.join()).map((group) => [
    [...new Set(group.map(({ name }) => name))].join('; '),
    ...group[0].cells,
  ]);
  return [['Settings', 'Module', 'Cars', 'Evidence', 'Sources'], ...rows];
}

export function createModelTable(family: FamilyCode): Table {
  const rows = listPlatforms(family).flatMap((platform) =>
    groupBy(listGenerations(platform), ({ make }) => make).map((generations) => [
      PLATFORM_NAMES[platform],
      MAKES[generations[0].make].name,
      generations
        .map(({ model, firstYear, lastYear }) => `${model} ${formatInterval(firstYear, lastYear)}`)
        .join(', '),
    ]),
  );
  return [['Platform', 'Make', 'Models'], ...rows];
}
