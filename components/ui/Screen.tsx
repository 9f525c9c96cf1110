import { HeaderHeightContext } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import {
  KeyboardAvoidingView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { SCREEN_GUTTER, spacing } from '@/constants/layout';

import { FormScrollView } from './FormScrollView';
import { screenStyles } from './screenStyles';
import { useWindowLayout } from './useWindowLayout';

/** At the default text size. */
const MIN_HEIGHT_WITH_FOOTER_NOTE = 200;

export type ScreenProps = {
  /** Selects the safe-area edges that neither a stack header nor the tab bar covers. */
  kind: 'tab' | 'pushed' | 'headerless';
  /** Set to false when the content is a virtualised list. The content then has no padding. */
  isScrollable?: boolean;
  /** Pinned above the content, without gutters. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Above `footer`. Hidden while large text and the keyboard leave little height for a field. */
  footerNote?: ReactNode;
  /** Drawn behind everything, including the safe areas. */
  background?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Screen({
  kind,
  isScrollable = true,
  header,
  footer,
  footerNote,
  background,
  contentStyle,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const stackHeaderHeight = useContext(HeaderHeightContext) ?? 0;
  const { fontScale } = useWindowLayout();
  const [isFooterNoteVisible, setIsFooterNoteVisible] = useState(true);
  const paddingTop = kind === 'pushed' ? 0 : insets.top;
  const paddingBottom = kind === 'tab' ? 0 : insets.bottom;
  // The keyboard covers the bottom inset, so that inset is subtracted from the offset.
  const keyboardOffset = (kind === 'pushed' ? stackHeaderHeight : 0) - paddingBottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.screen}
    >
      {background}
      <View
        onLayout={({ nativeEvent }) =>
          setIsFooterNoteVisible(
            nativeEvent.layout.height >= MIN_HEIGHT_WITH_FOOTER_NOTE * fontScale,
          )
        }
        style={[
          styles.fill,
          { paddingTop, paddingBottom, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        {header}
        {isScrollable ? (
          <FormScrollView
            contentContainerStyle={[screenStyles.content, styles.spaced, contentStyle]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {!!footer && (
          <View style={styles.footer}>
            {isFooterNoteVisible && footerNote}
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  spaced: { gap: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
});
