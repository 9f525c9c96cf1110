import { PRESETS } from '@/domain/scenario/scenario';
import type { Theme } from './theme';

export const CRYPTO_CRASH: Theme = {
  title: PRESETS.cryptoCrash.label,
  episodeIds: ['terra-luna-collapse-2022', 'ftx-collapse-2022', 'crypto-crash-2018'],
  hasSimilarEpisodes: true,
  severity: 0.25,
  subject: { label: 'Bitcoin', seriesIds: ['bitcoin', 'ether'], changePct: -50 },
  effects: {
    market:
      'The direct link to crypto is small, but heavy losses there make investors wary of all risk.',
    growth: 'Many of its shareholders also own crypto, and sell shares to cover those losses.',
    bonds: 'The trouble stays far from bond markets, which barely react.',
    gold: 'Little of the money leaving crypto finds its way into gold.',
    crypto: 'Forced selling spreads from coin to coin as traders who borrowed are closed out.',
  },
  reversal: 'Customers are repaid quickly and confidence returns.',
  risk: 'In a crypto panic, exchanges can freeze withdrawals while prices are still falling.',
};

export const RATE_CUT: Theme = {
  title: PRESETS.rateCut.label,
  episodeIds: ['fed-cuts-2019', 'fed-cuts-2024'],
  hasSimilarEpisodes: true,
  severity: 1.5,
  effects: {
    market:
      'Cheaper borrowing helps profits, but expected cuts are often priced in, and can signal slower growth.',
    growth:
      'Much of its value rests on profits years away, and lower rates make those worth more today.',
    banks: 'Cheaper loans mean more borrowing and fewer defaults, but thinner lending margins.',
    mining:
      'Cuts are slow to lift building activity, and often signal that demand is already cooling.',
    energy:
      'Easing inflation usually comes with softer fuel prices, which matter more to it than rates.',
    defensive: 'Steady dividends look more attractive when cash in the bank pays less.',
    property: 'Lower rates cut its interest bill and lift what buyers will pay for buildings.',
    bonds: 'When new bonds pay less, the older ones it holds become more valuable.',
    gold: 'Lower rates reduce the interest given up by owning it.',
    crypto: 'When cash pays less, more money goes looking for speculative returns.',
  },
  reversal: 'Inflation returns and the cuts are called off.',
  risk: 'Markets may already expect these cuts, which would leave little further to gain.',
};

export const RATE_SPIKE: Theme = {
  title: PRESETS.rateSpike.label,
  episodeIds: ['rate-shock-2022', 'yield-spike-2023', 'taper-tantrum-2013'],
  hasSimilarEpisodes: true,
  severity: 1,
  effects: {
    market: 'Higher rates raise borrowing costs and make cash a stronger rival to shares.',
    growth:
      'Much of its value rests on profits years away, and higher rates shrink what those are worth today.',
    banks: 'It earns more on each loan at first, but fewer people borrow and more fall behind.',
    mining: 'Dearer credit slows building and manufacturing, which lowers demand for metals.',
    energy:
      'Rates tend to jump when fuel is expensive, and those prices matter more to it than borrowing costs.',
    defensive:
      'Its sales should hold up, but a steady dividend is less appealing when cash pays more.',
    property: 'Higher rates raise its interest bill and lower what buyers will pay for buildings.',
    bonds: 'When new bonds pay more, the older ones it holds lose value.',
    gold: 'Higher rates increase the interest given up by owning it.',
    crypto: 'When cash pays more, money drains out of speculative assets first.',
  },
  reversal: 'Markets expect the rises to be reversed soon.',
  risk: 'Shares and bonds can fall together when rates jump, so a mix of the two cushions less than usual.',
};

export const INFLATION_SURGE: Theme = {
  title: PRESETS.inflationSurge.label,
  episodeIds: ['inflation-surge-2021', 'oil-inflation-surge-2007'],
  hasSimilarEpisodes: true,
  severity: 1,
  effects: {
    market: 'Wages and materials get dearer, and only some companies can pass the cost on.',
    growth: 'Inflation erodes the value of distant profits and leaves customers less to spend.',
    banks: 'Stretched households borrow less and miss more repayments.',
    mining: 'Metal prices rise with inflation, but so do its fuel and wage bills.',
    energy:
      'Dearer fuel is a cause of this inflation, and it flows straight into producers’ profits.',
    defensive:
      'It sells things people cannot easily give up, so it can raise prices with its costs.',
    property: 'Rents rise with inflation, which roughly offsets dearer debt.',
    bonds: 'Inflation eats into fixed payments, so investors demand higher yields.',
    gold: 'Investors turn to it when money is losing its buying power.',
    crypto: 'Despite its billing as an inflation hedge, it tends to be sold when rate rises loom.',
  },
  reversal: 'Energy prices fall back and inflation fades quickly.',
  risk: 'These figures are before inflation, so the loss of buying power would be larger.',
};

export const GEOPOLITICAL_ESCALATION: Theme = {
  title: PRESETS.geopoliticalEscalation.label,
  episodeIds: ['ukraine-invasion-2022', 'september-11-2001', 'tariff-shock-2025'],
  hasSimilarEpisodes: true,
  severity: 1,
  effects: {
    market:
      'Dearer fuel and disrupted trade squeeze profits, and uncertainty makes investors cautious.',
    growth:
      'It relies on long global supply chains and confident customers, and conflict threatens both.',
    banks:
      'Businesses put off borrowing, and its own funding gets dearer as markets turn cautious.',
    mining: 'Disrupted shipping and weaker factory orders outweigh any shortage of metals.',
    energy: 'A threat to oil supply lifts the price of every barrel it sells.',
    defensive: 'Demand for what it sells barely changes, so it is sheltered from the worst.',
    bonds: 'A rush to safety helps bonds, while the fear of dearer oil holds them back.',
    gold: 'It is one of the first things investors turn to when conflict spreads.',
    crypto: 'In a crisis it has traded like a risky share rather than a safe haven.',
  },
  reversal: 'A quick settlement reopens trade routes.',
  risk: 'Political shocks move in sudden jumps, and prices can change sharply overnight.',
};

export const RECESSION: Theme = {
  title: PRESETS.recession.label,
  episodeIds: ['global-financial-crisis-2007', 'covid-crash-2020', 'dot-com-bust-2000'],
  hasSimilarEpisodes: true,
  severity: 0.55,
  effects: {
    market: 'Households and businesses spend less, so profits fall across most industries.',
    growth: 'Customers postpone big purchases, and investors stop paying extra for future growth.',
    banks: 'Job losses turn into unpaid loans, just as demand for new ones dries up.',
    mining: 'Building and manufacturing slow sharply, taking metal prices down with them.',
    energy: 'Less travel and freight means less demand for fuel, and lower prices for it.',
    defensive: 'Its sales hold up better than most, but it is still caught in the general selling.',
    property: 'Tenants fail or shrink, and lenders become reluctant to refinance buildings.',
    bonds:
      'Central banks cut rates and investors seek safety, which favours the strongest borrowers.',
    gold: 'Falling rates and worries about banks both add to its appeal.',
    crypto: 'People sell speculative assets first when they need cash.',
  },
  reversal: 'Governments and central banks step in early with large support.',
  risk: 'In a deep downturn, holdings that usually move apart tend to fall together.',
};
