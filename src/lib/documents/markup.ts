/** HTML that is safe to insert as it is. */
export interface Markup {
  readonly html: string;
}

/** `undefined` renders nothing, for optional parts. */
type MarkupValue = string | Markup | readonly Markup[] | undefined;

function escapeHtml(text: string): string {
  return text
    .replace(/&/g, '&amp;')
    .replace(/</g, '&lt;')
    .replace(/>/g, '&gt;')
    .replace(/"/g, '&quot;')
    .replace(/'/g, '&#39;');
}

function renderValue(value: MarkupValue): string {
  if (value === undefined) return '';
  if (typeof value === 'string') return escapeHtml(value);
  return 'html' in value ? value.html : value.map(renderValue).join('');
}

/** A template tag that escapes every interpolated string, so that no caller can forget to. */
export function createMarkup(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  return { html: literals.map((literal, index) => literal + renderValue(values[index])).join('') };
}
