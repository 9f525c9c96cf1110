import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '@/constants/layout';

import { AppText } from './AppText';
import { PressableSurface } from './PressableSurface';

export type TextLinkProps = { label: string; onPress: () => void };

export function TextLink({ label, onPress }: TextLinkProps): ReactElement {
  return (
    <PressableSurface role="link" aria-label={label} onPress={() => onPress()} style={styles.link}>
      <AppText variant="caption" tone="secondary" align="center" style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  label: { textDecorationLine: 'underline' },
});
