import { CRYPTO_CRASH, GEOPOLITICAL_ESCALATION, RECESSION } from './presetThemes';
import type { Theme } from './theme';

export const GENERAL_SHOCK: Theme = {
  title: 'Market shock',
  episodeIds: ['covid-crash-2020', 'tariff-shock-2025'],
  hasSimilarEpisodes: false,
  severity: 0.3,
  effects: {
    market: 'A surprise like this makes profits harder to predict, so investors pay less for them.',
    bonds: 'Nervous investors tend to move towards the safest borrowers.',
    gold: 'Some investors turn to it for safety, while others sell it to raise cash.',
    crypto: 'Speculative assets are among the first to be sold after a surprise.',
  },
  reversal: 'The event proves short-lived and markets look past it.',
  risk: 'No past episode closely matches this event, so the range of outcomes is wide.',
};

export const OIL_SHOCK: Theme = {
  title: 'Oil shock',
  episodeIds: ['ukraine-invasion-2022', 'oil-inflation-surge-2007'],
  hasSimilarEpisodes: true,
  severity: 0.7,
  subject: { label: 'Oil', seriesIds: ['oil', 'usEnergy'], changePct: 50 },
  effects: {
    market: 'Dearer fuel raises costs for businesses and leaves households less to spend.',
    energy: 'Its costs barely change, so a higher oil price flows almost straight into profit.',
    bonds: 'Fears of slower growth help bonds, while fears of inflation hold them back.',
    gold: 'Investors turn to it when dearer fuel threatens to lift inflation.',
    crypto: 'Speculative assets are sold when household budgets tighten.',
  },
  reversal: 'Extra supply brings the oil price back down.',
  risk: 'Dearer oil could force central banks to raise rates, which would deepen any falls.',
};

export const OIL_SLUMP: Theme = {
  ...OIL_SHOCK,
  title: 'Oil slump',
  hasSimilarEpisodes: false,
  severity: 0.2,
  subject: { label: 'Oil', seriesIds: ['oil', 'usEnergy'], changePct: -40 },
  effects: {
    market: 'Cheaper fuel lowers costs for businesses and leaves households more to spend.',
    energy: 'Its costs barely change, so a lower oil price comes almost straight out of profit.',
    bonds: 'Lower inflation helps bonds, while hopes of faster growth hold them back.',
    gold: 'Cheaper fuel lowers inflation, and with it the demand for protection.',
  },
  reversal: 'Producers cut their output and the oil price recovers.',
  risk: 'If oil is falling because demand is weak, shares could fall with it.',
};

export const CURRENCY_MOVE: Theme = {
  ...GENERAL_SHOCK,
  title: 'Currency move',
  severity: 0.03,
  effects: { market: 'The move is mainly in the exchange rate, so its own price changes little.' },
  reversal: 'The currency moves because of a wider crisis.',
};

export const TRADE_WAR: Theme = {
  ...GEOPOLITICAL_ESCALATION,
  title: 'Trade war',
  episodeIds: ['tariff-shock-2025'],
  effects: {
    market: 'Tariffs raise costs and shrink export markets, which squeezes profits.',
    growth: 'Its supply chains cross several borders, and tariffs tax each crossing.',
    mining: 'Fewer export orders mean that factories need less metal.',
    energy: 'Less trade means less freight, and less demand for fuel.',
    bonds: 'Tariffs push up prices, so investors demand higher yields.',
    gold: 'Some investors sell it to cover their losses elsewhere.',
    crypto: 'Speculative assets are sold when the outlook for growth darkens.',
  },
  reversal: 'The tariffs are paused or negotiated away.',
};

export const PANDEMIC: Theme = {
  ...RECESSION,
  title: 'Pandemic',
  episodeIds: ['covid-crash-2020'],
  severity: 0.8,
  effects: { ...RECESSION.effects, gold: 'Even safe assets are sold in a rush for cash.' },
};

export const SHARE_SELL_OFF: Theme = {
  ...GENERAL_SHOCK,
  title: 'Share market fall',
  hasSimilarEpisodes: true,
  severity: 1,
  subject: { label: 'US shares', seriesIds: ['sp500'], changePct: -20 },
  effects: {
    ...GENERAL_SHOCK.effects,
    market: 'In a broad sell-off investors sell what they can, whatever its prospects.',
    crypto: 'Speculative assets are sold along with shares.',
  },
  reversal: 'Buyers return quickly and the fall is reversed.',
  risk: RECESSION.risk,
};

export const TECHNOLOGY_SELL_OFF: Theme = {
  ...SHARE_SELL_OFF,
  title: 'Tech sell-off',
  episodeIds: ['dot-com-bust-2000', 'covid-crash-2020'],
  severity: 0.6,
  subject: { label: 'US technology', seriesIds: ['usTechnology', 'nasdaq100'], changePct: -30 },
  effects: {
    ...SHARE_SELL_OFF.effects,
    market: 'It is away from the centre of the fall, but weaker confidence reaches most shares.',
    growth: 'Its price assumes years of fast growth, which is what investors stop believing.',
  },
};

export const METALS_SLUMP: Theme = {
  ...GENERAL_SHOCK,
  title: 'Demand slump in China',
  severity: 0.3,
  subject: { label: 'Miners', seriesIds: ['usMaterials', 'hangSeng'], changePct: -30 },
  effects: {
    ...GENERAL_SHOCK.effects,
    market: 'Weaker demand from China lowers export income and slows growth elsewhere.',
    mining: 'China buys most of the world’s traded metal, so prices and volumes fall together.',
  },
  reversal: 'Chinese demand recovers sooner than expected.',
};

export const PROPERTY_SLUMP: Theme = {
  ...RECESSION,
  title: 'Property slump',
  severity: 0.5,
  subject: { label: 'Property', seriesIds: ['usRealEstate', 'usFinancials'], changePct: -20 },
  effects: {
    ...RECESSION.effects,
    banks: 'Homes secure most loans, so lower prices mean larger losses on those that go bad.',
    property: 'Its buildings are revalued lower while its debts stay the same.',
  },
};

export const MARKET_RALLY: Theme = {
  ...GENERAL_SHOCK,
  title: 'Market rally',
  severity: 1,
  subject: { label: 'US shares', seriesIds: ['sp500'], changePct: 10 },
  effects: {
    market: 'Optimism about profits draws more money into shares.',
    growth: 'Confident investors pay the most for companies that promise fast growth.',
    bonds: 'Stronger growth pushes yields up and draws money away from bonds.',
    gold: 'Few investors need a safe haven, so it gains little from the optimism.',
    crypto: 'A strong appetite for risk lifts speculative assets too.',
  },
  reversal: 'The optimism fades before profits catch up.',
  risk: 'Gains that rest on optimism rather than profits can reverse quickly.',
};

export const CRYPTO_RALLY: Theme = {
  ...MARKET_RALLY,
  title: 'Crypto rally',
  episodeIds: CRYPTO_CRASH.episodeIds,
  severity: 0.1,
  subject: { label: 'Bitcoin', seriesIds: ['bitcoin', 'ether'], changePct: 60 },
  effects: {
    market: 'The direct link to crypto is small, so it barely reacts.',
    crypto: 'Rising prices attract new buyers, while the supply of coins barely changes.',
  },
  reversal: 'Early buyers take their profits and the rally stalls.',
};
