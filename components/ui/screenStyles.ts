import { StyleSheet } from 'react-native';

import { SCREEN_GUTTER, spacing } from '@/constants/layout';

export const screenStyles = StyleSheet.create({
  /** The `contentContainerStyle` of a list or scroll view that fills a screen. */
  content: {
    flexGrow: 1,
    paddingHorizontal: SCREEN_GUTTER,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
});
