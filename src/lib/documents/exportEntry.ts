import { format } from 'date-fns/format';

import { findHistoryEntry, type HistoryEntry, type HistoryKind } from '../db/historyEntries';
import type { SqlExecutor } from '../db/sqlExecutor';
import type { FileLocation, FileService, ShareableMimeType } from '../device/fileService';
import type { MailDraft, MailService } from '../device/mailService';
import type { Localizer } from '../i18n/localizer';
import { normalizeSearchText } from '../i18n/normalizeSearchText';
import type { ExportDocument } from './exportDocument';
import { loadDocument } from './loadDocument';
import { renderHtml } from './renderHtml';
import { renderText } from './renderText';

/** `mail` falls back to `text`, a file for the share sheet, on a phone without a mail app. */
export type ExportFormat = 'pdf' | 'mail' | 'text';

export type PreparedExport = { draft: MailDraft } | { uri: string; mimeType: ShareableMimeType };

interface ExportServices {
  database: SqlExecutor;
  files: FileService;
  mail: MailService;
}

const PDF_KINDS: readonly HistoryKind[] = ['scan', 'usedCarCheck'];
const MAX_NAME_PART_LENGTH = 40;

export function listExportFormats(kind: HistoryKind): ExportFormat[] {
  return PDF_KINDS.includes(kind) ? ['pdf', 'mail', 'text'] : ['mail', 'text'];
}

/** `full-scan-daily-golf-2027-01-08-093800.pdf`: ASCII letters, digits and hyphens only. */
function getFileLocation(
  entry: HistoryEntry,
  { title, vehicleName }: ExportDocument,
  extension: 'pdf' | 'txt',
): FileLocation {
  const words = [title, vehicleName]
    .map((text) => normalizeSearchText(text).slice(0, MAX_NAME_PART_LENGTH))
    .flatMap((text) => text.match(/[a-z0-9]+/g) ?? []);
  const baseName = [...words, format(entry.createdAt, 'yyyy-MM-dd-HHmmss')].join('-');
  return { directoryName: entry.vehicleId, fileName: `${baseName}.${extension}` };
}

function createMailDraft(document: ExportDocument): MailDraft {
  const { title, vehicleName, dateTime } = document;
  const subject = [title, vehicleName, dateTime].join(' · ').replace(/\s+/g, ' ');
  return { recipients: [], subject, body: renderText(document), attachmentUris: [] };
}

/** Renders an entry, and writes any file to the directory of its vehicle. Opens no system UI. */
export async function prepareExport(
  { database, files, mail }: ExportServices,
  localizer: Localizer,
  entryId: string,
  exportFormat: ExportFormat,
): Promise<PreparedExport> {
  const entry = await findHistoryEntry(database, entryId);
  if (!entry) throw new Error(`No history entry has id ${entryId}`);
  const document = await loadDocument(database, localizer, entry);
  if (exportFormat === 'pdf') {
    const location = getFileLocation(entry, document, 'pdf');
    const uri = await files.writePdfFile(location, renderHtml(document));
    return { uri, mimeType: 'application/pdf' };
  }
  if (exportFormat === 'mail' && (await mail.isMailAppAvailable())) {
    return { draft: createMailDraft(document) };
  }
  const location = getFileLocation(entry, document, 'txt');
  return { uri: await files.writeTextFile(location, renderText(document)), mimeType: 'text/plain' };
}

/** Opens the mail app or the share sheet. */
export function openExport(
  { files, mail }: ExportServices,
  prepared: PreparedExport,
): Promise<void> {
  return 'draft' in prepared
    ? mail.openDraft(prepared.draft)
    : files.shareFile(prepared.uri, prepared.mimeType);
}
