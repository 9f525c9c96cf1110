import { router, Stack } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { FxFootnote } from '@/components/portfolio/FxFootnote';
import { FxNotice } from '@/components/portfolio/FxNotice';
import { HoldingList } from '@/components/portfolio/HoldingList';
import { PortfolioFallback } from '@/components/portfolio/PortfolioFallback';
import { PortfolioHeader } from '@/components/portfolio/PortfolioHeader';
import { PortfolioMenu } from '@/components/portfolio/PortfolioMenu';
import { PriceAgeNotice } from '@/components/portfolio/PriceAgeNotice';
import { SyncNotices } from '@/components/portfolio/SyncNotices';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ERROR_MESSAGES } from '@/domain/errorMessages';
import { formatHoldingFigures } from '@/domain/portfolio/holdingFigures';
import { getEditedHoldingIds } from '@/domain/portfolio/pendingEdits';
import { MAX_HOLDING_COUNT, type Portfolio } from '@/domain/portfolio/portfolio';
import { useFxNotice } from '@/hooks/portfolio/useFxNotice';
import { usePortfolioActions } from '@/hooks/portfolio/usePortfolioActions';
import { useRoutePortfolio } from '@/hooks/portfolio/useRoutePortfolio';
import { useSyncNotices } from '@/hooks/portfolio/useSyncNotices';
import { useLocale } from '@/hooks/useLocale';
import { showToast } from '@/lib/toast';

type PortfolioContentProps = {
  portfolio: Portfolio;
  isMenuVisible: boolean;
  onCloseMenu: () => void;
};

function PortfolioContent({
  portfolio,
  isMenuVisible,
  onCloseMenu,
}: PortfolioContentProps): ReactElement {
  const { id: portfolioId, holdings } = portfolio;
  const locale = useLocale();
  const fxNotice = useFxNotice();
  const syncNotices = useSyncNotices();
  const actions = usePortfolioActions(portfolioId);
  const hasHoldings = holdings.length > 0;

  const editHolding = useCallback(
    (holdingId: string) =>
      router.navigate(`/portfolio/${portfolioId}/holding?holdingId=${holdingId}`),
    [portfolioId],
  );

  function addHolding(): void {
    if (holdings.length < MAX_HOLDING_COUNT) router.navigate(`/portfolio/${portfolioId}/holding`);
    else showToast({ tone: 'warning', message: ERROR_MESSAGES.holding_limit });
  }

  function importHoldings(): void {
    router.navigate(`/portfolio/${portfolioId}/import`);
  }

  function updatePrices(): void {
    router.navigate(`/portfolio/${portfolioId}/prices`);
  }

  function leaveAndDelete(): void {
    router.dismissTo('/');
    void actions.deletePortfolio();
  }

  return (
    <Screen
      kind="pushed"
      isScrollable={!hasHoldings}
      footer={
        <Button
          icon="zap"
          label="Run scenario"
          isDisabled={!hasHoldings}
          onPress={() => router.navigate(`/scenario/new?portfolioId=${portfolioId}`)}
        />
      }
    >
      {hasHoldings ? (
        <HoldingList
          figures={formatHoldingFigures(portfolio, fxNotice.fxRates, locale)}
          pendingHoldingIds={getEditedHoldingIds(syncNotices.pendingEdits)}
          onEdit={editHolding}
          onMove={actions.moveHolding}
          onDelete={actions.deleteHolding}
          header={
            <PortfolioHeader
              portfolio={portfolio}
              fxRates={fxNotice.fxRates}
              isFxLoading={fxNotice.status === 'loading'}
              onAddHolding={addHolding}
              onImport={importHoldings}
            >
              <PriceAgeNotice
                holdings={holdings}
                now={fxNotice.now}
                onUpdatePrices={updatePrices}
              />
              <SyncNotices {...syncNotices} />
              <FxNotice {...fxNotice} portfolios={[portfolio]} />
            </PortfolioHeader>
          }
          footer={<FxFootnote {...fxNotice} portfolios={[portfolio]} />}
        />
      ) : (
        <>
          <SyncNotices {...syncNotices} />
          <EmptyState
            icon="layers"
            title="No holdings yet"
            message="Add your stocks, ETFs and crypto, then run a scenario on them."
            action={{ label: 'Add holding', icon: 'plus', onPress: addHolding }}
            secondaryAction={{ label: 'Import holdings', icon: 'upload', onPress: importHoldings }}
          />
        </>
      )}
      <PortfolioMenu
        portfolio={portfolio}
        isVisible={isMenuVisible}
        onClose={onCloseMenu}
        onUpdatePrices={updatePrices}
        onOpenSettings={() => router.navigate(`/portfolio/${portfolioId}/settings`)}
        onDelete={leaveAndDelete}
      />
    </Screen>
  );
}

export default function PortfolioScreen(): ReactElement {
  const { portfolio, fallbackProps } = useRoutePortfolio();
  const [isMenuVisible, setIsMenuVisible] = useState(false);

  function renderMenuButton(): ReactElement {
    return (
      <IconButton
        icon="more-horizontal"
        label="Portfolio options"
        onPress={() => setIsMenuVisible(true)}
      />
    );
  }

  return (
    <>
      <Stack.Screen
        options={{
          title: portfolio?.name ?? 'Portfolio',
          headerRight: portfolio && renderMenuButton,
        }}
      />
      {portfolio ? (
        <PortfolioContent
          portfolio={portfolio}
          isMenuVisible={isMenuVisible}
          onCloseMenu={() => setIsMenuVisible(false)}
        />
      ) : (
        <PortfolioFallback {...fallbackProps} />
      )}
    </>
  );
}
