import { defineUserCallable } from '../callable';
import { loadFxRates } from './fxCache';

export const getFxRates = defineUserCallable('getFxRates', async (_input, context) => ({
  fxRates: await loadFxRates(context),
}));
