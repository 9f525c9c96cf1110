import type { FxFeed } from '@/functions/src/fx/fxFeed';

/** Round figures for development. They are not market rates. */
const RATES = {
  USD: '1',
  AUD: '1.5',
  BRL: '5.5',
  CAD: '1.4',
  CHF: '0.8',
  CNY: '7.1',
  DKK: '6.4',
  EUR: '0.86',
  GBP: '0.75',
  HKD: '7.8',
  INR: '88',
  JPY: '150',
  KRW: '1400',
  KWD: '0.31',
  MXN: '18.5',
  NOK: '10',
  NZD: '1.7',
  SEK: '9.5',
  SGD: '1.3',
  TWD: '31',
  ZAR: '17.5',
};

export const fakeFxFeed: FxFeed = {
  fetchRates: async () => ({ rates: RATES, attribution: null }),
};
