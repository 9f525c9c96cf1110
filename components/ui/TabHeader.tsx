import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SCREEN_GUTTER, spacing } from '@/constants/layout';
import { MAX_PINNED_FONT_SCALE } from '@/constants/typography';

import { AppText } from './AppText';

export type TabHeaderProps = { title: string; subtitle?: string; action?: ReactNode };

/** Includes the screen gutter: pass it as Screen's `header`. */
export function TabHeader({ title, subtitle, action }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <AppText role="heading" variant="title" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText tone="secondary" maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.lg,
    paddingBottom: spacing.md,
  },
  titles: { flex: 1 },
});
