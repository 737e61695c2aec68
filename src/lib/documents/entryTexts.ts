import type { HistoryEntry } from '../db/historyEntries';
import type { ProcedureSummary } from '../db/procedureRuns';
import type { ScanSummary } from '../db/scans';
import type { SnapshotSummary } from '../db/snapshots';
import type { UsedCarReportSummary } from '../db/usedCarReports';
import type { WriteSummary } from '../db/writeJournal';
import type { Localizer } from '../i18n/localizer';
import type { DocumentStatus } from './exportDocument';
import { describeRunReason, describeRunState } from './procedureTexts';
import { formatReportSummary, RESULT_TONES } from './usedCarReport/reportTexts';
import { describeWriteOutcome, formatWriteChange, formatWriteTitle } from './writeTexts';

interface EntryDescription {
  title: string;
  detail: string | null;
  status: DocumentStatus | null;
}

/** Only a complete scan that cleared nothing can read "No faults". */
export function describeScanStatus(
  { formatMessage }: Localizer,
  { faultCount, clearedFaultCount, isComplete }: ScanSummary,
): DocumentStatus {
  if (faultCount > 0) {
    return { tone: 'danger', label: formatMessage('garage.scan.faults', { count: faultCount }) };
  }
  if (clearedFaultCount > 0) {
    return { tone: 'warning', label: formatMessage('garage.scan.cleared') };
  }
  return isComplete
    ? { tone: 'success', label: formatMessage('garage.scan.noFaults') }
    : { tone: 'warning', label: formatMessage('garage.scan.partial') };
}

function formatScanDetail(
  { formatMessage }: Localizer,
  { clearedFaultCount, newFaultCount }: ScanSummary,
): string | null {
  if (clearedFaultCount > 0) {
    return formatMessage('history.scan.clearedCount', { count: clearedFaultCount });
  }
  return newFaultCount ? formatMessage('history.scan.newFaults', { count: newFaultCount }) : null;
}

function describeScan(localizer: Localizer, summary: ScanSummary): EntryDescription {
  const { formatMessage } = localizer;
  return {
    title: formatMessage(summary.isComplete ? 'history.scan.fullTitle' : 'history.scan.title'),
    detail: formatScanDetail(localizer, summary),
    status: describeScanStatus(localizer, summary),
  };
}

function describeWrite({ formatMessage }: Localizer, summary: WriteSummary): EntryDescription {
  return {
    title: formatWriteTitle(formatMessage, summary),
    detail:
      formatWriteChange(formatMessage, summary) ?? formatMessage(`modules.${summary.moduleKind}`),
    status: describeWriteOutcome(formatMessage, summary.outcome),
  };
}

function formatRunDetail(
  localizer: Localizer,
  { state, reason, durationMs }: ProcedureSummary,
): string | null {
  if (state === 'aborted' && durationMs !== null) {
    const duration = localizer.formatDuration(durationMs);
    return localizer.formatMessage('history.procedure.abortedAfter', { duration });
  }
  return reason && describeRunReason(localizer, reason).title;
}

function describeProcedure(localizer: Localizer, summary: ProcedureSummary): EntryDescription {
  return {
    title: localizer.formatMessage(`procedures.flows.${summary.procedure}.name`),
    detail: formatRunDetail(localizer, summary),
    status: describeRunState(localizer, summary.state),
  };
}

function describeSnapshot(
  { formatMessage }: Localizer,
  { quantities }: SnapshotSummary,
): EntryDescription {
  return {
    title: formatMessage('liveData.snapshot.title'),
    detail: formatMessage('history.snapshot.valueCount', { count: quantities.length }),
    status: null,
  };
}

function describeUsedCarCheck(
  localizer: Localizer,
  summary: UsedCarReportSummary,
): EntryDescription {
  const { formatMessage } = localizer;
  const { result, counts } = formatReportSummary(localizer, summary);
  const label = formatMessage(`history.usedCarCheck.${result}`, { count: summary.flaggedCount });
  return {
    title: formatMessage('usedCar.title'),
    detail: counts,
    status: { label, tone: RESULT_TONES[result] },
  };
}

/** The texts of a History row. `title` also heads the entry's detail screen and its export. */
export function describeEntry(localizer: Localizer, entry: HistoryEntry): EntryDescription {
  switch (entry.kind) {
    case 'scan':
      return describeScan(localizer, entry.summary);
    case 'write':
      return describeWrite(localizer, entry.summary);
    case 'procedure':
      return describeProcedure(localizer, entry.summary);
    case 'snapshot':
      return describeSnapshot(localizer, entry.summary);
    case 'usedCarCheck':
      return describeUsedCarCheck(localizer, entry.summary);
  }
}
