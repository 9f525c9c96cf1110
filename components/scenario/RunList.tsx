import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { ListRefreshControl } from '@/components/ui/ListRefreshControl';
import { NextPageFooter, type NextPageStatus } from '@/components/ui/NextPageFooter';
import { screenStyles } from '@/components/ui/screenStyles';
import { LIST_WINDOW_SIZE, spacing } from '@/constants/layout';
import type { ListedRun } from '@/domain/scenario/trackedRun';
import { RunRow, type RunRowProps } from './RunRow';

export type RunListProps = Pick<RunRowProps, 'onOpen' | 'onRunAgain'> & {
  runs: readonly ListedRun[];
  notice: ReactElement | null;
  emptyState: ReactElement;
  nextPageStatus: NextPageStatus;
  isRefreshing: boolean;
  onRefresh: () => void;
  onLoadNextPage: () => void;
};

export function RunList({
  runs,
  notice,
  emptyState,
  nextPageStatus,
  isRefreshing,
  onRefresh,
  onLoadNextPage,
  ...rowProps
}: RunListProps): ReactElement {
  return (
    <FlatList
      data={runs}
      windowSize={LIST_WINDOW_SIZE}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <RunRow run={item} isFirst={index === 0} isLast={index === runs.length - 1} {...rowProps} />
      )}
      indicatorStyle="white"
      contentContainerStyle={screenStyles.content}
      ListHeaderComponent={notice}
      ListHeaderComponentStyle={styles.notice}
      ListEmptyComponent={emptyState}
      ListFooterComponent={
        <NextPageFooter
          subject="older scenarios"
          status={nextPageStatus}
          onRetry={onLoadNextPage}
        />
      }
      onEndReached={nextPageStatus === 'failed' ? undefined : onLoadNextPage}
      refreshControl={<ListRefreshControl refreshing={isRefreshing} onRefresh={onRefresh} />}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.lg },
});
