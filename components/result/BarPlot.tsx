import type { ReactElement } from 'react';
import Svg, { Line, Rect } from 'react-native-svg';
import { colors, toneColors, type Tone } from '@/constants/colors';
import { spacing } from '@/constants/layout';
import type { BarGeometry } from '@/domain/result/barChart';

export type BarPlotProps = {
  bars: readonly (BarGeometry & { tone: Tone })[];
  rowHeight: number;
  barHeight: number;
};

/** Draws horizontal bars on one zero axis. Decorative: the caller supplies the figures as text. */
export function BarPlot({ bars, rowHeight, barHeight }: BarPlotProps): ReactElement {
  const height = bars.length * rowHeight;
  // At either edge of the plot, half of the axis line would be clipped.
  const axisX = `${Math.min(Math.max(bars[0]?.axisPct ?? 0, 0.4), 99.6)}%`;
  return (
    <Svg aria-hidden width="100%" height={height}>
      {bars.map(({ startPct, widthPct, tone }, index) => (
        <Rect
          key={index}
          x={`${startPct}%`}
          y={index * rowHeight + (rowHeight - barHeight) / 2}
          width={`${widthPct}%`}
          height={barHeight}
          rx={spacing.xs}
          fill={toneColors[tone]}
        />
      ))}
      <Line x1={axisX} x2={axisX} y1={0} y2={height} stroke={colors.placeholder} />
    </Svg>
  );
}
