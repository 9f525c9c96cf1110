import { parseCurrencyCode } from './currencies';

/** Each field's headings as `normaliseHeading` spells them. An earlier synonym is preferred. */
const SYNONYMS = {
  ticker: `ticker symbol tickersymbol stocksymbol tradingsymbol securitysymbol equitysymbol symbolisin symbolcusip
    asxcode stockcode securitycode instrumentcode investmentcode sharecode epic tidm code sym slice
    coin instrument stock security asset holding symbole symbool isin`,
  quantity: `quantity qty shares units unitsheld sharesheld quantityheld qtyheld sharesowned
    ownedquantity numberofshares noofshares ofshares numshares sharecount numberofunits noofunits
    totalunits totalshares totalquantity openquantity availunits availableunits position holdings
    holding anzahl stück stückzahl stücknom menge aantal antal quantité cantidad amount`,
  price: `localprice currentprice lastprice marketprice mktprice latestprice closeprice closingprice markprice
    lasttradedprice lasttrade currentshareprice ltp last closing close mark price shareprice
    unitprice stockprice pricepershare priceperunit quote nav aktuellerkurs aktkurs kurs slotkoers koers
    cours preis precio`,
  value: `localvalue marketvalue mktvalue mktval currentvalue curval positionvalue totalvalue holdingvalue value
    valuation marktwert wert waarde valeur`,
  currency: `pricecurrency marketpricecurrency quotecurrency tradingcurrency instrumentcurrency
    localcurrency localccy marketcurrency currency currencycode currencyprimary ccy curr cur
    währung valuta devise moneda`,
  exchange: `exchange listingexchange listingexch primaryexchange stockexchange exchangecode exch
    market marketcode mic venue börse beurs`,
  assetType: `securitytype assettype instrumenttype investmenttype producttype assetcategory sectype
    assetclass type`,
  name: `name description securityname securitydescription investmentname companyname company
    product stock security instrument`,
  side: 'transactiontype action buysell side longshort ls positiondirection',
};

export type ColumnField = keyof typeof SYNONYMS;

/** The zero-based column index of each field that the table has. */
export type Columns = Partial<Record<ColumnField, number>>;

const FIELD_SYNONYMS = Object.entries(SYNONYMS).map(
  ([field, synonyms]) => [field as ColumnField, synonyms.split(/\s+/)] as const,
);
const KNOWN_HEADINGS = new Set(FIELD_SYNONYMS.flatMap(([, synonyms]) => synonyms));

/** Headings of figures that are neither the quantity nor the current price or value. */
const UNUSED_HEADING =
  /%|cost|purchase|paid|bought|buy(?!.?sell)|av(era)?ge?\b|book|change|gain|date|fee|account|balance/i;

export function isUnusedHeading(heading: string): boolean {
  return UNUSED_HEADING.test(heading.replace(/exchange/i, ''));
}

/** Removes case, punctuation and units: `Mkt. Price (AUD)` and `Mkt price in aud` are `mktprice`. */
function normaliseHeading(heading: string): string {
  if (isUnusedHeading(heading)) return '';
  return heading
    .toLowerCase()
    .replace(/\([^()]*\)|\b[a-z]{1,2}\$/g, '')
    .split(/[^a-zà-ÿ0-9]+/)
    .filter((word) => word !== 'in' && word !== 'pence' && !parseCurrencyCode(word))
    .join('');
}

export function isKnownHeading(cell: string): boolean {
  return KNOWN_HEADINGS.has(normaliseHeading(cell));
}

/** Maps each field to the column with its most preferred heading. A column serves one field. */
export function mapHeadings(cells: readonly string[]): Columns {
  const headings = cells.map(normaliseHeading);
  const columns: Columns = {};
  for (const [field, synonyms] of FIELD_SYNONYMS) {
    const heading = synonyms.find((synonym) => headings.includes(synonym));
    if (!heading) continue;
    const index = headings.indexOf(heading);
    columns[field] = index;
    headings[index] = '';
  }
  return columns;
}
