import type { Callable } from './callable';
import { getFxRates } from './fx/getFxRates';
import { sync } from './portfolios/sync';

export const CALLABLES: readonly Callable[] = [
  // Exchange rates
  getFxRates,
  // Portfolios
  sync,
];
