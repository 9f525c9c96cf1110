import type { ReactElement } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { LIST_WINDOW_SIZE } from '@/constants/layout';
import type { ResultSummary } from '@/domain/result/savedResult';
import { formatDate } from '@/domain/textFormat';
import { useLocale } from '@/hooks/useLocale';
import { ResultSummaryRow, type ResultSummaryRowProps } from './ResultSummaryRow';

const NO_BREAK_SPACE = '\u00a0';

export type ResultSummaryListProps<Summary extends ResultSummary> = Omit<
  FlatListProps<Summary>,
  'data' | 'renderItem'
> &
  Pick<ResultSummaryRowProps, 'onPress' | 'onLongPress' | 'onOpenMenu'> & {
    summaries: readonly Summary[];
    /** Turns the rows into checkboxes. While `isFull`, the unselected rows are disabled. */
    selection?: { runIds: readonly string[]; isFull: boolean };
    /** Replaces the date of the analysis in each subtitle. */
    describeDate?(summary: Summary): string;
  };

/** The row callbacks must be stable, so that only changed rows render again. */
export function ResultSummaryList<Summary extends ResultSummary>({
  summaries,
  selection,
  describeDate,
  onPress,
  onLongPress,
  onOpenMenu,
  ...listProps
}: ResultSummaryListProps<Summary>): ReactElement {
  const locale = useLocale();
  const now = new Date();
  return (
    <FlatList
      data={summaries}
      keyExtractor={({ runId }) => runId}
      windowSize={LIST_WINDOW_SIZE}
      indicatorStyle="white"
      renderItem={({ item, index }) => {
        const date = describeDate?.(item) ?? formatDate(item.analysedAt, locale, now);
        const isSelected = selection?.runIds.includes(item.runId);
        return (
          <ResultSummaryRow
            summary={item}
            subtitle={`${item.portfolioName} · ${date.replace(/ /g, NO_BREAK_SPACE)}`}
            isFirst={index === 0}
            isLast={index === summaries.length - 1}
            isSelected={isSelected}
            isDisabled={selection?.isFull && !isSelected}
            onPress={onPress}
            onLongPress={onLongPress}
            onOpenMenu={onOpenMenu}
          />
        );
      }}
      {...listProps}
    />
  );
}
