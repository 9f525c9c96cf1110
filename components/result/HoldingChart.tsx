import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import {
  CHART_METRIC_LABELS,
  createChartRows,
  type ChartMetric,
} from '@/domain/result/resultChart';
import type { ResultView } from '@/domain/result/resultView';
import { useLocale } from '@/hooks/useLocale';
import { ChartRows } from './ChartRows';
import { ShowAllButton } from './ShowAllButton';

const INITIAL_ROW_COUNT = 8;

const METRIC_OPTIONS = (['effect', 'change'] as const).map((value) => ({
  value,
  label: CHART_METRIC_LABELS[value],
}));

export type HoldingChartProps = { view: ResultView };

export function HoldingChart({ view }: HoldingChartProps): ReactElement {
  const locale = useLocale();
  const [metric, setMetric] = useState<ChartMetric>('effect');
  const [isShowingAll, setIsShowingAll] = useState(false);
  const rows = useMemo(() => createChartRows(view, metric, locale), [view, metric, locale]);
  const visibleRows = isShowingAll ? rows : rows.slice(0, INITIAL_ROW_COUNT);
  const rowTexts = visibleRows.map(({ label, valueText }) => `${label} ${valueText}`);

  return (
    <Card>
      <SegmentedControl
        label="Chart"
        options={METRIC_OPTIONS}
        value={metric}
        onChange={setMetric}
      />
      <View
        accessible
        role="img"
        aria-label={`${CHART_METRIC_LABELS[metric]}: ${rowTexts.join('; ')}`}
      >
        <ChartRows rows={visibleRows} />
      </View>
      {metric === 'effect' && !view.amounts && (
        <AppText variant="caption" tone="secondary">
          Each holding’s part of the overall change, in percentage points.
        </AppText>
      )}
      {rows.length > INITIAL_ROW_COUNT && (
        <ShowAllButton
          countText={`${rows.length} bars`}
          isShowingAll={isShowingAll}
          onChange={setIsShowingAll}
        />
      )}
    </Card>
  );
}
