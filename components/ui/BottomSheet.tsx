import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/constants/colors';
import { radii, SCREEN_GUTTER, spacing } from '@/constants/layout';
import { MAX_PINNED_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

export type BottomSheetProps = {
  isVisible: boolean;
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Called once the sheet is gone, when it is safe to navigate or to open another modal. */
  onClosed?: () => void;
  /** Set to false when the content is a virtualised list. */
  isScrollable?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

export function BottomSheet({
  isVisible,
  title,
  subtitle,
  onClose,
  onClosed,
  isScrollable = true,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      isVisible={isVisible}
      label={title}
      placement="bottom"
      onClose={onClose}
      onClosed={onClosed}
    >
      <View style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}>
        <View style={styles.header}>
          <View style={styles.titles}>
            <AppText role="heading" variant="section" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
              {title}
            </AppText>
            {!!subtitle && (
              <AppText tone="secondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
                {subtitle}
              </AppText>
            )}
          </View>
          <IconButton icon="x" label="Close" tone="secondary" onPress={onClose} />
        </View>
        {isScrollable ? (
          <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.content, styles.shrinkable]}>{children}</View>
        )}
        {!!footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    padding: spacing.sm,
    paddingLeft: SCREEN_GUTTER,
  },
  titles: { flex: 1, gap: spacing.xxs, paddingVertical: spacing.sm + spacing.xxs },
  content: { gap: spacing.lg, paddingHorizontal: SCREEN_GUTTER },
  shrinkable: { flexShrink: 1 },
  footer: { gap: spacing.sm, paddingHorizontal: SCREEN_GUTTER, paddingTop: spacing.lg },
});
