import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors } from '@/constants/colors';
import { LOGO_PATH } from '@/constants/logo';

export type LogoProps = { size?: number };

/** The same mark as assets/logo.svg. */
export function Logo({ size = 64 }: LogoProps): ReactElement {
  const gradientId = useId();
  return (
    <View accessible role="img" aria-label="Squall" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset="0" stopColor={colors.actionText} />
            <Stop offset="1" stopColor={colors.actionFillDark} />
          </LinearGradient>
        </Defs>
        <Rect width={64} height={64} rx={15} fill={`url(#${gradientId})`} />
        <Path
          d={LOGO_PATH}
          fill="none"
          stroke={colors.onActionFill}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
