import { useState, type ReactElement } from 'react';

import { ExportSheet } from '@/components/history/ExportSheet';
import type { HeaderAction } from '@/components/ui/HeaderButton';
import { useHistoryEntry } from '@/lib/hooks/history/useHistory';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

interface ExportControls {
  /** Opens the sheet. It fits both `Screen.headerAction` and `Button`. */
  shareAction: HeaderAction;
  /** Render it anywhere in the screen. */
  exportSheet: ReactElement | null;
}

/** Exports the history entry `entryId`. The action is disabled while there is no such entry. */
export function useExportSheet(entryId: string | null): ExportControls {
  const { formatMessage } = useLocalizer();
  const entry = useHistoryEntry(entryId).data;
  const [isOpen, setIsOpen] = useState(false);
  return {
    shareAction: {
      icon: 'share',
      label: formatMessage('history.export.share'),
      isDisabled: !entry,
      onPress: () => setIsOpen(true),
    },
    exportSheet:
      isOpen && entry ? <ExportSheet entry={entry} onClose={() => setIsOpen(false)} /> : null,
  };
}
