import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '@/components/ui/AmountText';
import { AppText } from '@/components/ui/AppText';
import { TickerTile } from '@/components/ui/TickerTile';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { CARD_RESERVED_WIDTH, sizes, spacing } from '@/constants/layout';
import type { HoldingFigures } from '@/domain/portfolio/holdingFigures';
import { describeListing, describePosition } from '@/domain/portfolio/holdingText';
import { useLocale } from '@/hooks/useLocale';
import { PendingMarker } from './PendingMarker';

/** Below this window width, at the default text size, the figures need the tile's space. */
const MIN_WIDTH_WITH_TILE = 385;

/** At the default text size, the width of `NASDAQ · Stock` and of one character of a ticker. */
const LISTING_WIDTH = 96;
const TICKER_CHARACTER_WIDTH = 13;

export type HoldingRowContentProps = HoldingFigures & { isPending: boolean };

export function HoldingRowContent({
  holding,
  valueText,
  weightText,
  isPending,
}: HoldingRowContentProps): ReactElement {
  const locale = useLocale();
  const { width, fontScale } = useWindowLayout();
  const minListingWidth = Math.max(LISTING_WIDTH, holding.ticker.length * TICKER_CHARACTER_WIDTH);

  return (
    <>
      {width / fontScale >= MIN_WIDTH_WITH_TILE && (
        <TickerTile ticker={holding.ticker} assetType={holding.assetType} />
      )}
      <View style={styles.lines}>
        <View style={styles.line}>
          <View style={[styles.listing, { flexBasis: minListingWidth * fontScale }]}>
            <AppText variant="rowTitle">{holding.ticker}</AppText>
            <AppText variant="caption" tone="secondary" style={styles.shrinkable}>
              {describeListing(holding)}
            </AppText>
          </View>
          <AmountText
            text={valueText}
            reservedWidth={CARD_RESERVED_WIDTH + sizes.touchTarget}
            variant="rowTitle"
            style={styles.shrinkable}
          />
        </View>
        <View style={styles.line}>
          <AppText variant="caption" tone="secondary" style={styles.position}>
            {describePosition(holding, locale)}
          </AppText>
          {isPending && <PendingMarker />}
          <AppText variant="caption" tone="secondary">
            {weightText ?? '—'}
          </AppText>
        </View>
      </View>
    </>
  );
}

// When a line is too long, the exchange wraps first and then the value. Nothing is truncated.
const styles = StyleSheet.create({
  lines: { flex: 1, gap: spacing.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.xs,
  },
  listing: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.xs,
  },
  position: { flex: 1 },
  shrinkable: { flexShrink: 1 },
});
