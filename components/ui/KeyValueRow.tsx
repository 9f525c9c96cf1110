import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_RESERVED_WIDTH, spacing } from '@/constants/layout';

import { AmountText } from './AmountText';
import { AppText } from './AppText';

export type KeyValueRowProps = { label: string; value: string };

/** A long value wraps to its own line and is never truncated. */
export function KeyValueRow({ label, value }: KeyValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText tone="secondary" style={styles.label}>
        {label}
      </AppText>
      <AmountText
        text={value}
        reservedWidth={CARD_RESERVED_WIDTH}
        variant="rowTitle"
        align="right"
        style={styles.value}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, maxWidth: '100%' },
});
