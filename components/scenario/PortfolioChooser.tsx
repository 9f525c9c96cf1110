import { memo, useState, type ReactElement } from 'react';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { GroupedList } from '@/components/ui/GroupedList';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { colors } from '@/constants/colors';
import type { FxRates } from '@/domain/fx';
import { formatMoney } from '@/domain/money';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { formatCount } from '@/domain/textFormat';
import { calculateValuation } from '@/domain/portfolio/valuation';
import { useLocale } from '@/hooks/useLocale';

export type PortfolioChooserProps = {
  portfolios: readonly Portfolio[];
  portfolio: Portfolio;
  fxRates: FxRates | null;
  onSelect: (portfolioId: string) => void;
};

function describePortfolio(portfolio: Portfolio, fxRates: FxRates | null, locale: string): string {
  if (portfolio.holdings.length === 0) return 'No holdings';
  const countText = formatCount(portfolio.holdings.length, 'holding');
  const valuation = calculateValuation(portfolio, fxRates);
  if (valuation.status !== 'valued') return countText;
  return `${countText} · ${formatMoney(valuation.totalValue, portfolio.baseCurrency, locale)}`;
}

/** Shows the portfolio to analyse. It is a button only when there is another one to choose. */
export const PortfolioChooser = memo(function PortfolioChooser({
  portfolios,
  portfolio,
  fxRates,
  onSelect,
}: PortfolioChooserProps): ReactElement {
  const locale = useLocale();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const description = describePortfolio(portfolio, fxRates, locale);
  const hasChoice = portfolios.length > 1;

  return (
    <>
      <GroupedList>
        <ListRow
          aria-label={`Portfolio, ${portfolio.name}, ${description}`}
          title={portfolio.name}
          subtitle={description}
          leading={<IconTile icon="pie-chart" />}
          trailing={hasChoice && <Icon name="chevron-down" color={colors.textSecondary} />}
          onPress={hasChoice ? () => setIsSheetVisible(true) : undefined}
        />
      </GroupedList>
      <ActionSheet
        isVisible={isSheetVisible}
        title="Choose a portfolio"
        onClose={() => setIsSheetVisible(false)}
        actions={portfolios.map((option) => ({
          label: option.name,
          description: describePortfolio(option, fxRates, locale),
          isSelected: option.id === portfolio.id,
          onPress: () => onSelect(option.id),
        }))}
      />
    </>
  );
});
