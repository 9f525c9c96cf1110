/** A group of assets that an event reaches in the same way. */
export type Sector =
  | 'growth'
  | 'banks'
  | 'mining'
  | 'energy'
  | 'defensive'
  | 'property'
  | 'market'
  | 'bonds'
  | 'gold'
  | 'crypto';

interface SectorProfile {
  /** The series in the episode table that represents the sector. */
  seriesId: string;
  trait: string;
  /** A development that would overturn a projected fall. */
  upside: string;
  /** A development that would overturn a projected rise. */
  downside: string;
}

export const SECTORS: Readonly<Record<Sector, SectorProfile>> = {
  growth: {
    seriesId: 'usTechnology',
    trait: 'Shares priced for fast growth tend to swing further than the wider market.',
    upside: 'Sales keep beating forecasts, whatever the economy does.',
    downside: 'Sales growth slows and investors stop paying a premium for it.',
  },
  banks: {
    seriesId: 'usFinancials',
    trait: 'Lenders run on borrowed money, so a small change in bad debts moves profit a lot.',
    upside: 'Borrowers keep up their repayments and lending margins widen.',
    downside: 'Unemployment rises and more loans go bad.',
  },
  mining: {
    seriesId: 'usMaterials',
    trait: 'A mine’s costs are largely fixed, so its profit swings more than metal prices do.',
    upside: 'China announces a large building programme.',
    downside: 'Chinese demand for steel and copper weakens.',
  },
  energy: {
    seriesId: 'usEnergy',
    trait: 'Producers’ profits follow oil and gas prices closely.',
    upside: 'Oil-producing countries cut their output.',
    downside: 'Oil-producing countries raise their output.',
  },
  defensive: {
    seriesId: 'usConsumerStaples',
    trait: 'People keep paying for essentials in good times and bad, which steadies profit.',
    upside: 'Investors crowd into steady earners for shelter.',
    downside: 'Costs rise faster than the prices it can charge.',
  },
  property: {
    seriesId: 'usRealEstate',
    trait: 'Property is bought with a lot of debt, so its value is sensitive to borrowing costs.',
    upside: 'Rents rise faster than the cost of debt.',
    downside: 'Vacancies rise and buildings are revalued lower.',
  },
  market: {
    seriesId: 'sp500',
    trait: 'Most shares move together when the outlook for the whole economy changes.',
    upside: 'Company profits hold up better than expected.',
    downside: 'Company profits fall short of forecasts.',
  },
  bonds: {
    seriesId: 'usAggregateBonds',
    trait: 'A bond’s payments are fixed, so its price moves the opposite way to yields.',
    upside: 'A growth scare sends investors into government bonds.',
    downside: 'Inflation picks up and pushes yields higher.',
  },
  gold: {
    seriesId: 'gold',
    trait: 'Gold pays no income, so its price rests on the demand for a safe store of value.',
    upside: 'Central banks step up their gold purchases.',
    downside: 'Investors sell gold to cover losses elsewhere.',
  },
  crypto: {
    seriesId: 'bitcoin',
    trait: 'It has no profits to anchor its price, so sentiment drives large swings.',
    upside: 'Large investors keep putting money into crypto funds.',
    downside: 'A major exchange or stablecoin fails.',
  },
};
