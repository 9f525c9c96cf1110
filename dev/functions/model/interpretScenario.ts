import {
  MAX_HORIZON_DAYS,
  type Interpretation,
} from '@/functions/src/scenarios/model/outputSchemas';
import type { ModelHolding, ScenarioInput } from '@/functions/src/scenarios/model/scenarioModel';
import { describeAsset } from './assets';
import { convertToChangePct, estimateLogReturn, estimateYieldChange } from './estimates';
import type { Theme } from './theme';
import { AUD_CENTS_PATTERN, findTheme } from './themes';

const DEFAULT_HORIZON_DAYS = 90;
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const DAYS_BY_UNIT: Readonly<Record<string, number>> = { day: 1, week: 7, month: 30, year: 365 };
const PERIOD_PATTERN = new RegExp(
  `\\b(\\d+|a|${NUMBER_WORDS.join('|')}) (day|week|month|year)s?\\b`,
);

const HOME_MARKETS: Readonly<Record<string, [label: string, seriesId: string]>> = {
  AUD: ['ASX 200', 'asx200'],
  GBP: ['FTSE 100', 'ftse100'],
  CAD: ['TSX Composite', 'tsxComposite'],
  HKD: ['Hang Seng', 'hangSeng'],
  JPY: ['Nikkei 225', 'nikkei225'],
  EUR: ['DAX', 'dax'],
};

function parseHorizonDays(scenario: string): number {
  const [, countText = '', unit = ''] = PERIOD_PATTERN.exec(scenario.toLowerCase()) ?? [];
  const daysPerUnit = DAYS_BY_UNIT[unit];
  if (!daysPerUnit) return DEFAULT_HORIZON_DAYS;
  const count = Number(countText) || Math.max(1, NUMBER_WORDS.indexOf(countText) + 1);
  return Math.min(MAX_HORIZON_DAYS, count * daysPerUnit);
}

function listMarketMoves(
  theme: Theme,
  horizonDays: number,
  baseCurrency: string,
): Interpretation['marketMoves'] {
  const seriesIdsByLabel = new Map([
    ['US shares', 'sp500'],
    HOME_MARKETS[baseCurrency] ?? ['Nasdaq-100', 'nasdaq100'],
    ['Gold', 'gold'],
    ['Bitcoin', 'bitcoin'],
  ]);
  if (theme.subject) seriesIdsByLabel.set(theme.subject.label, theme.subject.seriesIds[0]);
  return [
    {
      label: 'US 10-yr yield',
      change: estimateYieldChange(theme, horizonDays),
      unit: 'percentagePoints',
    },
    ...[...seriesIdsByLabel].map(([label, seriesId]) => ({
      label,
      change: convertToChangePct(estimateLogReturn(theme, seriesId, horizonDays)),
      unit: 'percent' as const,
    })),
  ];
}

/** Returns the log return that takes AUD to a value stated in US cents, or null without one. */
function parseStatedAudReturn({
  scenario,
  baseCurrency,
  exchangeRates,
}: ScenarioInput): number | null {
  const centsText = AUD_CENTS_PATTERN.exec(scenario)?.[1];
  const usdRate = exchangeRates.find(({ currency }) => currency === 'USD');
  if (!centsText || !usdRate || baseCurrency !== 'AUD') return null;
  return Math.log((Number(centsText) / 100) * usdRate.currentRate);
}

/** A currency that the episode table lacks keeps its value against the US dollar. */
function projectRates(
  theme: Theme,
  horizonDays: number,
  input: ScenarioInput,
): Interpretation['exchangeRates'] {
  const estimateAgainstUsd = (currency: string): number =>
    estimateLogReturn(theme, `${currency.toLowerCase()}Usd`, horizonDays);
  const baseReturn = parseStatedAudReturn(input) ?? estimateAgainstUsd(input.baseCurrency);
  return input.exchangeRates.map(({ currency, currentRate }) => {
    const factor = Math.exp(estimateAgainstUsd(currency) - baseReturn);
    return {
      currency,
      strongerCurrency: factor > 1 ? currency : input.baseCurrency,
      changePct: Number(((factor - 1) * 100).toPrecision(4)),
      projectedRate: currentRate * factor,
    };
  });
}

function sumWeights(holdings: readonly ModelHolding[]): number {
  return Math.min(100, Math.round(holdings.reduce((sum, { weightPct }) => sum + weightPct, 0)));
}

function listRiskFactors(theme: Theme, { holdings, baseCurrency }: ScenarioInput): string[] {
  const largest = holdings.reduce((left, right) =>
    right.weightPct > left.weightPct ? right : left,
  );
  const cryptoPct = sumWeights(holdings.filter(({ assetType }) => assetType === 'crypto'));
  const foreignPct = sumWeights(
    holdings.filter(
      (holding) =>
        (describeAsset(holding).followsUsDollar ? 'USD' : holding.currency) !== baseCurrency,
    ),
  );

  const riskFactors = [theme.risk];
  if (largest.weightPct >= 20) {
    riskFactors.push(
      `${largest.ticker} is ${sumWeights([largest])}% of the portfolio, so news about that one holding could outweigh this scenario.`,
    );
  }
  if (cryptoPct >= 5) {
    riskFactors.push(
      `Crypto is ${cryptoPct}% of the portfolio, and can move several times as far as shares.`,
    );
  }
  if (foreignPct >= 10) {
    riskFactors.push(
      `${foreignPct}% of the portfolio follows currencies other than ${baseCurrency}, so exchange rates could add to the change or offset it.`,
    );
  }
  return riskFactors;
}

export function interpretScenario(input: ScenarioInput): Interpretation {
  const theme = findTheme(input.scenario);
  const horizonDays = parseHorizonDays(input.scenario);
  return {
    title: theme.title,
    horizonDays,
    marketMoves: listMarketMoves(theme, horizonDays, input.baseCurrency),
    exchangeRates: projectRates(theme, horizonDays, input),
    episodeIds: theme.hasSimilarEpisodes ? theme.episodeIds : [],
    riskFactors: listRiskFactors(theme, input),
  };
}
