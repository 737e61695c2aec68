import type { Finding, FindingResult } from '../../db/usedCarFindings';
import type { UsedCarReportSummary } from '../../db/usedCarReports';
import type { Localizer } from '../../i18n/localizer';
import { getMaxDriftKm } from '../../operations/usedCarReport/checks/mileage';
import type { DocumentTone } from '../exportDocument';
import { formatEvidence, type EvidenceText } from './evidenceTexts';
import { formatSummaryDetail } from './formatSummaryDetail';

interface FindingText {
  title: string;
  status: string;
  /** One line. */
  summary: string;
  explanation: string;
  evidence: EvidenceText[];
  question: string;
}

interface ReportSummaryText {
  /** `passed` only when every check has passed. */
  result: FindingResult;
  numeral: string;
  /** Continues the numeral, as in "things to ask the seller". */
  title: string;
  /** "3 passed · 1 could not be read". Empty when every check has passed. */
  counts: string;
  /** Null for a check that finished. */
  warning: string | null;
}

export const RESULT_TONES: Readonly<Record<FindingResult, DocumentTone>> = {
  flagged: 'danger',
  passed: 'success',
  notRead: 'neutral',
};

/** Only a mileage that does not match is red. Other flags are questions, and yellow. */
export function getFindingTone({ checkId, result }: Finding): DocumentTone {
  return result === 'flagged' && checkId !== 'mileage' ? 'warning' : RESULT_TONES[result];
}

/** The value of the `%{drift}` placeholder, which only explanations of a mileage have. */
function formatMaxDrift({ formatMeasurement }: Localizer, finding: Finding): string {
  if (finding.checkId !== 'mileage' || finding.dashboardKm === null) return '';
  return formatMeasurement({ value: getMaxDriftKm(finding.dashboardKm), unit: 'km' }, 0);
}

export function formatFinding(localizer: Localizer, finding: Finding): FindingText {
  const { formatMessage } = localizer;
  const { checkId, result, reason } = finding;
  const drift = formatMaxDrift(localizer, finding);
  const detail = formatSummaryDetail(localizer, finding);
  return {
    title: formatMessage(`usedCar.checks.${checkId}.title`),
    status: formatMessage(`usedCar.${checkId === 'mileage' ? 'mileage' : 'results'}.${result}`),
    summary: formatMessage(`usedCarReasons.${reason}.summary`, { detail }),
    explanation: formatMessage(`usedCarReasons.${reason}.explanation`, { drift }),
    evidence: formatEvidence(localizer, finding),
    question: formatMessage(
      finding.result === 'flagged'
        ? `usedCarReasons.${finding.reason}.question`
        : `usedCar.checks.${checkId}.question`,
    ),
  };
}

/** Without a flag it leads with the passes, since "0 things to ask" would hide what was not read. */
export function formatReportSummary(
  { formatMessage, formatNumber }: Localizer,
  { outcome, flaggedCount, passedCount, notReadCount }: UsedCarReportSummary,
): ReportSummaryText {
  const warning = outcome === 'finished' ? null : formatMessage(`usedCar.outcomes.${outcome}`);
  const notRead =
    notReadCount > 0 ? formatMessage('usedCar.summary.notRead', { count: notReadCount }) : '';
  if (flaggedCount === 0) {
    return {
      result: notReadCount > 0 ? 'notRead' : 'passed',
      numeral: formatNumber(passedCount),
      title: formatMessage('usedCar.summary.passedOf', { totalCount: passedCount + notReadCount }),
      counts: notRead,
      warning,
    };
  }
  const passed = formatMessage('usedCar.summary.passed', { count: passedCount });
  return {
    result: 'flagged',
    numeral: formatNumber(flaggedCount),
    title: formatMessage('usedCar.summary.flagged', { count: flaggedCount }),
    counts: notRead ? `${passed} · ${notRead}` : passed,
    warning,
  };
}
