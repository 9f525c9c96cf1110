import Feather from '@expo/vector-icons/Feather';
import type { ComponentProps, ReactElement } from 'react';
import type { ColorValue } from 'react-native';

import { colors } from '@/constants/colors';
import { iconSizes } from '@/constants/layout';

export type IconName = ComponentProps<typeof Feather>['name'];

export type IconProps = { name: IconName; size?: number; color?: ColorValue };

/** Decorative: the adjacent text or the enclosing control carries the accessible name. */
export function Icon({
  name,
  size = iconSizes.md,
  color = colors.textPrimary,
}: IconProps): ReactElement {
  return <Feather name={name} size={size} color={color} aria-hidden />;
}
