import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChangeList } from '@/components/coding/ChangeList';
import { CodingQueryScreen } from '@/components/coding/CodingQueryScreen';
import { FailureBanner } from '@/components/coding/FailureBanner';
import { UndoActions } from '@/components/coding/UndoActions';
import { WriteOutcomeBadge } from '@/components/coding/WriteOutcomeBadge';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import type { HeaderAction } from '@/components/ui/HeaderButton';
import { Screen } from '@/components/ui/Screen';
import { BadgeRow, StatusBadge } from '@/components/ui/StatusBadge';
import { TechnicalDetails } from '@/components/ui/TechnicalDetails';
import { formatWriteTitle, listWriteDetails } from '@/lib/documents/writeTexts';
import { useWriteJournalRows } from '@/lib/hooks/coding/useBackups';
import { useLocalizer } from '@/lib/hooks/useLocalizer';
import { useVehicles } from '@/lib/hooks/garage/useVehicles';
import { useIsWriting } from '@/lib/hooks/coding/useWriteStore';
import { getWriteOutcome } from '@/lib/operations/coding/journal';
import { createUndo } from '@/lib/operations/coding/undoWrite';

interface WriteDetailScreenProps {
  /** Also the id of the write's history entry. */
  writeId: string;
  headerAction?: HeaderAction;
}

/** One write, restore or undo of any vehicle. */
export function WriteDetailScreen({ writeId, headerAction }: WriteDetailScreenProps): ReactElement {
  const { formatMessage, formatDateTime } = useLocalizer();
  const isWriting = useIsWriting();
  const query = useWriteJournalRows(writeId);
  const rows = query.data ?? [];
  const lastRow = rows.at(-1);
  const vehicle = useVehicles().data?.find(({ id }) => id === lastRow?.vehicleId);
  const title = formatMessage('customize.write.title');
  if (!lastRow) return <CodingQueryScreen title={title} query={query} />;

  const outcome = getWriteOutcome(rows);
  const isUnfinished = outcome === 'unfinished';
  const undo = createUndo(rows);
  return (
    <Screen
      title={title}
      headerAction={headerAction}
      isBackHidden={isWriting}
      footer={
        vehicle &&
        undo && (
          <UndoActions
            vehicle={vehicle}
            writeId={writeId}
            undo={undo}
            isUnfinished={isUnfinished}
          />
        )
      }
    >
      <BadgeRow>
        <WriteOutcomeBadge outcome={outcome} />
        <StatusBadge icon="module" label={formatMessage(`modules.${lastRow.record.moduleKind}`)} />
      </BadgeRow>
      <View>
        <AppText variant="heading">{formatWriteTitle(formatMessage, lastRow)}</AppText>
        <AppText variant="secondary">
          {[vehicle?.nickname, formatDateTime(lastRow.createdAt)].filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {isUnfinished && (
        <Banner tone="danger" message={formatMessage('customize.unfinished.advice')} />
      )}
      {outcome === 'failed' && <FailureBanner failure={lastRow.failure} tone="warning" />}
      <ChangeList status={outcome === 'verified' ? 'made' : 'attempted'} differences={rows} />
      <TechnicalDetails items={listWriteDetails(formatMessage, rows)} />
    </Screen>
  );
}
