import type { AdapterKind } from '../adapter/adapterDriver';
import type { ObdProtocol } from '../protocol/obdProtocol';
import type { SqlExecutor } from './sqlExecutor';

export interface ModulePids {
  sourceId: number;
  supportedPids: readonly number[];
}

/** What one adapter found out about one car. */
export interface CachedConnection {
  adapterId: string;
  /** All cars without a VIN share one entry. */
  vin: string | null;
  firmware: string;
  adapterKind: AdapterKind;
  protocol: ObdProtocol;
  emissionModules: readonly ModulePids[];
  connectedAt: number;
}

type CachedConnectionRow = Omit<CachedConnection, 'emissionModules'> & { modulesJson: string };

/** The latest connection comes first. */
export async function listCachedConnections(
  executor: SqlExecutor,
  adapterId: string,
): Promise<CachedConnection[]> {
  const rows = await executor.selectRows<CachedConnectionRow>(
    `SELECT adapter_id AS adapterId, NULLIF(vin, '') AS vin, firmware,
            adapter_kind AS adapterKind, protocol,
            emission_modules_json AS modulesJson, connected_at AS connectedAt
     FROM connection_cache WHERE adapter_id = ? ORDER BY connected_at DESC`,
    [adapterId],
  );
  return rows.map(({ modulesJson, ...row }) => ({
    ...row,
    emissionModules: JSON.parse(modulesJson) as ModulePids[],
  }));
}

export async function saveCachedConnection(
  executor: SqlExecutor,
  connection: CachedConnection,
): Promise<void> {
  const { adapterId, vin, firmware, adapterKind, protocol, connectedAt } = connection;
  const modulesJson = JSON.stringify(connection.emissionModules, ['sourceId', 'supportedPids']);
  await executor.runStatement(
    `INSERT OR REPLACE INTO connection_cache
       (adapter_id, vin, firmware, adapter_kind, protocol, emission_modules_json, connected_at)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [adapterId, vin ?? '', firmware, adapterKind, protocol, modulesJson, connectedAt],
  );
}
