import type { Holding } from '@/domain/portfolio/holding';
import { buildHolding } from '../builders';
import { buildSampleHoldings, seedSamplePortfolio } from '../sampleData';
import { openApp } from '../support/browser';
import { seedUser } from '../support/emulators';

export const LONGEST_NAME = 'Self-managed super fund, growth options!';

/** The longest ticker and exchange, a value in the billions and the smallest price. */
export const EXTREME_HOLDINGS: Holding[] = [
  buildHolding({
    ticker: 'RELIANCE-EQ1',
    exchange: 'National Stock Exchange India',
    quantity: '98765432',
    unitPrice: '2945.65',
    currency: 'INR',
  }),
  buildHolding({
    ticker: 'BRK.A',
    exchange: 'NYSE',
    quantity: '2400',
    unitPrice: '745210',
    currency: 'USD',
  }),
  buildHolding({
    ticker: 'SHIB',
    exchange: 'Crypto',
    assetType: 'crypto',
    quantity: '123456789.12345678',
    unitPrice: '0.00000912',
    currency: 'USD',
  }),
  ...buildSampleHoldings(1),
];

/** Opens `/portfolio/{id}{subpath}` for a new subscriber who owns one sample portfolio. */
export async function openPortfolio(
  subpath: string,
  overrides: Parameters<typeof seedSamplePortfolio>[1] = {},
  appOptions: Parameters<typeof openApp>[0] = {},
) {
  const user = await seedUser({ plan: 'pro' });
  const portfolio = await seedSamplePortfolio(user.id, overrides);
  const path = `/portfolio/${portfolio.id}${subpath}`;
  return { user, portfolio, page: await openApp({ user, path, ...appOptions }) };
}
