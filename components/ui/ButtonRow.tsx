import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/layout';

export type ButtonRowProps = { children: ReactNode };

/** Lays buttons out side by side, and wraps them when their labels do not fit. */
export function ButtonRow({ children }: ButtonRowProps): ReactElement {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
