import { getMajorCurrency } from '../currency';
import { Decimal } from '../decimal';
import { getHoldingKey, type Holding, type HoldingIdentity } from '../portfolio/holding';
import type { Position } from './positions';

/** London tickers such as `RR.` are written both with and without their final period. */
export function getListingKey({ ticker, exchange }: HoldingIdentity): string {
  return getHoldingKey({ ticker: ticker.replace(/\.$/, ''), exchange });
}

/** A ticker is unique across these exchanges, and an earlier import may have proposed the wrong one. */
const US_EXCHANGES = ['NASDAQ', 'NYSE'];

function isSameMarket({ exchange, currency, assetType }: Position, holding: Holding): boolean {
  if (currency !== null && getMajorCurrency(currency) !== getMajorCurrency(holding.currency))
    return false;
  // Some funds have the ticker of the coin that they hold.
  if (exchange === null) return assetType !== 'etf' || holding.assetType !== 'crypto';
  if (US_EXCHANGES.includes(exchange)) return US_EXCHANGES.includes(holding.exchange);
  return exchange.toUpperCase() === holding.exchange.toUpperCase();
}

/** Returns the only holding that has the position's ticker and that the file does not contradict. */
function findMatchingHolding(
  position: Position,
  holdings: readonly Holding[],
): Holding | undefined {
  const [match, otherMatch] = holdings.filter(
    (holding) =>
      isSameMarket(position, holding) &&
      getListingKey({ ...holding, ticker: position.ticker }) === getListingKey(holding),
  );
  return otherMatch ? undefined : match;
}

/** Pounds and pence differ by a factor of 100, so the previous price shows which one is meant. */
function inferCurrency({ unitPrice, isPriceDerived }: Position, holding: Holding): string | null {
  if (isPriceDerived) return null;
  if (unitPrice === null || getMajorCurrency(holding.currency) !== 'GBP') return holding.currency;
  const priceRatio = Decimal(unitPrice).div(holding.unitPrice);
  if (priceRatio.gt(10)) return 'GBX';
  return priceRatio.lt(0.1) ? 'GBP' : holding.currency;
}

/** Is equal for every spelling of a ticker, and cheaper to compute than the listing's key. */
function getTickerStem({ ticker }: { ticker: string }): string {
  return ticker.replace(/^0+|[.-]/g, '');
}

/** Takes what the file does not say from the holding that each position updates. */
export function completeFromHoldings(
  positions: readonly Position[],
  holdings: readonly Holding[],
): Position[] {
  const heldStems = new Set(holdings.map(getTickerStem));
  return positions.map((position) => {
    const holding =
      heldStems.has(getTickerStem(position)) && findMatchingHolding(position, holdings);
    if (!holding) return position;
    const currency = position.currency ?? inferCurrency(position, holding);
    return { ...position, exchange: holding.exchange, currency };
  });
}
