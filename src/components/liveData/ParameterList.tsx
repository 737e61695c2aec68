import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OptionRow } from '@/components/ui/OptionRow';
import { RowGroupItem, SectionTitle } from '@/components/ui/RowGroup';
import { ScreenList } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { QUANTITIES } from '@/lib/catalog/liveData/quantities';
import type { ParameterSummary } from '@/lib/db/liveParameters';
import type { Discovery } from '@/lib/hooks/liveData/useLiveParameters';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

export type EmptyReason = 'noMatch' | 'noneChosen' | 'none';

interface ParameterListProps {
  choices: readonly ParameterSummary[];
  selectedIds: readonly string[];
  onToggle: (id: string) => void;
  discovery: Discovery;
  emptyReason: EmptyReason;
  header: ReactNode;
}

export function ParameterList({
  choices,
  selectedIds,
  onToggle,
  discovery,
  emptyReason,
  header,
}: ParameterListProps): ReactElement {
  const { formatMessage } = useLocalizer();
  const groups = choices.map(({ quantity }) => QUANTITIES[quantity].group);
  const { isComplete } = discovery;

  function renderChoice({ item, index }: { item: ParameterSummary; index: number }): ReactElement {
    const { group } = QUANTITIES[item.quantity];
    const isFirst = groups[index - 1] !== group;
    return (
      <>
        {isFirst && <SectionTitle isInList title={formatMessage(`liveData.groups.${group}`)} />}
        <RowGroupItem isFirst={isFirst} isLast={groups[index + 1] !== group}>
          <OptionRow
            role="checkbox"
            title={formatMessage(`quantities.${item.quantity}`)}
            subtitle={formatMessage(`modules.${item.moduleKind}`)}
            isSelected={selectedIds.includes(item.id)}
            onPress={() => onToggle(item.id)}
          />
        </RowGroupItem>
      </>
    );
  }

  return (
    <ScreenList
      data={choices}
      windowSize={5}
      keyExtractor={({ id }) => id}
      renderItem={renderChoice}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={
        isComplete ? (
          <EmptyState
            icon={emptyReason === 'noMatch' ? 'search' : 'liveData'}
            title={formatMessage(`liveData.picker.${emptyReason}Title`)}
            message={formatMessage(`liveData.picker.${emptyReason}Message`)}
          />
        ) : null
      }
      ListFooterComponent={
        <View style={styles.footer}>
          {discovery.progress !== null && <SkeletonRows />}
          {isComplete && choices.length > 0 && (
            <AppText variant="secondary" isCentered>
              {formatMessage('liveData.picker.footnote')}
            </AppText>
          )}
          {isComplete && (
            <Button
              variant="text"
              icon="refresh"
              label={formatMessage('liveData.picker.checkAgain')}
              onPress={discovery.refresh}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { marginTop: spacing.screen, gap: spacing.tiny } });
