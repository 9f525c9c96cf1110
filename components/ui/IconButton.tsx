import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type Tone, toneColors } from '@/constants/colors';
import { iconSizes, sizes } from '@/constants/layout';

import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

export type IconButtonProps = {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  iconSize?: number;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  label,
  onPress,
  tone = 'primary',
  iconSize = iconSizes.lg,
  isDisabled,
  style,
}: IconButtonProps): ReactElement {
  return (
    <PressableSurface
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, style]}
    >
      <Icon name={icon} size={iconSize} color={toneColors[tone]} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
