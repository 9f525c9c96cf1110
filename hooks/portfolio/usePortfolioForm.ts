import { useState } from 'react';
import { listBaseCurrencies } from '@/domain/portfolio/currencyOptions';
import { MAX_NAME_LENGTH, nameSchema } from '@/domain/name';
import type { PortfolioDetails } from '@/domain/portfolio/portfolio';
import { playErrorHaptic } from '@/lib/haptics';
import { useFxRates } from '../useFxRates';

interface PortfolioForm {
  /** The props of `PortfolioFields`. */
  fieldProps: {
    details: PortfolioDetails;
    nameError: string | undefined;
    currencies: string[];
    onChange: (details: PortfolioDetails) => void;
  };
  hasChanges: boolean;
  /** Returns the trimmed details, or shows the error and returns null. */
  validateDetails: () => PortfolioDetails | null;
}

export function usePortfolioForm(initialDetails: PortfolioDetails): PortfolioForm {
  const { fxRates } = useFxRates();
  const [changes, setChanges] = useState<PortfolioDetails | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { name, baseCurrency } = changes ?? initialDetails;
  const parsedName = nameSchema.safeParse(name);
  const isErrorVisible = isSubmitted || name.length > MAX_NAME_LENGTH;

  function validateDetails(): PortfolioDetails | null {
    if (parsedName.success) return { name: parsedName.data, baseCurrency };
    setIsSubmitted(true);
    playErrorHaptic();
    return null;
  }

  return {
    fieldProps: {
      details: { name, baseCurrency },
      nameError: isErrorVisible ? parsedName.error?.issues[0]?.message : undefined,
      currencies: listBaseCurrencies(fxRates),
      onChange: setChanges,
    },
    hasChanges: name !== initialDetails.name || baseCurrency !== initialDetails.baseCurrency,
    validateDetails,
  };
}
