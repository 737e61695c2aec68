import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { groupEntriesByDay, type GroupedEntry } from '@/components/history/groupEntriesByDay';
import { HistoryErrorState } from '@/components/history/HistoryErrorState';
import { HistoryRow } from '@/components/history/HistoryRow';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroupItem, SectionTitle } from '@/components/ui/RowGroup';
import { ScreenList } from '@/components/ui/Screen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import type { HistoryFilter } from '@/lib/db/historyEntries';
import { useHistoryEntries, useNextPageRequest } from '@/lib/hooks/history/useHistory';
import { useLocalizer } from '@/lib/hooks/useLocalizer';

interface HistoryListProps extends HistoryFilter {
  onShowAll: () => void;
}

function EmptyHistory({ kind, onShowAll }: Omit<HistoryListProps, 'vehicleId'>): ReactElement {
  const { formatMessage } = useLocalizer();
  const action =
    kind === 'all'
      ? { label: formatMessage('history.scanCar'), onPress: () => router.navigate('/diagnose') }
      : { label: formatMessage('history.showAll'), onPress: onShowAll };
  return (
    <EmptyState
      icon="history"
      title={formatMessage(`history.empty.${kind}.title`)}
      message={formatMessage(`history.empty.${kind}.message`)}
      action={action}
    />
  );
}

export function HistoryList({ vehicleId, kind, onShowAll }: HistoryListProps): ReactElement {
  const { formatMessage, formatDay } = useLocalizer();
  const query = useHistoryEntries({ vehicleId, kind });
  const requestNextPage = useNextPageRequest(query);
  const items = useMemo(() => groupEntriesByDay(query.data ?? []), [query.data]);
  const retryQuery = (): void =>
    void (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());

  function renderItem({ item }: { item: GroupedEntry }): ReactElement {
    return (
      <>
        {item.isFirstOfDay && <SectionTitle isInList title={formatDay(item.entry.createdAt)} />}
        <RowGroupItem isFirst={item.isFirstOfDay} isLast={item.isLastOfDay}>
          <HistoryRow entry={item.entry} />
        </RowGroupItem>
      </>
    );
  }

  function renderEmptyState(): ReactElement {
    if (query.isPending) return <SkeletonRows rowCount={6} />;
    if (query.isError) return <HistoryErrorState onRetry={retryQuery} />;
    return <EmptyHistory kind={kind} onShowAll={onShowAll} />;
  }

  function renderFooter(): ReactElement | null {
    if (items.length === 0) return null;
    if (!query.isError) return query.hasNextPage ? <SkeletonRows rowCount={2} /> : null;
    return (
      <Banner
        tone="danger"
        message={formatMessage('history.pageError')}
        action={{ label: formatMessage('common.retry'), onPress: retryQuery }}
      />
    );
  }

  return (
    <ScreenList
      testID="history-list"
      data={items}
      // A refetch with equal data still renders, so that "today" is right after midnight.
      extraData={query.dataUpdatedAt}
      keyExtractor={({ entry }) => entry.id}
      renderItem={renderItem}
      onEndReached={requestNextPage}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  footer: { marginTop: spacing.gap },
});
