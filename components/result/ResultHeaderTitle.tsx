import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { sizes, spacing } from '@/constants/layout';

/** The width of the two header actions, which a centred title must leave free on both sides. */
const ACTIONS_WIDTH = 2 * sizes.touchTarget + spacing.sm;

export type ResultHeaderTitleProps = { title: string };

export function ResultHeaderTitle({ title }: ResultHeaderTitleProps): ReactElement {
  const { width } = useWindowDimensions();
  return (
    <AppText
      role="heading"
      variant="rowTitle"
      align="center"
      numberOfLines={2}
      allowFontScaling={false}
      style={{ maxWidth: width - 2 * ACTIONS_WIDTH }}
    >
      {title}
    </AppText>
  );
}
