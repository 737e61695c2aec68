import type {
  DocumentRow,
  DocumentSection,
  DocumentStatus,
  ExportDocument,
} from './exportDocument';
import { createMarkup, type Markup } from './markup';
import { BRAND_MARK, PRINT_STYLES } from './printAssets';

/** A section of at most this many rows moves to the next page whole. */
const MAX_UNBROKEN_ROW_COUNT = 6;

function renderStatus(status: DocumentStatus | undefined): Markup | undefined {
  return status && createMarkup`<span class="status ${status.tone}">${status.label}</span>`;
}

function renderNotes(notes: readonly string[] = []): Markup[] {
  return notes.map((note) => createMarkup`<p class="note">${note}</p>`);
}

function renderBar(bar: DocumentRow['bar']): Markup | undefined {
  if (!bar) return undefined;
  const width = `${(bar.fraction * 100).toFixed(1)}%`;
  return createMarkup`<div class="bar ${bar.tone}"><div style="width: ${width}"></div></div>`;
}

function renderSpan(className: string, text: string | undefined): Markup | undefined {
  return text ? createMarkup`<span class="${className}">${text}</span>` : undefined;
}

function renderRow({ header, label, value, status, notes, bar }: DocumentRow): Markup {
  return createMarkup`
    <tr><td class="row"><div class="line">
      ${renderSpan('row-header', header)}
      <div class="fill">
        <div class="line">
          ${renderSpan('fill', label)}${renderStatus(status)}${renderSpan('value', value)}
        </div>
        ${renderBar(bar)}${renderNotes(notes)}
      </div>
    </div></td></tr>`;
}

/** A section is a table so that its heading repeats on each page that it continues on. */
function renderSection({ title, status, notes, callout, rows }: DocumentSection): Markup {
  return createMarkup`
    <table class="${rows.length <= MAX_UNBROKEN_ROW_COUNT ? 'unbroken' : ''}">
      <thead><tr><td class="heading">
        <div class="line"><h2 class="fill">${title}</h2>${renderStatus(status)}</div>
        ${renderNotes(notes)}${renderSpan('callout', callout)}
      </td></tr></thead>
      <tbody>${rows.map(renderRow)}</tbody>
    </table>`;
}

function renderHeader({ title, dateTime, vehicleName, vehicleDetails }: ExportDocument): Markup {
  const details = vehicleDetails.map(
    ({ label, value }) => createMarkup`<div><dt>${label}</dt><dd>${value}</dd></div>`,
  );
  return createMarkup`
    <header>
      <div class="brand">${BRAND_MARK}<strong>Telltale</strong><span>${dateTime}</span></div>
      <h1>${title}</h1>
      <p class="vehicle-name">${vehicleName}</p>
      <dl>${details}</dl>
    </header>`;
}

/** A self-contained A4 page for printing to PDF. It loads no script, font or image. */
export function renderHtml(document: ExportDocument): string {
  const { language, title, vehicleName, status, summaryLines, sections, footer } = document;
  return createMarkup`<!DOCTYPE html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${title} · ${vehicleName}</title>
        ${PRINT_STYLES}
      </head>
      <body>
        ${renderHeader(document)}
        <div class="summary unbroken ${status.tone}">
          <strong>${status.label}</strong>
          ${summaryLines.map((line) => createMarkup`<p>${line}</p>`)}
        </div>
        ${sections.map(renderSection)}
        <footer>${footer}</footer>
      </body>
    </html>`.html;
}
