import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { directionTones, toneColors } from '@/constants/colors';
import { iconSizes, spacing } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { formatPercent, getDirection } from '@/domain/percent';
import { useLocale } from '@/hooks/useLocale';

import { AppText } from './AppText';
import { Icon } from './Icon';

const DIRECTION_ICONS = {
  up: 'arrow-up-right',
  down: 'arrow-down-right',
  flat: 'arrow-right',
} as const;

export type PercentTextProps = {
  /** A decimal string in percent: '-10.2' is a fall of 10.2%. */
  pct: string;
  variant?: TextVariant;
  hasArrow?: boolean;
};

export function PercentText({
  pct,
  variant = 'rowTitle',
  hasArrow = false,
}: PercentTextProps): ReactElement {
  const locale = useLocale();
  const direction = getDirection(pct);
  const tone = directionTones[direction];
  const text = (
    <AppText variant={variant} tone={tone}>
      {formatPercent(pct, locale)}
    </AppText>
  );

  if (!hasArrow) return text;
  return (
    <View style={styles.row}>
      <Icon name={DIRECTION_ICONS[direction]} size={iconSizes.sm} color={toneColors[tone]} />
      {text}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
