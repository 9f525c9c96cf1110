import { Stack } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { PortfolioFallback } from '@/components/portfolio/PortfolioFallback';
import { PriceList, type PriceListHandle } from '@/components/portfolio/PriceList';
import { SaveFooter } from '@/components/portfolio/SaveFooter';
import { UnchangedPricesToggle } from '@/components/portfolio/UnchangedPricesToggle';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { parsePriceUpdate } from '@/domain/portfolio/priceUpdate';
import { useEditSubmission } from '@/hooks/portfolio/useEditSubmission';
import { usePriceDrafts } from '@/hooks/portfolio/usePriceDrafts';
import { useRoutePortfolio } from '@/hooks/portfolio/useRoutePortfolio';
import { useGoBack } from '@/hooks/useGoBack';
import { useLocale } from '@/hooks/useLocale';
import { useUserStores } from '@/hooks/useUserStores';
import { playErrorHaptic } from '@/lib/haptics';

function PriceForm({ portfolio }: { portfolio: Portfolio }): ReactElement {
  const { id: portfolioId, holdings } = portfolio;
  const locale = useLocale();
  const { getServerTime } = useUserStores().sync.getState();
  const listRef = useRef<PriceListHandle>(null);
  const { drafts, hasDrafts, getDraft, setDraft } = usePriceDrafts();
  const [isToggleChecked, setIsToggleChecked] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const goBack = useGoBack();
  const submission = useEditSubmission(hasDrafts);

  function savePrices(): void {
    const isUnchangedConfirmed = isToggleChecked || !hasDrafts;
    const options = { isUnchangedConfirmed, locale, now: getServerTime() };
    const update = parsePriceUpdate(holdings, drafts, options);
    if (update.status === 'invalid') {
      setIsSubmitted(true);
      playErrorHaptic();
      listRef.current?.focusRow(update.firstInvalidIndex);
    } else if (update.holdings.length === 0) {
      submission.leaveScreen(goBack);
    } else {
      submission.submitEdit(
        { kind: 'upsertHoldings', portfolioId, holdings: update.holdings },
        goBack,
      );
    }
  }

  if (holdings.length === 0) {
    return (
      <Screen kind="pushed">
        <EmptyState
          icon="tag"
          title="No prices to update"
          message="This portfolio has no holdings yet."
          action={{ label: 'Go back', onPress: goBack }}
        />
      </Screen>
    );
  }

  return (
    <Screen
      kind="pushed"
      isScrollable={false}
      footerNote={
        hasDrafts &&
        holdings.length > 1 && (
          <UnchangedPricesToggle isChecked={isToggleChecked} onChange={setIsToggleChecked} />
        )
      }
      footer={
        <SaveFooter
          {...submission}
          label={hasDrafts ? 'Save prices' : 'Confirm prices are current'}
          onSave={savePrices}
        />
      }
    >
      <PriceList
        ref={listRef}
        holdings={holdings}
        now={getServerTime()}
        isSubmitted={isSubmitted}
        getDraft={getDraft}
        onChangeDraft={setDraft}
      />
      <ConfirmDialog {...submission.discardDialogProps} />
    </Screen>
  );
}

export default function PricesScreen(): ReactElement {
  const { portfolio, fallbackProps } = useRoutePortfolio();
  return (
    <>
      <Stack.Screen options={{ title: 'Update prices' }} />
      {portfolio ? <PriceForm portfolio={portfolio} /> : <PortfolioFallback {...fallbackProps} />}
    </>
  );
}
