import {
  listPresentTexts,
  type DocumentRow,
  type DocumentSection,
  type DocumentStatus,
  type ExportDocument,
} from './exportDocument';

function appendStatus(text: string, status: DocumentStatus | undefined): string {
  return status ? `${text} [${status.label}]` : text;
}

function renderRow({ header, label, value, status, notes = [] }: DocumentRow): string[] {
  const name = header === undefined ? label : `${header} · ${label}`;
  const text = value === undefined ? name : `${name}: ${value}`;
  return [`- ${appendStatus(text, status)}`, ...notes.map((note) => `  ${note}`)];
}

function renderSection({ title, status, notes = [], callout, rows }: DocumentSection): string[] {
  return listPresentTexts([
    appendStatus(title, status),
    ...notes,
    callout,
    ...rows.flatMap(renderRow),
  ]);
}

/** Aligns no columns and wraps no lines, because mail apps use proportional fonts. */
export function renderText(document: ExportDocument): string {
  const paragraphs = [
    [document.title, document.dateTime],
    [
      document.vehicleName,
      ...document.vehicleDetails.map(({ label, value }) => `${label}: ${value}`),
    ],
    [document.status.label, ...document.summaryLines],
    ...document.sections.map(renderSection),
    [document.footer],
  ];
  return `${paragraphs.map((lines) => lines.join('\n')).join('\n\n')}\n`;
}
