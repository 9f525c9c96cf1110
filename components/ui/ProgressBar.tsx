import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone, toneColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

export type ProgressBarProps = {
  /** Clamped to [0, 1]. */
  fraction: number;
  tone?: Tone;
  /** The accessible name. Without it the bar is decorative. */
  label?: string;
};

export function ProgressBar({ fraction, tone = 'action', label }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: toneColors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: radii.pill },
});
