import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { KeyValueRow } from '@/components/ui/KeyValueRow';
import { getMajorCurrency } from '@/domain/currency';
import type { HoldingPreview } from '@/domain/portfolio/holdingPreview';
import { formatMoney } from '@/domain/money';
import { formatWeight } from '@/domain/percent';
import { formatRate } from '@/domain/result/resultText';
import { useLocale } from '@/hooks/useLocale';

const NO_FIGURE = '—';

export type HoldingSummaryProps = {
  preview: HoldingPreview;
  currency: string;
  baseCurrency: string;
};

export function HoldingSummary({
  preview: { nativeValue, rate, baseValue, weightPct },
  currency,
  baseCurrency,
}: HoldingSummaryProps): ReactElement {
  const locale = useLocale();
  const rateText = rate === null ? 'no rate yet' : `at ${formatRate(rate, locale)}`;
  const needsRate = getMajorCurrency(currency) !== baseCurrency;

  return (
    <Card>
      <KeyValueRow
        label="Value"
        value={nativeValue === null ? NO_FIGURE : formatMoney(nativeValue, currency, locale)}
      />
      {currency !== baseCurrency && (
        <KeyValueRow
          label={needsRate ? `In ${baseCurrency}, ${rateText}` : `In ${baseCurrency}`}
          value={baseValue === null ? NO_FIGURE : formatMoney(baseValue, baseCurrency, locale)}
        />
      )}
      <KeyValueRow
        label="Weight"
        value={weightPct === null ? NO_FIGURE : formatWeight(weightPct, locale)}
      />
    </Card>
  );
}
