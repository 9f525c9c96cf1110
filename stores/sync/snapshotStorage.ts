import { z } from 'zod';
import { accountSchema } from '@/domain/account/account';
import { portfolioSchema, type Portfolio } from '@/domain/portfolio/portfolio';
import { cursorSchema } from '@/domain/sync/cursor';
import { EMPTY_SNAPSHOT, type Snapshot } from '@/domain/sync/snapshot';
import { readJson } from '@/lib/jsonStorage';
import type { KeyValueStorage } from '@/lib/services';
import { writeWithEviction } from './writeWithEviction';

const MANIFEST_KEY = 'sync';
const PORTFOLIO_KEY_PREFIX = 'portfolio/';

const manifestSchema = z.object({
  schemaVersion: z.literal(1),
  account: accountSchema.nullable(),
  cursor: cursorSchema.nullable(),
  serverOffsetMs: z.number(),
  portfolioIds: z.array(z.uuid()),
});

/** Returns whatever is readable. When a portfolio is not, the cursor is null. */
export async function loadSnapshot(storage: KeyValueStorage): Promise<Snapshot> {
  const { value: manifest } = await readJson(storage, MANIFEST_KEY, manifestSchema);
  if (!manifest) return EMPTY_SNAPSHOT;

  const { account, cursor, serverOffsetMs, portfolioIds } = manifest;
  const values = await Promise.all(
    portfolioIds.map((id) => readJson(storage, PORTFOLIO_KEY_PREFIX + id, portfolioSchema)),
  );
  const portfolios = values.flatMap(({ value }) => value ?? []);
  const isComplete = portfolios.length === portfolioIds.length;
  return { account, portfolios, cursor: isComplete ? cursor : null, serverOffsetMs };
}

/**
 * Writes the portfolios that are not among `storedPortfolios`, and the manifest last, so that the
 * stored cursor is never ahead of the stored portfolios.
 */
export async function saveSnapshot(
  storage: KeyValueStorage,
  { portfolios, ...manifestFields }: Snapshot,
  storedPortfolios: readonly Portfolio[],
): Promise<void> {
  for (const portfolio of portfolios.filter((item) => !storedPortfolios.includes(item))) {
    await writeWithEviction(storage, PORTFOLIO_KEY_PREFIX + portfolio.id, portfolio);
  }
  const portfolioIds = portfolios.map(({ id }) => id);
  const manifest = { schemaVersion: 1, ...manifestFields, portfolioIds };
  await writeWithEviction(storage, MANIFEST_KEY, manifest);

  const unusedKeys = (await storage.getAllKeys()).filter(
    (key) =>
      key.startsWith(PORTFOLIO_KEY_PREFIX) &&
      !portfolioIds.includes(key.slice(PORTFOLIO_KEY_PREFIX.length)),
  );
  await Promise.all(unusedKeys.map((key) => storage.removeItem(key)));
}
