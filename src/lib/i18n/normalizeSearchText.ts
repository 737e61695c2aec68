/** Removes differences in case, spacing and diacritics, so that " SKODA " matches "Škoda". */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/ł/g, 'l') // U+0142 has no Unicode decomposition.
    .replace(/\s+/g, ' ')
    .trim();
}

/** True when every word of `query` occurs in `text`. An empty `query` matches any `text`. */
export function matchesSearchQuery(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(' ')
    .every((word) => normalizedText.includes(word));
}
