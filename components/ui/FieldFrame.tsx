import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { AccessibilityInfo, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { KeepInViewContext } from './keepInViewContext';

export type FieldFrameProps = {
  label: string;
  /** Hides the visible label. The control keeps it as its accessible name. */
  isLabelHidden?: boolean;
  /** While true, the enclosing `FormScrollView` keeps the control and its error in view. */
  isKeptInView?: boolean;
  /** Each change reveals the field again. */
  revealCount?: number;
  /** An ancestor to keep in view instead, such as a row that has the label. */
  containerRef?: RefObject<View | null>;
  error?: string | null;
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The label above a form control, and the error or hint below it. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  isKeptInView = false,
  revealCount,
  containerRef,
  error,
  hint,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const bodyRef = useRef<View>(null);
  const keepInView = useContext(KeepInViewContext);

  // A new `error` changes the height, so the field is revealed again.
  useEffect(() => {
    const view = (containerRef ?? bodyRef).current;
    if (isKeptInView && view) return keepInView?.(view);
  }, [containerRef, error, isKeptInView, keepInView, revealCount]);

  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);

  return (
    <View style={[styles.frame, style]}>
      {!isLabelHidden && <AppText tone="secondary">{label}</AppText>}
      <View ref={bodyRef} style={styles.frame}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm },
});
