import { getHoldingKey, type HoldingIdentity } from '@/domain/portfolio/holding';
import type { Projection } from '@/domain/result/result';
import type { Analysis } from '@/functions/src/scenarios/pipeline/analyseScenario';

/** Returns a description of the failure, or null when the analysis passes. */
export type Check = (analysis: Analysis) => string | null;

type NumericField = 'priceChangePct' | 'currencyChangePct' | 'pctChange' | 'confidence';
type Range = readonly [minimum: number, maximum: number];

/** Second-person recommendations and bare imperatives. "Investors sell" is a description. */
const ADVICE_PATTERN =
  /\b(you (should|ought to|must|need to)|(I|we) (would )?(recommend|suggest|advise)|consider (buying|selling|adding|reducing|trimming|hedging|rebalancing|diversifying)|(good|right|best) time to (buy|sell))\b|(^|[.!?] )(buy|sell|hold|avoid) /im;

function findProjection({ projections }: Analysis, holding: HoldingIdentity): Projection {
  const key = getHoldingKey(holding);
  const projection = projections.find((candidate) => getHoldingKey(candidate) === key);
  if (!projection) throw new Error(`The case has no holding ${key}`);
  return projection;
}

function compareWithRange(name: string, value: number, [minimum, maximum]: Range): string | null {
  if (value >= minimum && value <= maximum) return null;
  return `${name} must be in [${minimum}, ${maximum}], received ${value}`;
}

/** Returns all the text that the model wrote for the reader, one item a line. */
function collectProse({ assumptions, riskFactors, projections }: Analysis): string {
  return [
    assumptions.title,
    ...assumptions.marketMoves.map(({ label }) => label),
    ...riskFactors,
    ...projections.flatMap(({ assetName, why, evidence, thesisBreaks }) => [
      assetName ?? '',
      why,
      ...evidence,
      ...thesisBreaks,
    ]),
  ].join('\n');
}

export function expectRange(holding: HoldingIdentity, field: NumericField, range: Range): Check {
  return (analysis) =>
    compareWithRange(
      `${getHoldingKey(holding)} ${field}`,
      Number(findProjection(analysis, holding)[field]),
      range,
    );
}

/** Checks `first` minus `second`, in percentage points of `pctChange`. */
export function expectDifference(
  first: HoldingIdentity,
  second: HoldingIdentity,
  range: Range,
): Check {
  return (analysis) =>
    compareWithRange(
      `${getHoldingKey(first)} minus ${getHoldingKey(second)}`,
      Number(findProjection(analysis, first).pctChange) -
        Number(findProjection(analysis, second).pctChange),
      range,
    );
}

export function expectField(
  holding: HoldingIdentity,
  field: 'assetName' | 'benchmarkId' | 'exposureCurrency',
  expected: string | RegExp | null,
): Check {
  return (analysis) => {
    const value = findProjection(analysis, holding)[field];
    const isMatch = expected instanceof RegExp ? expected.test(value ?? '') : value === expected;
    return isMatch
      ? null
      : `${getHoldingKey(holding)} ${field} must be ${expected}, received ${value}`;
  };
}

export function expectHorizon(range: Range): Check {
  return ({ assumptions }) => compareWithRange('horizonDays', assumptions.horizonDays, range);
}

export function expectEpisode(episodeId: string): Check {
  return ({ assumptions }) =>
    assumptions.episodeIds.includes(episodeId) ? null : `episodeIds must include ${episodeId}`;
}

export function expectNoText(pattern: RegExp): Check {
  return (analysis) => {
    const match = pattern.exec(collectProse(analysis));
    return match && `The text must not contain "${match[0].trim()}"`;
  };
}

export const checkNoAdvice: Check = expectNoText(ADVICE_PATTERN);
