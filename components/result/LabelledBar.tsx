import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { colors, type Tone } from '@/constants/colors';
import { radii, spacing } from '@/constants/layout';
import type { BarGeometry } from '@/domain/result/barChart';
import { BarPlot } from './BarPlot';

const BAR_HEIGHT = 8;
/** The zero axis extends past the track, so that it shows where each bar starts. */
const AXIS_HEIGHT = 16;

export type LabelledBarProps = {
  title: string;
  value: ReactNode;
  bar: BarGeometry;
  tone: Tone;
  details?: readonly string[];
};

/** A full-width bar beneath its title and value. */
export function LabelledBar({ title, value, bar, tone, details }: LabelledBarProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.value}>{value}</View>
      </View>
      <View>
        <View style={styles.track} />
        <View>
          <BarPlot bars={[{ ...bar, tone }]} rowHeight={AXIS_HEIGHT} barHeight={BAR_HEIGHT} />
        </View>
      </View>
      {details && (
        <AppText variant="caption" tone="secondary">
          {details.join('\n')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  title: { flexGrow: 1, flexShrink: 1, flexBasis: '35%' },
  value: { marginLeft: 'auto', maxWidth: '100%' },
  track: {
    position: 'absolute',
    top: (AXIS_HEIGHT - BAR_HEIGHT) / 2,
    width: '100%',
    height: BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
});
