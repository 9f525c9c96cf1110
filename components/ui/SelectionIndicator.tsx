import type { ReactElement } from 'react';

import { colors, type Tone, toneColors } from '@/constants/colors';
import { iconSizes } from '@/constants/layout';

import { Icon } from './Icon';

export type SelectionIndicatorProps = { isSelected: boolean; tone?: Tone };

/** Decorative: the enclosing control sets `role` and `aria-checked`. */
export function SelectionIndicator({
  isSelected,
  tone = 'action',
}: SelectionIndicatorProps): ReactElement {
  return (
    <Icon
      name={isSelected ? 'check-circle' : 'circle'}
      size={iconSizes.lg}
      color={isSelected ? toneColors[tone] : colors.placeholder}
    />
  );
}
