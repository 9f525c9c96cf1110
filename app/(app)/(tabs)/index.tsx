import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { FxFootnote } from '@/components/portfolio/FxFootnote';
import { FxNotice } from '@/components/portfolio/FxNotice';
import { PortfolioCard } from '@/components/portfolio/PortfolioCard';
import { PortfolioListSkeleton } from '@/components/portfolio/PortfolioListSkeleton';
import { SyncNotices } from '@/components/portfolio/SyncNotices';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListRefreshControl } from '@/components/ui/ListRefreshControl';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { Screen } from '@/components/ui/Screen';
import { screenStyles } from '@/components/ui/screenStyles';
import { TabHeader } from '@/components/ui/TabHeader';
import { LIST_WINDOW_SIZE, spacing } from '@/constants/layout';
import { PLAN_LIMITS } from '@/domain/account/account';
import { useFxNotice } from '@/hooks/portfolio/useFxNotice';
import { useRefresh } from '@/hooks/portfolio/useRefresh';
import { useSyncNotices } from '@/hooks/portfolio/useSyncNotices';
import { useAccount } from '@/hooks/useAccount';
import { usePortfolios } from '@/hooks/usePortfolios';

const SUBTITLE = 'Prices as you entered them';

/** Fills the tallest phone. */
const INITIAL_CARD_COUNT = 5;

const cardNavigation = {
  onOpen: (portfolioId: string) => router.navigate(`/portfolio/${portfolioId}`),
  onOpenResult: (runId: string) => router.navigate(`/result/${runId}`),
  onRunScenario: (portfolioId: string) =>
    router.navigate(`/scenario/new?portfolioId=${portfolioId}`),
  onAddHolding: (portfolioId: string) => router.navigate(`/portfolio/${portfolioId}/holding`),
};

export default function PortfoliosScreen(): ReactElement {
  const portfolios = usePortfolios();
  const plan = useAccount()?.plan ?? 'free';
  const syncNotices = useSyncNotices();
  const fxNotice = useFxNotice();
  const { refresh, isRefreshing } = useRefresh();
  const { loadStatus, isOnline, syncErrorCode, pendingEdits } = syncNotices;
  const pendingPortfolioIds = new Set(pendingEdits.map(({ portfolioId }) => portfolioId));

  function startNewPortfolio(): void {
    const isAtLimit = portfolios.length >= PLAN_LIMITS[plan].portfolioCount;
    router.navigate(isAtLimit ? '/paywall?reason=portfolio_limit' : '/portfolio/new');
  }

  if (loadStatus !== 'ready') {
    return (
      <Screen
        kind="tab"
        header={
          <TabHeader
            title="Portfolios"
            subtitle={loadStatus === 'loading' ? SUBTITLE : undefined}
          />
        }
      >
        {loadStatus === 'loading' ? (
          <PortfolioListSkeleton />
        ) : (
          <LoadFailure
            subject="your portfolios"
            isOnline={isOnline}
            errorCode={syncErrorCode ?? 'internal'}
            isRetrying={isRefreshing}
            onRetry={refresh}
          />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      kind="tab"
      isScrollable={false}
      header={
        <TabHeader
          title="Portfolios"
          subtitle={portfolios.length > 0 ? SUBTITLE : undefined}
          action={<Button size="compact" icon="plus" label="New" onPress={startNewPortfolio} />}
        />
      }
    >
      <FlatList
        data={portfolios}
        keyExtractor={({ id }) => id}
        initialNumToRender={INITIAL_CARD_COUNT}
        windowSize={LIST_WINDOW_SIZE}
        indicatorStyle="white"
        contentContainerStyle={[screenStyles.content, styles.content]}
        refreshControl={<ListRefreshControl refreshing={isRefreshing} onRefresh={refresh} />}
        ListHeaderComponentStyle={styles.notices}
        ListHeaderComponent={
          <>
            <SyncNotices {...syncNotices} />
            <FxNotice {...fxNotice} portfolios={portfolios} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="pie-chart"
            title="Add your first portfolio."
            message="Enter what you hold, then see how it might react to any market event."
            action={{ label: 'Create a portfolio', icon: 'plus', onPress: startNewPortfolio }}
          />
        }
        ListFooterComponent={<FxFootnote {...fxNotice} portfolios={portfolios} />}
        renderItem={({ item }) => (
          <PortfolioCard
            {...cardNavigation}
            portfolio={item}
            fxRates={fxNotice.fxRates}
            isFxLoading={fxNotice.status === 'loading'}
            isPending={pendingPortfolioIds.has(item.id)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The gap after the list header is the top padding while there is no notice.
  content: { gap: spacing.md, paddingTop: 0 },
  notices: { gap: spacing.md },
});
