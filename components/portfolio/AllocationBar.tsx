import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { assetTypeTones, colors, toneColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import type { AllocationShare } from '@/domain/portfolio/allocation';

const BAR_HEIGHT = 8;

export type AllocationBarProps = { allocation: readonly AllocationShare[] };

/** Decorative: AllocationLegend gives the same figures as text. */
export function AllocationBar({ allocation }: AllocationBarProps): ReactElement {
  return (
    <View aria-hidden style={[styles.bar, allocation.length === 0 && styles.empty]}>
      {allocation.map(({ assetType, weightPct }) => (
        <View
          key={assetType}
          style={[
            styles.segment,
            { flexGrow: Number(weightPct), backgroundColor: toneColors[assetTypeTones[assetType]] },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xxs, height: BAR_HEIGHT },
  empty: { borderRadius: radii.pill, backgroundColor: colors.divider },
  segment: { flexBasis: 0, minWidth: BAR_HEIGHT, borderRadius: radii.pill },
});
