import type { ReactElement } from 'react';
import { TextField } from '@/components/ui/TextField';
import type { PortfolioDetails } from '@/domain/portfolio/portfolio';
import { CurrencyField } from './CurrencyField';

export type PortfolioFieldsProps = {
  details: PortfolioDetails;
  nameError: string | undefined;
  currencies: readonly string[];
  onChange: (details: PortfolioDetails) => void;
};

export function PortfolioFields({
  details,
  nameError,
  currencies,
  onChange,
}: PortfolioFieldsProps): ReactElement {
  return (
    <>
      <TextField
        label="Name"
        placeholder="e.g. Long term"
        value={details.name}
        error={nameError}
        onChangeText={(name) => onChange({ ...details, name })}
        autoFocus={details.name === ''}
        returnKeyType="done"
      />
      <CurrencyField
        label="Base currency"
        hint="Totals and results are shown in this currency. Each holding keeps its own."
        value={details.baseCurrency}
        currencies={currencies}
        onChange={(baseCurrency) => onChange({ ...details, baseCurrency })}
      />
    </>
  );
}
