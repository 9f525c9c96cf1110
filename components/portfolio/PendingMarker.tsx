import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { colors } from '@/constants/colors';
import { iconSizes } from '@/constants/layout';

/** Marks an item with an edit that the server has not acknowledged. */
export function PendingMarker(): ReactElement {
  return (
    <View role="img" aria-label="Not synced yet">
      <Icon name="upload-cloud" size={iconSizes.xs} color={colors.info} />
    </View>
  );
}
