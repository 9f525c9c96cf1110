import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, getTint } from '@/constants/colors';
import { iconSizes, spacing } from '@/constants/layout';
import { MAX_PINNED_FONT_SCALE } from '@/constants/typography';
import { DISCLAIMER } from '@/domain/result/resultText';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function DisclaimerBanner(): ReactElement {
  return (
    <View style={styles.banner}>
      <Icon name="info" size={iconSizes.xs} color={colors.warning} />
      <AppText
        variant="caption"
        tone="warning"
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        style={styles.text}
      >
        {DISCLAIMER}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    backgroundColor: getTint('warning'),
  },
  text: { flexShrink: 1, letterSpacing: -0.2 },
});
