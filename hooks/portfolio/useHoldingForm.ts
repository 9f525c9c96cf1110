import { useState } from 'react';
import type { Holding } from '@/domain/portfolio/holding';
import {
  createEmptyHoldingForm,
  createHoldingForm,
  parseHoldingForm,
  type HoldingForm,
  type HoldingFormErrors,
  type HoldingFormField,
} from '@/domain/portfolio/holdingForm';
import type { Portfolio } from '@/domain/portfolio/portfolio';
import { playErrorHaptic } from '@/lib/haptics';
import { useLocale } from '../useLocale';
import { useServices } from '../useServices';
import { useUserStores } from '../useUserStores';

interface HoldingFormState {
  form: HoldingForm;
  setForm: (form: HoldingForm) => void;
  otherHoldings: Holding[];
  hasChanges: boolean;
  /** The errors of the fields that the user has filled in and left, or of all after a submit. */
  visibleErrors: HoldingFormErrors;
  markFieldVisited: (field: HoldingFormField) => void;
  /** Parses the form, and shows every error if it is invalid. */
  validateHolding: () => ReturnType<typeof parseHoldingForm>;
}

/** Holds the editor's text for `original`, or for a new holding when it is undefined. */
export function useHoldingForm(
  portfolio: Portfolio,
  original: Holding | undefined,
): HoldingFormState {
  const locale = useLocale();
  const { createId } = useServices();
  const { getServerTime } = useUserStores().sync.getState();
  const [holdingId] = useState(() => original?.id ?? createId());
  const [initialForm] = useState(() =>
    original ? createHoldingForm(original, locale) : createEmptyHoldingForm(portfolio.baseCurrency),
  );
  const [form, setForm] = useState(initialForm);
  const [visitedFields, setVisitedFields] = useState<ReadonlySet<string>>(new Set());
  const [isSubmitted, setIsSubmitted] = useState(false);

  const otherHoldings = portfolio.holdings.filter(({ id }) => id !== holdingId);
  const context = { holdingId, original, otherHoldings, locale };
  const result = parseHoldingForm(form, { ...context, now: getServerTime() });
  const errorEntries = Object.entries(result.status === 'invalid' ? result.errors : {});

  function markFieldVisited(field: HoldingFormField): void {
    if (form[field] !== '') setVisitedFields(new Set(visitedFields).add(field));
  }

  function validateHolding(): typeof result {
    if (result.status === 'invalid') {
      setIsSubmitted(true);
      playErrorHaptic();
    }
    return result;
  }

  return {
    form,
    setForm,
    otherHoldings,
    hasChanges: JSON.stringify(form) !== JSON.stringify(initialForm),
    visibleErrors: Object.fromEntries(
      errorEntries.filter(([field]) => isSubmitted || visitedFields.has(field)),
    ),
    markFieldVisited,
    validateHolding,
  };
}
