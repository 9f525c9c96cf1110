import type { Callable } from './callable';
import { getFxRates } from './fx/getFxRates';

export const CALLABLES: readonly Callable[] = [
  // Exchange rates
  getFxRates,
];
