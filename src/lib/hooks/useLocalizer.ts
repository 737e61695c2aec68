import { createContext, use } from 'react';

import type { Localizer } from '@/lib/i18n/localizer';

export const LocalizerContext = createContext<Localizer | null>(null);

/** Formatters for the user's language and units. Re-renders the caller when either changes. */
export function useLocalizer(): Localizer {
  const localizer = use(LocalizerContext);
  if (!localizer) throw new Error('useLocalizer was called outside LocalizerContext');
  return localizer;
}
