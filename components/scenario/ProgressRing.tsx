import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { AppText } from '@/components/ui/AppText';
import { colors, getTint } from '@/constants/colors';
import { radii } from '@/constants/layout';
import { durationsMs } from '@/constants/motion';
import { formatCount } from '@/domain/textFormat';
import { Spinner } from './Spinner';

const STROKE_WIDTH = 8;
const HALO_WIDTH = 14;
const PULSE_DURATION_MS = 1_400;
const PULSE_MIN_SCALE = 0.92;
const INDETERMINATE_FRACTION = 0.2;
const FONT_SIZE_RATIO = 0.17;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export type ProgressRingProps = { projectedCount: number; holdingCount: number; diameter: number };

/** Shows the share of holdings that are projected, and a rotating arc until the first one is. */
export function ProgressRing({
  projectedCount,
  holdingCount,
  diameter,
}: ProgressRingProps): ReactElement {
  const center = diameter / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth: STROKE_WIDTH };
  const arcProps = {
    ...circleProps,
    fill: 'none',
    stroke: colors.aiText,
    strokeLinecap: 'round',
    strokeDasharray: circumference,
  } as const;
  const fraction = useSharedValue(0);
  const haloScale = useSharedValue(1);

  useEffect(() => {
    fraction.set(withTiming(projectedCount / holdingCount, { duration: durationsMs.slow }));
  }, [fraction, holdingCount, projectedCount]);

  useEffect(() => {
    haloScale.set(
      withRepeat(withTiming(PULSE_MIN_SCALE, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [haloScale]);

  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: haloScale.get() }] }));
  const animatedArcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - fraction.get()),
  }));
  const fontSize = Math.round(diameter * FONT_SIZE_RATIO);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${projectedCount} of ${formatCount(holdingCount, 'holding')} projected`}
      aria-valuemin={0}
      aria-valuemax={holdingCount}
      aria-valuenow={projectedCount}
      style={[styles.ring, { width: diameter, height: diameter }]}
    >
      <Animated.View style={[styles.halo, haloStyle]} />
      <View style={styles.arcs}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circleProps} fill={getTint('ai', 0.1)} stroke={colors.divider} />
          {projectedCount > 0 && <AnimatedCircle {...arcProps} animatedProps={animatedArcProps} />}
        </Svg>
      </View>
      {projectedCount === 0 && (
        <Spinner style={StyleSheet.absoluteFill}>
          <Svg width={diameter} height={diameter}>
            <Circle {...arcProps} strokeDashoffset={circumference * (1 - INDETERMINATE_FRACTION)} />
          </Svg>
        </Spinner>
      )}
      <AppText
        variant="display"
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {`${projectedCount} of ${holdingCount}`}
      </AppText>
      <AppText tone="secondary" maxFontSizeMultiplier={1.3}>
        {holdingCount === 1 ? 'holding' : 'holdings'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center', margin: HALO_WIDTH },
  halo: {
    position: 'absolute',
    inset: -HALO_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: getTint('ai', 0.08),
  },
  // An SVG circle starts at three o'clock.
  arcs: { position: 'absolute', inset: 0, transform: [{ rotate: '-90deg' }] },
});
