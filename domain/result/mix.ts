import { Decimal, type DecimalString } from '../decimal';
import { getHoldingKey } from '../portfolio/holding';
import { getHoldingLabel, sortHoldings } from './resultHoldings';
import type { ResultHolding, ResultView } from './resultView';

export interface MixHolding extends Omit<ResultHolding, 'changeAmount'> {
  key: string;
  label: string;
  originalWeightPct: DecimalString;
}

/** A what-if allocation. The weights and the cash total 100%. */
export interface Mix {
  baseCurrency: string;
  holdings: MixHolding[];
  cashPct: DecimalString;
}

/** Returns the result's own weights, largest first, with no cash. */
export function createMix({ baseCurrency, holdings }: ResultView): Mix {
  return {
    baseCurrency,
    holdings: sortHoldings(holdings, 'weight').map(({ changeAmount: _amount, ...holding }) => ({
      ...holding,
      key: getHoldingKey(holding),
      label: getHoldingLabel(holding, holdings),
      originalWeightPct: holding.weightPct,
    })),
    cashPct: '0',
  };
}

/**
 * Moves a weight as near to `targetPct` as zero and the available cash allow. The difference goes
 * to or comes from cash. Returns `mix` itself when nothing moves.
 */
export function setMixWeight(mix: Mix, holdingKey: string, targetPct: DecimalString): Mix {
  const holding = mix.holdings.find(({ key }) => key === holdingKey);
  if (!holding) throw new Error(`holdingKey ${holdingKey} is not in the mix`);

  const availablePct = Decimal(holding.weightPct).plus(mix.cashPct);
  const nonNegativePct = Decimal(targetPct).lt(0) ? Decimal(0) : Decimal(targetPct);
  const weightPct = nonNegativePct.gt(availablePct) ? availablePct : nonNegativePct;
  if (weightPct.eq(holding.weightPct)) return mix;

  return {
    ...mix,
    holdings: mix.holdings.map((other) =>
      other === holding ? { ...holding, weightPct: weightPct.toFixed() } : other,
    ),
    cashPct: availablePct.minus(weightPct).toFixed(),
  };
}

/** Returns the next whole percentage above (`step` 1) or below (`step` −1) the displayed weight. */
export function getSteppedWeight(weightPct: DecimalString, step: 1 | -1): DecimalString {
  const roundingMode = step === 1 ? Decimal.roundDown : Decimal.roundUp;
  return Decimal(weightPct).round(1).round(0, roundingMode).plus(step).toFixed();
}

export function hasCash({ cashPct }: Mix): boolean {
  return Decimal(cashPct).round(20).gt(0);
}

export function isWeightChanged({ weightPct, originalWeightPct }: MixHolding): boolean {
  return !Decimal(weightPct).round(20).eq(Decimal(originalWeightPct).round(20));
}
