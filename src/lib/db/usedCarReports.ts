import type { SqlExecutor } from './sqlExecutor';
import type { Finding } from './usedCarFindings';

export type CheckOutcome = 'finished' | 'cancelled' | 'interrupted';

export interface UsedCarReport {
  id: string;
  vehicleId: string;
  createdAt: number;
  outcome: CheckOutcome;
  findings: Finding[];
}

export interface UsedCarReportSummary {
  outcome: CheckOutcome;
  flaggedCount: number;
  passedCount: number;
  notReadCount: number;
}

type ReportRow = Omit<UsedCarReport, 'findings'> & { findingsJson: string };

const SELECT_REPORTS = `
  SELECT id, vehicle_id AS vehicleId, created_at AS createdAt, outcome,
    findings_json AS findingsJson
  FROM used_car_reports`;

function parseReport({ findingsJson, ...report }: ReportRow): UsedCarReport {
  return { ...report, findings: JSON.parse(findingsJson) as Finding[] };
}

/** Inserts the report, or updates its findings when the id exists. */
export function saveUsedCarReport(executor: SqlExecutor, report: UsedCarReport): Promise<void> {
  const { id, vehicleId, createdAt, outcome, findings } = report;
  return executor.runStatement(
    `INSERT INTO used_car_reports (id, vehicle_id, created_at, outcome, findings_json)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET findings_json = excluded.findings_json`,
    [id, vehicleId, createdAt, outcome, JSON.stringify(findings)],
  );
}

export async function findUsedCarReport(
  executor: SqlExecutor,
  reportId: string,
): Promise<UsedCarReport | null> {
  const [row] = await executor.selectRows<ReportRow>(`${SELECT_REPORTS} WHERE id = ?`, [reportId]);
  return row ? parseReport(row) : null;
}

export async function findLatestUsedCarReport(
  executor: SqlExecutor,
  vehicleId: string,
): Promise<UsedCarReport | null> {
  const sql = `${SELECT_REPORTS} WHERE vehicle_id = ? ORDER BY rowid DESC LIMIT 1`;
  const [row] = await executor.selectRows<ReportRow>(sql, [vehicleId]);
  return row ? parseReport(row) : null;
}
