import type { Holding } from '@/domain/portfolio/holding';
import type { Projection, ScenarioResult } from '@/domain/result/result';
import { createResultView } from '@/domain/result/resultView';
import { buildHolding, buildPortfolio, buildProjection, buildResult } from './builders';

/** One unit of a holding, worth `unitPrice` Australian dollars, with its projection. */
type Position = Partial<Projection> & Partial<Pick<Holding, 'unitPrice'>>;

export function buildResultFromPositions(
  positions: Position[],
  overrides: Partial<ScenarioResult> = {},
) {
  const holdings = positions.map(({ ticker = 'BHP', exchange = 'ASX', unitPrice = '100' }) =>
    buildHolding({ ticker, exchange, unitPrice, quantity: '1' }),
  );
  return buildResult({
    portfolio: buildPortfolio({ holdings }),
    projections: positions.map(({ unitPrice: _unitPrice, ...projection }) =>
      buildProjection(projection),
    ),
    ...overrides,
  });
}

export function buildResultView(
  positions: Position[] = [{}],
  overrides: Partial<ScenarioResult> = {},
) {
  return createResultView(buildResultFromPositions(positions, overrides));
}
