import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useWindowLayout } from '@/components/ui/useWindowLayout';
import { colors, directionTones } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import { describeAssumptions } from '@/domain/result/resultText';
import type { ResultView } from '@/domain/result/resultView';
import { useLocale } from '@/hooks/useLocale';

const MIN_TILE_WIDTH = 100;

export type AssumptionGridProps = { view: ResultView };

export function AssumptionGrid({ view }: AssumptionGridProps): ReactElement | null {
  const items = describeAssumptions(view, useLocale());
  const { fontScale } = useWindowLayout();
  if (items.length === 0) return null;

  return (
    <View>
      <SectionHeader title="What the AI assumed" />
      <View style={styles.grid}>
        {items.map(({ label, valueText, direction }, index) => (
          <View
            key={index}
            accessible
            style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
          >
            <AppText variant="caption" tone="secondary">
              {label}
            </AppText>
            <AppText variant="rowTitle" tone={direction ? directionTones[direction] : 'primary'}>
              {valueText}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
});
