import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { spacing } from '@/constants/layout';
import { calculateAllocation } from '@/domain/portfolio/allocation';
import type { FxRates } from '@/domain/fx';
import { formatMoney } from '@/domain/money';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { calculateTotal } from '@/domain/portfolio/valuation';
import { useLocale } from '@/hooks/useLocale';
import { AllocationBar } from './AllocationBar';
import { AllocationLegend } from './AllocationLegend';

export type PortfolioTotalProps = {
  portfolio: Portfolio;
  fxRates: FxRates | null;
  isFxLoading: boolean;
  /** Only the `hero` size has a legend. */
  size: 'card' | 'hero';
};

/** The total value over its allocation by asset type, or the reason why there is no total. */
export function PortfolioTotal({
  portfolio,
  fxRates,
  isFxLoading,
  size,
}: PortfolioTotalProps): ReactElement {
  const locale = useLocale();
  const total = calculateTotal(portfolio, fxRates);

  if (total.status === 'missing_rate') {
    return (
      <View>
        <HeroFigure size="card" tone="secondary" text="No total yet" />
        <AppText tone="secondary">
          {isFxLoading
            ? 'Loading exchange rates…'
            : `Can’t convert ${total.missingCurrencies.join(', ')} to ${portfolio.baseCurrency} without a rate.`}
        </AppText>
      </View>
    );
  }

  const allocation = calculateAllocation(total.holdings, total.totalValue);
  return (
    <View style={styles.total}>
      <HeroFigure
        size={size}
        text={formatMoney(total.totalValue, portfolio.baseCurrency, locale)}
      />
      <AllocationBar allocation={allocation} />
      {size === 'hero' && <AllocationLegend allocation={allocation} />}
    </View>
  );
}

const styles = StyleSheet.create({
  total: { gap: spacing.md },
});
