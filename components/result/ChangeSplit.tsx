import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { PercentText } from '@/components/ui/PercentText';
import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

export type ChangeSplitProps = {
  parts: readonly { label: string; pct: string }[];
  note: string | null;
};

export function ChangeSplit({ parts, note }: ChangeSplitProps): ReactElement {
  return (
    <View style={styles.split}>
      {parts.map(({ label, pct }) => (
        <View key={label} accessible style={styles.part}>
          <AppText variant="caption" tone="secondary">
            {label}
          </AppText>
          <PercentText pct={pct} variant="bodyStrong" />
        </View>
      ))}
      {note !== null && (
        <AppText variant="caption" tone="secondary" style={styles.note}>
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  split: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.raised,
  },
  note: { width: '100%' },
  part: { flexGrow: 1 },
});
