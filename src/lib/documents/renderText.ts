import type {
  DocumentRow,
  DocumentSection,
  DocumentStatus,
  ExportDocument,
} from './exportDocument';

function appendStatus(text: string, status: DocumentStatus | undefined): string {
  return status ? `${text} [${status.label}]` : text;
}

function renderRow({ label, value, status, notes = [] }: DocumentRow): string[] {
  const text = value === undefined ? label : `${label}: ${value}`;
  return [`- ${appendStatus(text, status)}`, ...notes.map((note) => `  ${note}`)];
}

function renderSection({ title, status, notes = [], rows }: DocumentSection): string[] {
  return [appendStatus(title, status), ...notes, ...rows.flatMap(renderRow)];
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
