import { useState, type ReactElement } from 'react';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { SelectField } from '@/components/ui/SelectField';
import { describeCurrency } from '@/domain/portfolio/currencyOptions';
import { playSelectionHaptic } from '@/lib/haptics';
import { CurrencySearch } from './CurrencySearch';

export type CurrencyFieldProps = {
  label: string;
  value: string;
  /** From `listHoldingCurrencies` or `listBaseCurrencies`. */
  currencies: readonly string[];
  onChange: (currency: string) => void;
  hint?: string;
  error?: string;
};

export function CurrencyField({
  value,
  currencies,
  onChange,
  ...fieldProps
}: CurrencyFieldProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectCurrency(currency: string): void {
    playSelectionHaptic();
    setIsSheetVisible(false);
    onChange(currency);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        value={describeCurrency(value)}
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={fieldProps.label}
        isScrollable={false}
        onClose={() => setIsSheetVisible(false)}
      >
        <CurrencySearch
          currencies={currencies}
          selectedCurrency={value}
          onSelect={selectCurrency}
        />
      </BottomSheet>
    </>
  );
}
