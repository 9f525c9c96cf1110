import { useState, type ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { assignColumn, listColumnOptions } from '@/domain/import/columnOptions';
import type { ColumnField, Columns } from '@/domain/import/headings';
import type { Table } from '@/domain/import/table';
import { ChoiceField } from './ChoiceField';

const FIELDS: readonly { field: ColumnField; label: string; isRequired?: boolean }[] = [
  { field: 'ticker', label: 'Ticker', isRequired: true },
  { field: 'quantity', label: 'Quantity', isRequired: true },
  { field: 'price', label: 'Current price' },
  { field: 'value', label: 'Market value, if there’s no price' },
  { field: 'currency', label: 'Currency' },
  { field: 'exchange', label: 'Exchange' },
];

const NO_COLUMN_OPTION = { value: undefined, label: 'None' };

export type ColumnsStepProps = { table: Table; onSubmit: (columns: Columns) => void };

export function ColumnsStep({ table, onSubmit }: ColumnsStepProps): ReactElement {
  const [options] = useState(() => listColumnOptions(table));
  const [columns, setColumns] = useState(table.columns);
  const isComplete = columns.ticker !== undefined && columns.quantity !== undefined;

  return (
    <Screen
      kind="pushed"
      footer={
        <Button label="Continue" isDisabled={!isComplete} onPress={() => onSubmit(columns)} />
      }
    >
      <AppText role="heading" variant="heading">
        Which column is which?
      </AppText>
      <AppText variant="bodyLarge" tone="secondary">
        Each holding needs a ticker, a quantity, and a price or market value.
      </AppText>
      {FIELDS.map(({ field, label, isRequired }) => (
        <ChoiceField<number | undefined>
          key={field}
          label={label}
          options={isRequired ? options : [...options, NO_COLUMN_OPTION]}
          value={columns[field]}
          hint={options.find(({ value }) => value === columns[field])?.description}
          onChange={(index) => setColumns(assignColumn(columns, field, index))}
        />
      ))}
    </Screen>
  );
}
