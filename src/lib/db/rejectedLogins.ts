import type { SqlExecutor, SqlValue } from './sqlExecutor';

interface ModuleLogin {
  vehicleId: string;
  moduleAddress: string;
  partNumber: string | null;
  loginCode: number;
}

function listKeyValues(login: ModuleLogin): SqlValue[] {
  return [login.vehicleId, login.moduleAddress, login.partNumber ?? '', login.loginCode];
}

export async function saveRejectedLogin(executor: SqlExecutor, login: ModuleLogin): Promise<void> {
  await executor.runStatement(
    `INSERT OR IGNORE INTO rejected_logins (vehicle_id, module_address, part_number, login_code)
     VALUES (?, ?, ?, ?)`,
    listKeyValues(login),
  );
}

export async function wasLoginRejected(
  executor: SqlExecutor,
  login: ModuleLogin,
): Promise<boolean> {
  const rows = await executor.selectRows(
    `SELECT 1 FROM rejected_logins
     WHERE vehicle_id = ? AND module_address = ? AND part_number = ? AND login_code = ?`,
    listKeyValues(login),
  );
  return rows.length > 0;
}
