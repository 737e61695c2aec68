import type { AdapterKind } from '../adapter/adapterDriver';
import type { TransportKind } from '../adapter/adapterTransport';
import type { SqlExecutor } from './sqlExecutor';

export interface StoredAdapter {
  id: string;
  name: string;
  /** The result of the latest genuineness test. */
  kind: AdapterKind;
  firmware: string;
  transport: TransportKind;
  lastUsedAt: number;
}

export async function saveAdapter(executor: SqlExecutor, adapter: StoredAdapter): Promise<void> {
  const { id, name, kind, firmware, transport, lastUsedAt } = adapter;
  await executor.runStatement(
    `INSERT INTO adapters (id, name, kind, firmware, transport, last_used_at, was_ever_maker)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name,
       kind = excluded.kind,
       firmware = excluded.firmware,
       last_used_at = excluded.last_used_at,
       was_ever_maker = max(was_ever_maker, excluded.was_ever_maker)`,
    [id, name, kind, firmware, transport, lastUsedAt, Number(kind === 'maker')],
  );
}

export async function findLastAdapter(executor: SqlExecutor): Promise<StoredAdapter | null> {
  const [adapter] = await executor.selectRows<StoredAdapter>(
    `SELECT id, name, kind, firmware, transport, last_used_at AS lastUsedAt
     FROM adapters ORDER BY last_used_at DESC LIMIT 1`,
  );
  return adapter ?? null;
}

/** Whether a maker's adapter was ever connected, even if it failed a later genuineness test. */
export async function wasMakerAdapterSeen(executor: SqlExecutor): Promise<boolean> {
  const rows = await executor.selectRows('SELECT 1 FROM adapters WHERE was_ever_maker LIMIT 1');
  return rows.length > 0;
}
