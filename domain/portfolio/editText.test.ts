import { buildHolding } from '@/test/builders';
import { describeEdit } from './editText';

it.each([
  [{ kind: 'createPortfolio', name: 'US', baseCurrency: 'USD' }, 'New portfolio “US” in USD'],
  [{ kind: 'updatePortfolio', name: 'US', baseCurrency: 'USD' }, 'Change “Core” to “US” in USD'],
  [{ kind: 'deletePortfolio' }, 'Delete “Core”'],
  [{ kind: 'deleteHolding' }, 'Delete a holding from “Core”'],
  [{ kind: 'reorderHoldings' }, 'Reorder the holdings in “Core”'],
])('describes %j', (edit, expected) => {
  expect(describeEdit({ edit, portfolioName: 'Core' }, 'en-AU')).toBe(expected);
});

it('lists what was typed for a holding', () => {
  const edit = { kind: 'upsertHoldings', holdings: [buildHolding({ note: 'Gift' })] };

  expect(describeEdit({ edit, portfolioName: 'Core' }, 'en-AU')).toBe(
    'Your changes to “Core”:\nBHP on ASX: 10 × 45.00\u00a0AUD (Gift)',
  );
});
