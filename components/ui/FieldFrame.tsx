import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';

export type FieldFrameProps = {
  label: string;
  /** Hides the visible label. The control keeps it as its accessible name. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The label above a form control, and the error or hint below it. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  error,
  hint,
  style,
  children,
}: FieldFrameProps): ReactElement {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={[styles.frame, style]}>
      {!isLabelHidden && <AppText tone="secondary">{label}</AppText>}
      {children}
      {!!error && (
        <AppText role="alert" variant="caption" tone="loss">
          {error}
        </AppText>
      )}
      {!error && !!hint && (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm },
});
