import { createMarkup } from './markup';

/** The shapes of `assets/mark.svg` without its mask, which a PDF would hold as a bitmap. */
export const BRAND_MARK = createMarkup`
<svg viewBox="0 0 1024 1024" aria-hidden="true" stroke-linecap="round" stroke-linejoin="round">
  <rect width="1024" height="1024" rx="230" fill="#120905"/>
  <g stroke="#e69c3a" stroke-width="48">
    <path fill="#e69c3a" d="M286 424h54l46-54h232l44 68h46v52h56l26-52h42q22 104 0 232h-42l-26-52h-56v60l-46 52H444l-74-80h-84z"/>
    <path d="M410 284h184M502 284v86M186 444v186M186 537h100"/>
  </g>
  <path fill="none" stroke="#120905" stroke-width="38" d="M340 550h76l46-102 70 204 46-102h92"/>
</svg>`;

/** For white paper: the app's status colours are darkened to a text contrast of at least 4.5. */
export const PRINT_STYLES = createMarkup`
<style>
  @page {
    size: A4;
    margin: 14mm 15mm 16mm;
    @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; color: #6b5d4e; }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    font: 10pt/1.4 -apple-system, Roboto, sans-serif;
    color: #1f130c;
    overflow-wrap: anywhere;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  .neutral { --text: #5c5044; --tint: #f1ede7; --fill: #a89a88; }
  .accent { --text: #8a5210; --tint: #fcf1e0; --fill: #e69c3a; }
  .success { --text: #166534; --tint: #e6f6eb; --fill: #22a355; }
  .warning { --text: #7a5600; --tint: #fdf5d3; --fill: #e0b000; }
  .danger { --text: #b01c1c; --tint: #fdeaea; --fill: #e04848; }
  .line { display: flex; align-items: baseline; gap: 10pt; }
  .fill { flex: 1; }
  .unbroken, thead, tr { break-inside: avoid; }
  .brand { display: flex; align-items: center; gap: 7pt; padding-bottom: 9pt; border-bottom: 1.5pt solid #e69c3a; }
  .brand svg { width: 24pt; height: 24pt; }
  .brand strong { flex: 1; font-size: 13pt; }
  h1 { margin-top: 16pt; font-size: 24pt; line-height: 1.15; letter-spacing: -0.4pt; }
  .vehicle-name { font-size: 13pt; color: #6b5d4e; }
  dl { display: flex; flex-wrap: wrap; gap: 6pt 24pt; margin-top: 10pt; }
  dt { font-size: 7.5pt; letter-spacing: 0.5pt; text-transform: uppercase; color: #6b5d4e; }
  dd { font-weight: 600; }
  .summary { margin-top: 14pt; padding: 11pt 14pt; border-radius: 8pt; background: var(--tint); }
  .summary strong { font-size: 16pt; color: var(--text); }
  table { width: 100%; margin-top: 14pt; border-spacing: 0; font: inherit; }
  h2 { font-size: 12pt; }
  .heading { padding: 0 0 5pt; border-bottom: 1pt solid #1f130c; }
  .callout { display: block; margin-top: 3pt; font-size: 9pt; font-weight: 600; }
  .row { padding: 4pt 0; border-bottom: 0.5pt solid #e2dbd1; }
  .row-header { width: 21%; font-weight: 600; }
  .value { max-width: 55%; font-weight: 600; text-align: right; font-variant-numeric: tabular-nums; }
  .note { margin-top: 1.5pt; font-size: 9pt; color: #6b5d4e; }
  .status { padding: 1.5pt 7pt; border-radius: 9pt; font-size: 8.5pt; font-weight: 600; white-space: nowrap; color: var(--text); background: var(--tint); }
  .bar { height: 6pt; margin: 3pt 0 2pt; border-radius: 3pt; background: #f1ede7; }
  .bar div { height: 100%; border-radius: 3pt; background: var(--fill); }
  footer { margin-top: 16pt; font-size: 8pt; color: #6b5d4e; break-before: avoid; }
</style>`;
