import { memo, type ReactElement } from 'react';
import { GroupedRow } from '@/components/ui/GroupedRow';
import { ListRow } from '@/components/ui/ListRow';
import { SelectionIndicator } from '@/components/ui/SelectionIndicator';
import { describeCurrency, getCurrencyName } from '@/domain/portfolio/currencyOptions';

export type CurrencyRowProps = {
  currency: string;
  isSelected: boolean;
  isFirst: boolean;
  isLast: boolean;
  onSelect: (currency: string) => void;
};

export const CurrencyRow = memo(function CurrencyRow({
  currency,
  isSelected,
  isFirst,
  isLast,
  onSelect,
}: CurrencyRowProps): ReactElement {
  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      <ListRow
        role="radio"
        aria-label={describeCurrency(currency)}
        aria-checked={isSelected}
        title={currency}
        subtitle={getCurrencyName(currency)}
        trailing={<SelectionIndicator isSelected={isSelected} />}
        onPress={() => onSelect(currency)}
      />
    </GroupedRow>
  );
});
