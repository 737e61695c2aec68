import { saveHistoryEntry } from '../../db/historyEntries';
import { insertSnapshot, type Snapshot } from '../../db/snapshots';
import type { OperationContext } from '../operationContext';
import type { LiveParameter } from './liveParameter';
import type { SeriesById } from './sampleSeries';

/** Stores the current value of each of `parameters`. A stale or missing value is left out. */
export async function saveSnapshot(
  { database, clock, createUuid }: OperationContext,
  vehicleId: string,
  parameters: readonly LiveParameter[],
  seriesById: SeriesById,
): Promise<Snapshot> {
  const values: Snapshot['values'] = [];
  let latestTimeMs = -Infinity;
  for (const { id, quantity, unit, module } of parameters) {
    const sample = seriesById[id]?.samples.at(-1);
    if (!sample || sample.value === null) continue;
    values.push({ paramId: id, quantity, moduleKind: module.kind, value: sample.value, unit });
    latestTimeMs = Math.max(latestTimeMs, sample.timeMs);
  }
  if (values.length === 0) {
    throw new Error(`None of the ${parameters.length} parameters has a current value`);
  }

  // While polling is paused, the values are older than this call.
  const takenAt = Math.round(clock.getTimeMs() - (clock.getMonotonicTimeMs() - latestTimeMs));
  const snapshot = { id: createUuid(), vehicleId, takenAt, values };
  await database.runTransaction(async (transaction) => {
    await insertSnapshot(transaction, snapshot);
    const summary = { quantities: values.map(({ quantity }) => quantity) };
    await saveHistoryEntry(transaction, {
      id: snapshot.id,
      vehicleId,
      kind: 'snapshot',
      createdAt: takenAt,
      summary,
    });
  });
  return snapshot;
}
