import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, type Tone, toneColors } from '@/constants/colors';
import { iconSizes, radii, sizes } from '@/constants/layout';

import { Icon, type IconName } from './Icon';

const LARGE_TILE_SIZE = 72;

export type IconTileProps = { icon: IconName; tone?: Tone; size?: 'regular' | 'large' };

export function IconTile({ icon, tone = 'action', size = 'regular' }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: getTint(tone) }]}>
      <Icon
        name={icon}
        size={size === 'large' ? iconSizes.xl : iconSizes.md}
        color={toneColors[tone]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: sizes.smallTile, height: sizes.smallTile, borderRadius: radii.tile },
  large: { width: LARGE_TILE_SIZE, height: LARGE_TILE_SIZE, borderRadius: radii.card },
});
