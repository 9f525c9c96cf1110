import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { typography } from '@/constants/typography';

import { AppText, type AppTextProps } from './AppText';
import { fitFontScale } from './figureSize';

export type AmountTextProps = Omit<AppTextProps, 'children'> & {
  text: string;
  /** The part of the window's width that gutters, padding and adjacent views take. */
  reservedWidth: number;
};

/** Follows the system text size until an amount in `text` would break across lines. */
export function AmountText({
  text,
  reservedWidth,
  variant = 'body',
  ...textProps
}: AmountTextProps): ReactElement {
  const width = useWindowDimensions().width - reservedWidth;

  return (
    <AppText
      variant={variant}
      maxFontSizeMultiplier={fitFontScale(text, width, typography[variant].fontSize)}
      {...textProps}
    >
      {text}
    </AppText>
  );
}
