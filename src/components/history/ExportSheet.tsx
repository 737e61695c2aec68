import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/icons';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { colors } from '@/constants/theme';
import type { HistoryEntry } from '@/lib/db/historyEntries';
import {
  listExportFormats,
  openExport,
  prepareExport,
  type ExportFormat,
  type PreparedExport,
} from '@/lib/documents/exportEntry';
import { playResultHaptic } from '@/lib/haptics';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useMailAppAvailability } from '@/lib/hooks/useMailAppAvailability';
import { useServices } from '@/lib/hooks/useServices';
import type { MessageKey } from '@/lib/i18n/messageFormatter';
import { showToast } from '@/lib/toast';

const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: 'document',
  mail: 'mail',
  text: 'share',
};

interface ExportSheetProps {
  entry: HistoryEntry;
  onClose: () => void;
}

function getSubtitleKey(format: ExportFormat, hasMailApp: boolean): MessageKey {
  if (format === 'mail' && !hasMailApp) return 'history.export.noMailApp';
  return `history.export.${format}.subtitle`;
}

export function ExportSheet({ entry, onClose }: ExportSheetProps): ReactElement {
  const services = useServices();
  const localizer = useLocalizer();
  const { formatMessage } = localizer;
  const hasMailApp = useMailAppAvailability().data ?? true;
  const preparation = useMutation({
    mutationFn: (format: ExportFormat) => prepareExport(services, localizer, entry.id, format),
    onError: () => playResultHaptic('error'),
  });

  function handlePrepared(prepared: PreparedExport): void {
    // On iOS this sheet is a window overlay, which would cover the system's own sheet.
    onClose();
    openExport(services, prepared).catch(() =>
      showToast(formatMessage('history.export.openFailed'), 'error'),
    );
  }

  return (
    <Sheet
      isVisible
      title={formatMessage('history.export.action')}
      message={formatMessage('history.export.message')}
      onClose={onClose}
      footer={
        <Button variant="secondary" label={formatMessage('common.cancel')} onPress={onClose} />
      }
    >
      {preparation.isError && (
        <Banner
          tone="danger"
          title={formatMessage('history.export.prepareFailed.title')}
          message={formatMessage('history.export.prepareFailed.message')}
        />
      )}
      <RowGroup>
        {listExportFormats(entry.kind).map((format) => (
          <ListRow
            key={format}
            icon={FORMAT_ICONS[format]}
            title={formatMessage(`history.export.${format}.title`)}
            subtitle={formatMessage(getSubtitleKey(format, hasMailApp))}
            trailing={
              preparation.isPending &&
              preparation.variables === format && <ActivityIndicator color={colors.primaryAction} />
            }
            isDisabled={preparation.isPending}
            onPress={() => preparation.mutate(format, { onSuccess: handlePrepared })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
