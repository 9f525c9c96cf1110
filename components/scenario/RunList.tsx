import type { ReactElement } from 'react';
import { ActivityIndicator, FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { screenStyles } from '@/components/ui/screenStyles';
import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import type { ListedRun } from '@/domain/scenario/trackedRun';
import { RunRow, type RunRowProps } from './RunRow';

export type RunListProps = Pick<RunRowProps, 'onOpen' | 'onRunAgain'> & {
  runs: readonly ListedRun[];
  notice: ReactElement | null;
  emptyState: ReactElement;
  nextPageStatus: 'idle' | 'loading' | 'failed';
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
  const footer = (
    <View style={styles.footer}>
      {nextPageStatus === 'loading' ? (
        <ActivityIndicator aria-label="Loading older scenarios" color={colors.textSecondary} />
      ) : (
        <>
          <AppText tone="secondary">We couldn’t load older scenarios.</AppText>
          <Button variant="text" size="compact" label="Try again" onPress={onLoadNextPage} />
        </>
      )}
    </View>
  );

  return (
    <FlatList
      data={runs}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <RunRow run={item} isFirst={index === 0} isLast={index === runs.length - 1} {...rowProps} />
      )}
      indicatorStyle="white"
      contentContainerStyle={screenStyles.content}
      ListHeaderComponent={notice}
      ListHeaderComponentStyle={styles.notice}
      ListEmptyComponent={emptyState}
      ListFooterComponent={nextPageStatus === 'idle' ? null : footer}
      // After a failure the footer's button retries, because each layout change would loop here.
      onEndReached={nextPageStatus === 'failed' ? undefined : onLoadNextPage}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          tintColor={colors.textSecondary}
          colors={[colors.actionText]}
          progressBackgroundColor={colors.raised}
          onRefresh={onRefresh}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.lg },
  footer: { alignItems: 'center', paddingTop: spacing.lg },
});
