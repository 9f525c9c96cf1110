import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { Overlay } from './Overlay';

export type DialogProps = {
  isVisible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  onClosed?: () => void;
  buttons: ReactNode;
  children?: ReactNode;
};

/** A centred panel whose content scrolls and whose buttons stay visible. */
export function Dialog({
  isVisible,
  title,
  message,
  onClose,
  onClosed,
  buttons,
  children,
}: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      placement="center"
      onClose={onClose}
      onClosed={onClosed}
    >
      <View style={[styles.dialog, { marginBottom: insets.bottom + spacing.lg }]}>
        <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {!!message && <AppText tone="secondary">{message}</AppText>}
          {children}
        </FormScrollView>
        <View style={styles.buttons}>{buttons}</View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.sheet,
  },
  content: { gap: spacing.md },
  buttons: { gap: spacing.sm },
});
