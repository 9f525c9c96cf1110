import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { directionTones, getTint } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/layout';
import { formatPercent } from '@/domain/percent';
import type { Projection } from '@/domain/result/result';
import { useLocale } from '@/hooks/useLocale';
import { AppText } from '../ui/AppText';
import { PercentText } from '../ui/PercentText';
import { PressableSurface } from '../ui/PressableSurface';

/** The maximum keeps the cell's text above a contrast of 4.5. */
const TINT_ALPHA = { min: 0.08, max: 0.24 };
const MAX_TINT_PCT = 35;
const MARGIN = spacing.xxs;

export interface ProjectionCellProps {
  /** Names the holding and the result for screen readers. */
  label: string;
  projection: Projection | null;
  width: number;
  onPress(): void;
}

function getCellTint({ direction, pctChange }: Projection): string {
  const strength = Math.min(Math.abs(Number(pctChange)) / MAX_TINT_PCT, 1);
  const alpha = TINT_ALPHA.min + strength * (TINT_ALPHA.max - TINT_ALPHA.min);
  return getTint(directionTones[direction], alpha);
}

export function ProjectionCell({
  label,
  projection,
  width,
  onPress,
}: ProjectionCellProps): ReactElement {
  const locale = useLocale();
  const cellStyle = [styles.cell, { width: width - 2 * MARGIN }];

  if (!projection) {
    return (
      <View accessible role="group" aria-label={`${label}: not held`} style={cellStyle}>
        <AppText tone="secondary">—</AppText>
      </View>
    );
  }
  const { pctChange, confidence } = projection;
  return (
    <PressableSurface
      aria-label={`${label}: ${formatPercent(pctChange, locale)}, ${confidence} confidence`}
      accessibilityHint="Opens the reasoning"
      onPress={onPress}
      style={[cellStyle, { backgroundColor: getCellTint(projection) }]}
    >
      <PercentText pct={pctChange} variant="bodyStrong" />
      <AppText variant="caption">{confidence}</AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.button,
    margin: MARGIN,
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
  },
});
