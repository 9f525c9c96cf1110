import {
  parseHoldingForm,
  splitExchange,
  type HoldingForm,
  type HoldingFormErrors,
} from '../portfolio/holdingForm';
import { formatDecimalInput } from '../money';
import type { HoldingDraft } from './preview';

/** A draft has neither an id nor a timestamp, so the values that validation needs are discarded. */
const VALIDATION_CONTEXT = {
  holdingId: '00000000-0000-0000-0000-000000000000',
  otherHoldings: [],
  now: new Date(0),
};

export function createDraftForm(draft: HoldingDraft, locale: string): HoldingForm {
  return {
    ...draft,
    ...splitExchange(draft.exchange),
    quantity: formatDecimalInput(draft.quantity, locale),
    unitPrice: formatDecimalInput(draft.unitPrice, locale),
    note: '',
  };
}

export function parseDraftForm(
  form: HoldingForm,
  locale: string,
): { draft: HoldingDraft | null; errors: HoldingFormErrors } {
  const result = parseHoldingForm(form, { ...VALIDATION_CONTEXT, locale });
  if (result.status === 'invalid') return { draft: null, errors: result.errors };
  const { ticker, exchange, assetType, quantity, unitPrice, currency } = result.holding;
  return { draft: { ticker, exchange, assetType, quantity, unitPrice, currency }, errors: {} };
}
