import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { type Tone, toneColors } from '@/constants/colors';
import { MAX_FONT_SCALE, type TextVariant, typography } from '@/constants/typography';

export type AppTextProps = TextProps & {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
};

export function AppText({
  variant = 'body',
  tone = 'primary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        typography[variant],
        { color: toneColors[tone], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
