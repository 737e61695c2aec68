import { MODES_BY_KIND } from '@/lib/catalog/procedures/procedureBinding';
import { createDatabase } from '@/lib/db/database';
import { describeError } from '@/lib/i18n/describeError';

import { ADAPTER_MODELS, type AdapterModelId } from '../../simulator/adapterModels';
import type { LinkFaultKind } from '../../simulator/linkFaults';
import { copyAllRows, readAllTables } from '../../support/memoryDatabase';
import { openSchemaFixture, STORED_VEHICLE_ID } from '../../support/schemaFixtures';
import {
  connectAdapter,
  OPERATIONS,
  type Fixture,
  type Outcome,
  type PrepareOperation,
} from './operationCases';

/** Their defects have workarounds, so they must give the whole result. */
const WORKING_MODELS: AdapterModelId[] = [
  'telltaleLink',
  'goodClone',
  'rejectsResponseCount',
  'noisy',
];
const LIMITED_MODELS: AdapterModelId[] = ['fake', 'formatsRawFrames', 'sendsTwoRequestBytes'];
const LINK_FAULT_KINDS: LinkFaultKind[] = [
  'dropLink',
  'lowVoltageReset',
  'noReply',
  'lateReply',
  'bufferFull',
];

/** Every connection rewrites its rows in these. */
const CACHE_TABLE_NAMES = ['adapters', 'connection_cache'];

const storedDatabase = createDatabase(() => openSchemaFixture(7));

/** The rows of another vehicle, and the backups and history of the connected one. */
async function listStoredRows({ database }: Fixture, includesOwnRows: boolean) {
  return Object.entries(await readAllTables(database))
    .filter(([tableName]) => !CACHE_TABLE_NAMES.includes(tableName))
    .flatMap(([tableName, rows]) => rows.map((row) => `${tableName} ${JSON.stringify(row)}`))
    .filter(
      (row) =>
        row.includes(STORED_VEHICLE_ID) ||
        (includesOwnRows && /^(backups|history_entries)/.test(row)),
    );
}

/**
 * Makes each written row need a new page, and counts them in the table `ballast`. Without it a small
 * row fits into the free space of an existing page, whatever `max_page_count` is.
 */
async function addBallastTriggers({ database }: Fixture) {
  const triggers = Object.keys(await readAllTables(database)).flatMap((tableName) =>
    ['INSERT', 'UPDATE'].map(
      (event) => `CREATE TRIGGER ballast_${event}_${tableName} AFTER ${event} ON ${tableName}
        BEGIN INSERT INTO ballast VALUES (zeroblob(4600)); END;`,
    ),
  );
  await database.executeScript(`CREATE TABLE ballast (bytes BLOB); ${triggers.join('')}`);
}

async function getPageCount({ database }: Fixture) {
  const [row] = await database.selectRows<{ page_count: number }>('PRAGMA page_count');
  return row?.page_count ?? 0;
}

async function limitStorage(fixture: Fixture, freePageCount: number) {
  await addBallastTriggers(fixture);
  await fixture.database.executeScript('VACUUM');
  const maxPageCount = (await getPageCount(fixture)) + freePageCount;
  await fixture.database.executeScript(`PRAGMA max_page_count = ${maxPageCount}`);
}

/** A hang makes the virtual clock throw, which is an `unexpected` failure. */
async function runCase(
  prepareOperation: PrepareOperation,
  applyCondition: (fixture: Fixture) => unknown,
) {
  const { fixture, runOperation } = await prepareOperation();
  const { database, transport, request } = fixture;
  await database.executeScript('DELETE FROM connection_cache');
  await copyAllRows(storedDatabase, database);
  await applyCondition(fixture);
  const rowsBefore = await listStoredRows(
    fixture,
    prepareOperation !== OPERATIONS['delete vehicle'],
  );
  const initialPageCount = await getPageCount(fixture);
  transport.commandLog.length = 0;

  const { facts, failure = null } = await runOperation().catch((error: unknown): Outcome => {
    const { kind } = describeError(error);
    if (kind === 'unexpected') throw error;
    return { facts: [], failure: kind };
  });

  const rowsAfter = await listStoredRows(fixture, true);
  return {
    facts: new Set(facts),
    failure,
    lostRows: rowsBefore.filter((row) => !rowsAfter.includes(row)),
    isLockHeld: request.connection.getState().activity !== null,
    commandCount: transport.commandLog.length,
    addedPageCount: (await getPageCount(fixture)) - initialPageCount,
  };
}

test('every adapter model that can connect is a case', () => {
  expect(['genuine', 'noPrompt', ...WORKING_MODELS, ...LIMITED_MODELS].sort()).toEqual(
    Object.keys(ADAPTER_MODELS).sort(),
  );
});

test('every kind of procedure is a case', () => {
  expect(Object.keys(OPERATIONS)).toEqual(expect.arrayContaining(Object.keys(MODES_BY_KIND)));
});

describe.each(Object.entries(OPERATIONS))('%s', (_name, prepareOperation) => {
  type CaseResult = Awaited<ReturnType<typeof runCase>>;
  let expected: CaseResult;

  beforeAll(async () => {
    expected = await runCase(prepareOperation, (fixture) => limitStorage(fixture, 100_000));
  });

  /** Empty when `result` claims only what a faultless run does, and explains any failure. */
  function listViolations({ facts, failure, lostRows, isLockHeld }: CaseResult) {
    return [
      ...[...facts].filter((fact) => !expected.facts.has(fact)).map((fact) => `invented ${fact}`),
      ...lostRows.map((row) => `lost ${row}`),
      ...(failure === 'unexpected' ? ['unexplained failure'] : []),
      ...(isLockHeld ? ['connection lock held'] : []),
    ];
  }

  it('succeeds without a fault', () => {
    expect(expected).toMatchObject({ failure: null, lostRows: [] });
    expect(expected.facts.size).toBeGreaterThan(0);
  });

  it.each(WORKING_MODELS)('gives the same result with adapter %s', async (modelId) => {
    const { facts, failure } = await runCase(prepareOperation, (fixture) =>
      connectAdapter(fixture, modelId),
    );

    expect({ facts, failure }).toEqual({ facts: expected.facts, failure: null });
  });

  it.each(LIMITED_MODELS)('degrades safely with adapter %s', async (modelId) => {
    const result = await runCase(prepareOperation, (fixture) => connectAdapter(fixture, modelId));

    expect(listViolations(result)).toEqual([]);
  });

  it.each(LINK_FAULT_KINDS)('degrades safely with fault %s halfway', async (kind) => {
    const commandIndex = Math.floor(expected.commandCount / 2);

    const result = await runCase(prepareOperation, ({ transport }) =>
      transport.injectFault({ kind, timing: 'after', commandIndex }),
    );

    expect(listViolations(result)).toEqual([]);
  });

  it('degrades safely with an adapter that stays silent', async () => {
    const result = await runCase(prepareOperation, ({ transport }) => (transport.isSilent = true));

    expect(listViolations(result)).toEqual([]);
  });

  it.each([0, 0.5, 0.99])(
    'succeeds or reports full storage with %d of the space that it needs',
    async (share) => {
      const freePageCount = Math.floor(expected.addedPageCount * share);

      const result = await runCase(prepareOperation, (fixture) =>
        limitStorage(fixture, freePageCount),
      );

      expect(listViolations(result)).toEqual([]);
      expect(['storageFull', expected.facts]).toContainEqual(result.failure ?? result.facts);
    },
  );
});
