import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/constants/colors';

export type ListRefreshControlProps = RefreshControlProps;

/** Forwards every prop, because Android's ScrollView passes itself as the control's child. */
export function ListRefreshControl(props: ListRefreshControlProps): ReactElement {
  return (
    <RefreshControl
      tintColor={colors.textSecondary}
      colors={[colors.actionText]}
      progressBackgroundColor={colors.raised}
      {...props}
    />
  );
}
