import { buildHolding, buildHoldings, buildPortfolio, TEST_TIMESTAMP } from '@/test/builders';
import {
  buildCreateEdit,
  buildDeleteHoldingEdit,
  buildDeletePortfolioEdit,
  buildRenameEdit,
  buildReorderEdit,
  buildUpsertEdit,
} from '@/test/editBuilders';
import type { Portfolio } from '../portfolio/portfolio';
import type { PortfolioEdit } from '../portfolio/portfolioEdit';
import { mergeEdit } from './mergeEdit';
import { MAX_DELETED_HOLDING_COUNT } from './mergeHoldings';

const EARLIER = '2027-01-10T08:00:00.000Z';
const LATER = '2027-01-10T10:00:00.000Z';

const bhp = buildHolding({ ticker: 'BHP' });
const cba = buildHolding({ ticker: 'CBA' });
const csl = buildHolding({ ticker: 'CSL' });
const portfolio = buildPortfolio({ holdings: [bhp, cba] });
const { id } = portfolio;

function mergeInto(target: Portfolio, edit: PortfolioEdit, updatedAt = LATER) {
  return mergeEdit([target], { edit, updatedAt }, 'free');
}

function applyEdit(target: Portfolio, edit: PortfolioEdit, updatedAt = LATER) {
  const outcome = mergeInto(target, edit, updatedAt);
  if (outcome.status !== 'applied') throw new Error(`Edit ${edit.kind} was ${outcome.status}`);
  return outcome.portfolio;
}

describe.each([
  ['rename', buildRenameEdit(id, 'Income')],
  ['holding edit', buildUpsertEdit(id, { ...bhp, quantity: '20' })],
  ['holding deletion', buildDeleteHoldingEdit(id, bhp)],
  ['reorder', buildReorderEdit(id, cba, bhp)],
  ['portfolio deletion', buildDeletePortfolioEdit(id)],
])('a %s', (_name, edit) => {
  it.each([
    ['superseded', 'older than', EARLIER],
    ['applied', 'as old as', TEST_TIMESTAMP],
    ['applied', 'newer than', LATER],
  ])('is %s when it is %s the last write', (status, _comparison, updatedAt) => {
    expect(mergeInto(portfolio, edit, updatedAt).status).toBe(status);
  });
});

describe('holdings', () => {
  it('keeps the position of an edited holding and appends a new one', () => {
    const { holdings } = applyEdit(portfolio, buildUpsertEdit(id, csl, { ...bhp, quantity: '20' }));
    expect(holdings).toMatchObject([{ ticker: 'BHP', quantity: '20' }, cba, csl]);
  });

  it('skips only the holdings of an edit that have a later write', () => {
    const edit = buildUpsertEdit(id, { ...bhp, quantity: '20' }, csl);
    expect(applyEdit(portfolio, edit, EARLIER).holdings).toMatchObject([bhp, cba, csl]);
  });

  it('rejects the whole edit when one holding is another spelling of a held listing', () => {
    const edit = buildUpsertEdit(id, csl, buildHolding({ ticker: 'BHP', exchange: 'asx' }));
    expect(mergeInto(portfolio, edit)).toEqual({
      status: 'rejected',
      errorCode: 'duplicate_holding',
    });
  });

  it('accepts a held ticker on another exchange', () => {
    const edit = buildUpsertEdit(id, buildHolding({ ticker: 'BHP', exchange: 'LSE' }));
    expect(applyEdit(portfolio, edit).holdings).toHaveLength(3);
  });

  it.each([
    [48, { status: 'applied' }],
    [49, { status: 'rejected', errorCode: 'holding_limit' }],
  ])('answers %i more holdings beside 2 with %o', (holdingCount, expected) => {
    const edit = buildUpsertEdit(id, ...buildHoldings(holdingCount));
    expect(mergeInto(portfolio, edit)).toMatchObject(expected);
  });

  it('keeps a holding that a reorder does not list, at the end', () => {
    const target = buildPortfolio({ id, holdings: [csl, bhp, cba] });
    expect(applyEdit(target, buildReorderEdit(id, cba, bhp)).holdings).toMatchObject([
      cba,
      bhp,
      csl,
    ]);
  });

  it('drops the oldest tombstone when their number reaches its limit', () => {
    const deletedHoldings = buildHoldings(MAX_DELETED_HOLDING_COUNT).map((holding) => ({
      id: holding.id,
      updatedAt: EARLIER,
    }));
    const merged = applyEdit({ ...portfolio, deletedHoldings }, buildDeleteHoldingEdit(id, bhp));
    expect(merged.deletedHoldings).toEqual([
      ...deletedHoldings.slice(1),
      { id: bhp.id, updatedAt: LATER },
    ]);
  });
});

describe('portfolios', () => {
  const tombstone = applyEdit(portfolio, buildDeletePortfolioEdit(id));

  it('places a new portfolio last', () => {
    const edit = { edit: buildCreateEdit(), updatedAt: LATER };
    const outcome = mergeEdit([buildPortfolio({ sortIndex: 4 })], edit, 'pro');
    expect(outcome).toMatchObject({ portfolio: { name: 'Growth', sortIndex: 5 } });
  });

  it('does not count a deleted portfolio against the free plan', () => {
    expect(mergeInto(tombstone, buildCreateEdit()).status).toBe('applied');
  });

  it('leaves no holdings in a tombstone', () => {
    expect(tombstone).toMatchObject({ holdings: [], deletedAt: LATER });
  });

  it('keeps a portfolio whose holding was edited after the deletion was made', () => {
    const edited = applyEdit(portfolio, buildUpsertEdit(id, csl), LATER);
    const outcome = mergeInto(edited, buildDeletePortfolioEdit(id), TEST_TIMESTAMP);
    expect(outcome.status).toBe('superseded');
  });

  it('does not recreate a deleted portfolio', () => {
    expect(mergeInto(tombstone, buildCreateEdit(id))).toEqual({
      status: 'rejected',
      errorCode: 'portfolio_deleted',
    });
  });

  it('does not reject a second deletion', () => {
    expect(mergeInto(tombstone, buildDeletePortfolioEdit(id)).status).toBe('superseded');
  });
});
