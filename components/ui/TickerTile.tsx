import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { assetTypeTones, getTint } from '@/constants/colors';
import { radii, sizes } from '@/constants/layout';

import { AppText } from './AppText';

const MAX_FULL_TICKER_LENGTH = 4;

export type TickerTileProps = { ticker: string; assetType: keyof typeof assetTypeTones };

/**
 * Decorative: the row shows the full ticker. A long ticker is reduced to its initial, because a
 * prefix can be a different security (GOOGL and GOOG).
 */
export function TickerTile({ ticker, assetType }: TickerTileProps): ReactElement {
  const tone = assetTypeTones[assetType];
  const isShort = ticker.length <= MAX_FULL_TICKER_LENGTH;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: getTint(tone) }]}>
      <AppText
        variant={isShort ? 'captionStrong' : 'section'}
        tone={tone}
        allowFontScaling={false}
        style={styles.label}
      >
        {isShort ? ticker : ticker.charAt(0)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  label: { fontWeight: '700', letterSpacing: -0.5 },
});
