import { getHoldingKey } from '@/domain/portfolio/holding';
import type { ModelHolding } from '@/functions/src/scenarios/model/scenarioModel';
import { KNOWN_ASSETS, UNHEDGED_FUND_KEYS } from './knownAssets';
import type { Sector } from './sectors';

export interface Asset {
  /** Null for a ticker that is not in `KNOWN_ASSETS`. */
  name: string | null;
  benchmarkId: string | null;
  sector: Sector;
  sensitivity: number;
  description: string;
  followsUsDollar: boolean;
}

const HOME_INDEX_BY_EXCHANGE: Readonly<Record<string, string>> = {
  ASX: 'asx200',
  NASDAQ: 'nasdaq100',
  NYSE: 'sp500',
  LSE: 'ftse100',
  TSX: 'tsxComposite',
  HKEX: 'hangSeng',
};

const HOME_INDEX_BY_CURRENCY: Readonly<Record<string, string>> = {
  USD: 'sp500',
  AUD: 'asx200',
  EUR: 'dax',
  JPY: 'nikkei225',
};

function getAssetKey({ ticker, exchange, assetType }: ModelHolding): string {
  if (assetType === 'crypto') return getHoldingKey({ ticker, exchange: 'Crypto' });
  const isAmerican = exchange === 'NASDAQ' || exchange === 'NYSE';
  return getHoldingKey({ ticker, exchange: isAmerican ? 'US' : exchange });
}

function describeUnknownAsset({ ticker, exchange, assetType, currency }: ModelHolding): Asset {
  const isCrypto = assetType === 'crypto';
  const typicalAsset = { stock: 'share in its market', etf: 'share fund', crypto: 'small coin' };
  const homeIndex = Object.hasOwn(HOME_INDEX_BY_EXCHANGE, exchange)
    ? HOME_INDEX_BY_EXCHANGE[exchange]
    : HOME_INDEX_BY_CURRENCY[currency];
  return {
    name: null,
    benchmarkId: isCrypto ? null : (homeIndex ?? null),
    sector: isCrypto ? 'crypto' : 'market',
    sensitivity: { stock: 1.15, etf: 1, crypto: 1.5 }[assetType],
    description: `${ticker} wasn’t recognised, so it is treated as a typical ${typicalAsset[assetType]}.`,
    followsUsDollar: isCrypto,
  };
}

export function describeAsset(holding: ModelHolding): Asset {
  const key = getAssetKey(holding);
  const row = KNOWN_ASSETS[key];
  if (!row) return describeUnknownAsset(holding);

  const [name, benchmarkId, sector, sensitivity, description] = row;
  const followsUsDollar = sector === 'crypto' || UNHEDGED_FUND_KEYS.includes(key);
  return { name, benchmarkId, sector, sensitivity, description, followsUsDollar };
}
