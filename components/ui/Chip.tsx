import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, getTint, toneColors } from '@/constants/colors';
import { iconSizes, radii, sizes, spacing } from '@/constants/layout';
import { playSelectionHaptic } from '@/lib/haptics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

export type ChipProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When defined, the chip is a radio button; otherwise it is a plain button. */
  isSelected?: boolean;
};

export function Chip({ label, onPress, icon, isSelected }: ChipProps): ReactElement {
  const tone = isSelected ? 'action' : 'primary';

  function selectChip(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <PressableSurface
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={selectChip}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon name={icon} size={iconSizes.sm} color={toneColors[tone]} />}
      <AppText tone={tone} style={styles.label}>
        {label}
      </AppText>
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.actionFill, backgroundColor: getTint('action') },
  label: { flexShrink: 1, fontWeight: '500' },
});
