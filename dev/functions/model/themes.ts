import { PRESETS } from '@/domain/scenario/scenario';
import type { Sector } from './sectors';

/** A kind of event. Its figures come from `episodeIds`, of which the first is the closest. */
export interface Theme {
  title: string;
  episodeIds: string[];
  /** False when the episodes only supply figures, and are not presented as similar. */
  hasSimilarEpisodes: boolean;
  /** Multiplies the size of the episodes' moves. */
  severity: number;
  /** How the event reaches each sector. `market` also serves the sectors that are omitted. */
  effects: Partial<Record<Sector, string>> & { market: string };
  reversal: string;
  risk: string;
}

const GENERAL_SHOCK: Theme = {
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

/** Captures a stated value of the Australian dollar, as in "AUD falls to 55 US cents". */
export const AUD_CENTS_PATTERN =
  /\b(?:AUD|Aussie|Australian dollar)\b.*?\b([3-9]\d) (?:US )?cents/i;

/** The first theme whose pattern matches is used. */
const THEMES: readonly (Theme & { pattern: RegExp })[] = [
  {
    title: PRESETS.cryptoCrash.label,
    pattern:
      /\b(crypto\w*|bitcoin|btc|ether\w*|stablecoin)\b.*\b(crash|collaps|hal[fv]|fall|drop|plung|ban|hack|fail)|\b(crash|collaps|ban)\w* (in |of |on )?(crypto|bitcoin)/i,
    episodeIds: ['terra-luna-collapse-2022', 'ftx-collapse-2022', 'crypto-crash-2018'],
    hasSimilarEpisodes: true,
    severity: 1.4,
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
  },
  {
    title: PRESETS.rateCut.label,
    pattern: /\b(cut|lower|slash)\w* (\w+ ){0,3}rates?\b|\brates? (cut|fall|drop|are cut)/i,
    episodeIds: ['fed-cuts-2019', 'fed-cuts-2024'],
    hasSimilarEpisodes: true,
    severity: 1.5,
    effects: {
      market:
        'Cheaper borrowing supports profits, though markets often price cuts in before they arrive.',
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
    reversal: 'The cuts turn out to be the first sign of a recession.',
    risk: 'Markets may already expect these cuts, which would leave little further to gain.',
  },
  {
    title: PRESETS.rateSpike.label,
    pattern:
      /\b(rais|hik|lift)\w* (\w+ ){0,3}rates?\b|\b(rates?|yields?) (ris|jump|spik|hik|soar|surg|climb|go up)/i,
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
      property:
        'Higher rates raise its interest bill and lower what buyers will pay for buildings.',
      bonds: 'When new bonds pay more, the older ones it holds lose value.',
      gold: 'Higher rates increase the interest given up by owning it.',
      crypto: 'When cash pays more, money drains out of speculative assets first.',
    },
    reversal: 'Markets expect the rises to be reversed soon.',
    risk: 'Shares and bonds can fall together when rates jump, so a mix of the two cushions less than usual.',
  },
  {
    title: PRESETS.inflationSurge.label,
    pattern: /inflation|cost of living|\bcpi\b/i,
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
      crypto:
        'Despite its billing as an inflation hedge, it tends to be sold when rate rises loom.',
    },
    reversal: 'Energy prices fall back and inflation fades quickly.',
    risk: 'These figures are before inflation, so the loss of buying power would be larger.',
  },
  {
    title: PRESETS.geopoliticalEscalation.label,
    pattern:
      /\b(wars?|conflict|inva[ds]\w+|blockade\w*|sanctions?|tariffs?|attacks?|geopolitic\w+)\b/i,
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
  },
  {
    title: PRESETS.recession.label,
    pattern:
      /recession|depression|unemployment|pandemic|financial crisis|crash|bubble|bear market/i,
    episodeIds: ['global-financial-crisis-2007', 'covid-crash-2020', 'dot-com-bust-2000'],
    hasSimilarEpisodes: true,
    severity: 0.55,
    effects: {
      market: 'Households and businesses spend less, so profits fall across most industries.',
      growth:
        'Customers postpone big purchases, and investors stop paying extra for future growth.',
      banks: 'Job losses turn into unpaid loans, just as demand for new ones dries up.',
      mining: 'Building and manufacturing slow sharply, taking metal prices down with them.',
      energy: 'Less travel and freight means less demand for fuel, and lower prices for it.',
      defensive:
        'Its sales hold up better than most, but it is still caught in the general selling.',
      property: 'Tenants fail or shrink, and lenders become reluctant to refinance buildings.',
      bonds:
        'Central banks cut rates and investors seek safety, which favours the strongest borrowers.',
      gold: 'Falling rates and worries about banks both add to its appeal.',
      crypto: 'People sell speculative assets first when they need cash.',
    },
    reversal: 'Governments and central banks step in early with large support.',
    risk: 'In a deep downturn, holdings that usually move apart tend to fall together.',
  },
  {
    title: 'Oil shock',
    pattern: /^(?=.*\boil\b).*\b(doubl|spik|surg|soar|jump|rise|embargo|shortage)/i,
    episodeIds: ['ukraine-invasion-2022', 'oil-inflation-surge-2007'],
    hasSimilarEpisodes: true,
    severity: 1.3,
    effects: {
      market: 'Dearer fuel raises costs for businesses and leaves households less to spend.',
      energy: 'Its costs barely change, so a higher oil price flows almost straight into profit.',
      bonds: 'Fears of slower growth help bonds, while fears of inflation hold them back.',
      gold: 'Investors turn to it when dearer fuel threatens to lift inflation.',
      crypto: 'Speculative assets are sold when household budgets tighten.',
    },
    reversal: 'Extra supply brings the oil price back down.',
    risk: 'Dearer oil could force central banks to raise rates, which would deepen any falls.',
  },
  {
    ...GENERAL_SHOCK,
    title: 'Currency move',
    pattern: AUD_CENTS_PATTERN,
    severity: 0.03,
    effects: {
      market: 'The move is mainly in the exchange rate, so its own price changes little.',
    },
    reversal: 'The currency moves because of a wider crisis.',
  },
  {
    title: 'Market rally',
    pattern: /\b(rall(y|ies)|boom\w*|bull market|record highs?|breakthrough|recover\w+)\b/i,
    episodeIds: ['fed-cuts-2024', 'fed-cuts-2019'],
    hasSimilarEpisodes: false,
    severity: 1,
    effects: {
      market: 'Optimism about profits draws more money into shares.',
      growth: 'Confident investors pay the most for companies that promise fast growth.',
      mining:
        'The enthusiasm is for growth companies, and money moves out of miners to chase them.',
      energy:
        'The enthusiasm is for growth companies, and money moves out of energy to chase them.',
      defensive: 'Steady earners are left behind when investors chase growth.',
      property: 'Stronger growth pushes up bond yields, which weighs on the value of buildings.',
      bonds: 'Stronger growth pushes yields up and draws money away from bonds.',
      gold: 'Few investors look for a safe haven while markets are rising.',
      crypto: 'A strong appetite for risk lifts speculative assets the most.',
    },
    reversal: 'The optimism fades before profits catch up.',
    risk: 'Gains that rest on optimism rather than profits can reverse quickly.',
  },
];

export function findTheme(scenario: string): Theme {
  const text = scenario.replace(/\s+/g, ' ');
  return THEMES.find(({ pattern }) => pattern.test(text)) ?? GENERAL_SHOCK;
}
