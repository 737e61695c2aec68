import { MAKES, type FamilyCode } from '@/lib/catalog/vehicles/makes';

import {
  createModelTable,
  createPlatformTable,
  createProcedureTable,
  createSettingTable,
  listMakes,
  type Table,
} from './familyTables';

export const SUPPORTED_CARS_PATH = 'docs/supported-cars.md';

const INTRODUCTION = `# Supported cars

\`npm run docs:generate\` writes this page from the production catalog, and a test fails when it is
stale. It lists what the app will ask a car for. Equipment varies, and none of it has been run on a
real car by this app: the tests use a simulator.

Any other make, and any car from before CAN, gets generic OBD-II: engine faults and standard live
data. Detailed ECU information counts as one procedure on every car. A count that is a range depends
on the model and the fuel.

| Evidence | Meaning |
| --- | --- |
| recorded | A capture from a real car shows it |
| documented | A tool used on real cars, a maintained reference or a manual states it |
| reported | One post, a second-hand citation or untested code |

Diagnostics and live data only read, apart from the standard request that clears faults. They carry
no grade, and each file in \`src/lib/catalog/<family>/\` names its sources. A setting or an automatic
procedure needs recorded or documented evidence. A guided procedure sends nothing that changes the
car, so reported evidence is enough. Where several rows of a procedure include a car, the first one
applies.

† Requires the maker's adapter.

‡ The write is inferred or has weaker evidence. It ships because the record is read, backed up and
read back.`;

/** A table without rows is left out. */
function formatSection(heading: string, [header = [], ...rows]: Table): string[] {
  if (rows.length === 0) return [];
  const lines = [header, header.map(() => '---'), ...rows].map(
    (cells) => `| ${cells.join(' | ')} |`,
  );
  return [heading, lines.join('\n')];
}

function formatFamily(family: FamilyCode): string[] {
  const makeNames = listMakes(family).map((make) => MAKES[make].name);
  return [
    ...formatSection(`## ${makeNames.join(', ')}`, createPlatformTable(family)),
    ...formatSection('### Procedures', createProcedureTable(family)),
    ...formatSection('### Settings', createSettingTable(family)),
    ...formatSection('### Models', createModelTable(family)),
  ];
}

export function createSupportedCarsPage(): string {
  const families = new Set(Object.values(MAKES).map(({ family }) => family));
  return `${[INTRODUCTION, ...[...families].flatMap(formatFamily)].join('\n\n')}\n`;
}
