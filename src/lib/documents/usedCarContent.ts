import type { Finding } from '../db/usedCarFindings';
import type { UsedCarReport } from '../db/usedCarReports';
import type { Localizer } from '../i18n/localizer';
import { summarizeReport } from '../operations/usedCarReport/summarizeReport';
import {
  listPresentTexts,
  type DocumentContent,
  type DocumentRow,
  type DocumentSection,
} from './exportDocument';
import {
  formatFinding,
  formatReportSummary,
  getFindingTone,
  RESULT_TONES,
} from './usedCarReport/reportTexts';

function createOverviewRow(localizer: Localizer, finding: Finding): DocumentRow {
  const { title, summary, status } = formatFinding(localizer, finding);
  return {
    header: title,
    label: summary,
    status: { label: status, tone: getFindingTone(finding) },
  };
}

function createFindingSection(localizer: Localizer, finding: Finding): DocumentSection {
  const { formatMessage } = localizer;
  const { title, status, explanation, question, evidence } = formatFinding(localizer, finding);
  const tone = getFindingTone(finding);
  const flaggedStatus = { tone, label: formatMessage('history.usedCarCheck.flaggedEvidence') };
  return {
    title,
    status: { label: status, tone },
    notes: [explanation],
    callout: `${formatMessage('usedCar.evidence.question')}: ${question}`,
    rows: evidence.map(({ label, value, note, bar, isFlagged }) => ({
      label,
      value,
      bar,
      status: isFlagged ? flaggedStatus : undefined,
      notes: listPresentTexts([note]),
    })),
  };
}

export function createUsedCarContent(localizer: Localizer, report: UsedCarReport): DocumentContent {
  const { formatMessage } = localizer;
  const summary = formatReportSummary(localizer, summarizeReport(report));
  return {
    status: { label: `${summary.numeral} ${summary.title}`, tone: RESULT_TONES[summary.result] },
    summaryLines: listPresentTexts([summary.counts, summary.warning]),
    sections: [
      {
        title: formatMessage('history.usedCarCheck.overview'),
        notes: [formatMessage('usedCar.summary.limits')],
        rows: report.findings.map((finding) => createOverviewRow(localizer, finding)),
      },
      ...report.findings.map((finding) => createFindingSection(localizer, finding)),
    ],
  };
}
