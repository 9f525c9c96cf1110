import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { screenStyles } from '@/components/ui/screenStyles';
import { LIST_WINDOW_SIZE } from '@/constants/layout';
import { getHoldingKey } from '@/domain/portfolio/holding';
import { sortHoldings, type HoldingOrder } from '@/domain/result/resultHoldings';
import { HoldingsHeader } from './HoldingsHeader';
import { ProjectionRow } from './ProjectionRow';
import { ResultDetails, type ResultDetailsProps } from './ResultDetails';
import { ResultSummary, type ResultSummaryProps } from './ResultSummary';
import { ShowAllButton } from './ShowAllButton';

const INITIAL_HOLDING_COUNT = 10;

export type ResultContentProps = ResultSummaryProps & ResultDetailsProps;

/** The scrolling body of a result. Without the optional callbacks it leads to no other screen. */
export function ResultContent({ view, caption, ...callbacks }: ResultContentProps): ReactElement {
  const [order, setOrder] = useState<HoldingOrder>('effect');
  const [isShowingAll, setIsShowingAll] = useState(false);
  // A virtualised row is unmounted off screen, so it cannot hold this state itself.
  const [expandedKeys, setExpandedKeys] = useState<readonly string[]>([]);

  const holdingCount = view.holdings.length;
  const holdings = useMemo(
    () =>
      sortHoldings(view.holdings, order).slice(0, isShowingAll ? undefined : INITIAL_HOLDING_COUNT),
    [view.holdings, order, isShowingAll],
  );

  const toggleHolding = useCallback((holdingKey: string): void => {
    setExpandedKeys((keys) =>
      keys.includes(holdingKey) ? keys.filter((key) => key !== holdingKey) : [...keys, holdingKey],
    );
  }, []);

  return (
    <FlatList
      data={holdings}
      windowSize={LIST_WINDOW_SIZE}
      extraData={expandedKeys}
      keyExtractor={getHoldingKey}
      initialNumToRender={INITIAL_HOLDING_COUNT}
      indicatorStyle="white"
      contentContainerStyle={screenStyles.content}
      renderItem={({ item, index }) => (
        <ProjectionRow
          holding={item}
          view={view}
          isFirst={index === 0}
          isLast={index === holdings.length - 1}
          isExpanded={expandedKeys.includes(getHoldingKey(item))}
          onToggle={toggleHolding}
        />
      )}
      ListHeaderComponent={
        <>
          <ResultSummary view={view} caption={caption} />
          <HoldingsHeader order={order} isSortable={holdingCount > 1} onChangeOrder={setOrder} />
        </>
      }
      ListFooterComponent={
        <>
          {holdingCount > INITIAL_HOLDING_COUNT && (
            <ShowAllButton
              countText={`${holdingCount} holdings`}
              isShowingAll={isShowingAll}
              onChange={setIsShowingAll}
            />
          )}
          <ResultDetails view={view} {...callbacks} />
        </>
      }
    />
  );
}
