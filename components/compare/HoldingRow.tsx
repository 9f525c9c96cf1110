import { memo, type ReactElement } from 'react';
import type { ComparisonColumn, ComparisonRow } from '@/domain/result/comparison';
import type { Projection } from '@/domain/result/result';
import { AppText } from '../ui/AppText';
import { ProjectionCell } from './ProjectionCell';
import { TableRow, type TableRowProps } from './TableRow';

/** Longer tickers take the smaller type, in which 12 characters fit on two lines. */
const MAX_SHORT_TICKER_LENGTH = 5;

export interface ComparisonCell {
  column: ComparisonColumn;
  projection: Projection;
}

export type HoldingRowProps = Pick<TableRowProps, 'layout' | 'scrollX'> & {
  row: ComparisonRow;
  columns: readonly ComparisonColumn[];
  onOpenCell(cell: ComparisonCell): void;
};

export const HoldingRow = memo(function HoldingRow({
  row: { ticker, exchange, cells },
  columns,
  onOpenCell,
  ...rowProps
}: HoldingRowProps): ReactElement {
  const label = (
    <>
      <AppText variant={ticker.length > MAX_SHORT_TICKER_LENGTH ? 'captionStrong' : 'bodyStrong'}>
        {ticker}
      </AppText>
      <AppText variant="caption" tone="secondary" numberOfLines={1}>
        {exchange}
      </AppText>
    </>
  );
  return (
    <TableRow {...rowProps} label={label}>
      {columns.map((column, index) => {
        const projection = cells[index] ?? null;
        return (
          <ProjectionCell
            key={column.runId}
            label={`${ticker} on ${exchange}, ${column.name}`}
            projection={projection}
            width={rowProps.layout.columnWidth}
            onPress={() => projection && onOpenCell({ column, projection })}
          />
        );
      })}
    </TableRow>
  );
});
