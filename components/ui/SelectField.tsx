import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { fieldStyles } from './fieldStyles';
import { Icon } from './Icon';
import { PressableSurface } from './PressableSurface';

export type SelectFieldProps = Omit<FieldFrameProps, 'children' | 'isKeptInView'> & {
  value: string | null;
  onPress: () => void;
};

export function SelectField({ value, onPress, ...frameProps }: SelectFieldProps): ReactElement {
  const text = value || 'Choose';

  function openOptions(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame {...frameProps} isKeptInView={!!frameProps.error}>
      <PressableSurface
        aria-label={`${frameProps.label}, ${text}`}
        onPress={openOptions}
        style={[fieldStyles.box, styles.box, !!frameProps.error && fieldStyles.invalid]}
      >
        <AppText variant="bodyLarge" tone={value ? 'primary' : 'secondary'} style={styles.value}>
          {text}
        </AppText>
        <Icon name="chevron-down" color={colors.textSecondary} />
      </PressableSurface>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
