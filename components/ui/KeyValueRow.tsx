import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { AppText } from './AppText';

export type KeyValueRowProps = {
  label: string;
  /** Text, or an inline text element such as PercentText. */
  value: ReactNode;
  valueTone?: Tone;
};

/** A long value wraps to its own line and is never truncated. */
export function KeyValueRow({ label, value, valueTone }: KeyValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText tone="secondary" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="rowTitle" tone={valueTone} align="right" style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, maxWidth: '100%' },
});
