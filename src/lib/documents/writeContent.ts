import type { JournalRow } from '../db/writeJournal';
import type { Localizer } from '../i18n/localizer';
import { getWriteOutcome } from '../operations/coding/journal';
import { listPresentTexts, type DocumentContent } from './exportDocument';
import { describeWriteOutcome, listChangeTexts, listWriteDetails } from './writeTexts';

/** Returns null when `rows` is empty. */
export function createWriteContent(
  { formatMessage }: Localizer,
  rows: readonly JournalRow[],
): DocumentContent | null {
  const lastRow = rows.at(-1);
  if (!lastRow) return null;
  const { record, failure } = lastRow;
  const outcome = getWriteOutcome(rows);
  const isVerified = outcome === 'verified';
  const changes = listChangeTexts(formatMessage, rows);
  return {
    status: describeWriteOutcome(formatMessage, outcome),
    summaryLines: listPresentTexts([
      formatMessage(`modules.${record.moduleKind}`),
      !isVerified && failure && formatMessage(`errors.${failure}.title`),
    ]),
    sections: [
      {
        title: formatMessage(`customize.changes.${isVerified ? 'made' : 'attempted'}`),
        rows: changes.map(({ title, detail }) => ({ label: title, value: detail })),
      },
      {
        title: formatMessage('shell.technicalDetails'),
        rows: listWriteDetails(formatMessage, rows),
      },
    ],
  };
}
