import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { SCREEN_GUTTER } from '@/constants/layout';
import { figureTypography, typography } from '@/constants/typography';

import { AppText } from './AppText';
import { fitFontSize } from './figureSize';
import { useWindowLayout } from './useWindowLayout';

const LINE_HEIGHT_RATIO = 1.2;

export type HeroFigureProps = {
  text: string;
  size?: keyof typeof figureTypography;
  tone?: Tone;
};

/** Fills its parent's width, and reduces the font size until `text` fits on one line. */
export function HeroFigure({ text, size = 'hero', tone }: HeroFigureProps): ReactElement {
  const { width: windowWidth, fontScale } = useWindowLayout();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || windowWidth - 2 * SCREEN_GUTTER;

  const { fontSize: preferredFontSize, fontWeight } = figureTypography[size];
  const fontSize = Math.max(
    typography.caption.fontSize,
    fitFontSize(text, width, preferredFontSize * fontScale),
  );

  return (
    <View
      style={styles.container}
      onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
    >
      <AppText
        variant="display"
        tone={tone}
        allowFontScaling={false}
        style={{ fontSize, fontWeight, lineHeight: Math.ceil(fontSize * LINE_HEIGHT_RATIO) }}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%' },
});
