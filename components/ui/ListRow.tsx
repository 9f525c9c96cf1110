import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, type Tone } from '@/constants/colors';
import { CARD_RESERVED_WIDTH, iconSizes, sizes, spacing } from '@/constants/layout';

import { AmountText } from './AmountText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableSurface, type PressableSurfaceProps } from './PressableSurface';

/** Allows for a leading tile and a trailing icon. */
const RESERVED_WIDTH = CARD_RESERVED_WIDTH + 2 * spacing.md + sizes.smallTile + iconSizes.lg;

export type ListRowProps = Omit<PressableSurfaceProps, 'children'> & {
  title: string;
  /** Small secondary text on the title's line. */
  titleDetail?: string;
  titleTone?: Tone;
  subtitle?: string;
  /** Secondary text at the right edge. */
  value?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
};

export function ListRow({
  title,
  titleDetail,
  titleTone,
  subtitle,
  value,
  leading,
  trailing,
  hasChevron = false,
  style,
  ...pressableProps
}: ListRowProps): ReactElement {
  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={styles.text}>
          <AppText variant="rowTitle" tone={titleTone}>
            {title}
            {!!titleDetail && (
              <AppText variant="caption" tone="secondary">{` ${titleDetail}`}</AppText>
            )}
          </AppText>
          {!!subtitle && (
            <AmountText
              text={subtitle}
              reservedWidth={RESERVED_WIDTH}
              variant="caption"
              tone="secondary"
            />
          )}
        </View>
        {!!value && (
          <AppText tone="secondary" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" size={iconSizes.md} color={colors.textSecondary} />}
    </>
  );

  if (!pressableProps.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <PressableSurface style={[styles.row, style]} {...pressableProps}>
      {content}
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  // A value that does not fit beside the title wraps beneath it.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  text: { flexGrow: 1, maxWidth: '100%', gap: spacing.xxs },
  value: { maxWidth: '100%' },
});
