import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { HeroFigure } from '@/components/ui/HeroFigure';
import { spacing } from '@/constants/layout';
import { MAX_QUANTITY_DECIMAL_PLACES } from '@/domain/portfolio/holding';
import type { ParsedImport } from '@/domain/import/parseImport';
import type { PreviewRow } from '@/domain/import/preview';
import { describeCapacity, describeCounts, describeTickers } from '@/domain/import/previewText';
import type { Selection } from '@/domain/import/selection';
import { isIsin } from '@/domain/import/tickers';
import { formatMoney } from '@/domain/money';
import { MAX_HOLDING_COUNT } from '@/domain/portfolio/portfolio';
import { useLocale } from '@/hooks/useLocale';

export type PreviewSummaryProps = {
  sourceName: string;
  parsedImport: ParsedImport;
  rows: readonly PreviewRow[];
  selection: Selection;
  baseCurrency: string;
};

/** The total of the selected rows, and each notice that applies to the import as a whole. */
export function PreviewSummary({
  sourceName,
  parsedImport: { skippedRows, roundedTickers },
  rows,
  selection,
  baseCurrency,
}: PreviewSummaryProps): ReactElement {
  const locale = useLocale();
  const { totalValue, isOverCapacity } = selection;
  const skippedText = skippedRows.length > 0 ? ` · ${skippedRows.length} left out` : '';
  const problemTickers = rows.filter(({ problem }) => problem).map(({ draft }) => draft.ticker);

  return (
    <>
      <View style={styles.total}>
        <AppText tone="secondary" numberOfLines={1}>
          {sourceName}
        </AppText>
        <HeroFigure
          size={totalValue ? 'hero' : 'card'}
          tone={totalValue ? 'primary' : 'secondary'}
          text={totalValue ? formatMoney(totalValue, baseCurrency, locale) : 'No total yet'}
        />
        <AppText tone="secondary">{describeCounts(selection) + skippedText}</AppText>
      </View>
      {rows.length === 0 && (
        <Banner
          tone="warning"
          title="Nothing to import"
          message="Every row was left out. Check the columns, or start again with another file."
        />
      )}
      {isOverCapacity && (
        <Banner
          tone="warning"
          title={`A portfolio can have ${MAX_HOLDING_COUNT} holdings`}
          message={describeCapacity(selection, locale)}
        />
      )}
      {problemTickers.length > 0 && (
        <Banner
          tone="warning"
          message={`Can’t import ${describeTickers(problemTickers)} yet. Tap a row to fix it.`}
        />
      )}
      {roundedTickers.length > 0 && (
        <Banner
          tone="info"
          message={`We rounded the quantity of ${describeTickers(roundedTickers)} to ${MAX_QUANTITY_DECIMAL_PLACES} decimal places.`}
        />
      )}
      {rows.some(({ draft }) => isIsin(draft.ticker)) && (
        <Banner
          tone="info"
          message="Some rows have an ISIN in place of a ticker. Tap a row to enter its ticker."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  total: { gap: spacing.xxs },
});
