import { z } from 'zod';
import { currencyCodeSchema } from '../currency';
import { decimalStringSchema } from '../decimal';
import { holdingSchema } from './holding';
import { nameSchema } from '../name';
import { timestampSchema } from '../time';

export const MAX_HOLDING_COUNT = 50;

/** A portfolio as it is stored, synced and shown, with the timestamps that merging compares. */
export const portfolioSchema = z.object({
  schemaVersion: z.literal(1),
  id: z.uuid(),
  name: nameSchema,
  baseCurrency: currencyCodeSchema,
  sortIndex: z.number().int(),
  /** In display order. */
  holdings: z.array(holdingSchema.extend({ updatedAt: timestampSchema })),
  deletedHoldings: z.array(z.object({ id: z.uuid(), updatedAt: timestampSchema })),
  lastRun: z
    .object({ runId: z.uuid(), title: z.string(), overallPct: decimalStringSchema })
    .nullable(),
  createdAt: timestampSchema,
  /** The last write to the portfolio's own fields. */
  updatedAt: timestampSchema,
  orderUpdatedAt: timestampSchema,
  /** Set on a tombstone. */
  deletedAt: timestampSchema.nullable(),
  /** The user's `revision` at the last server write. */
  revision: z.number().int(),
});

export type Portfolio = z.infer<typeof portfolioSchema>;

/** The fields that the user edits in the portfolio form. */
export type PortfolioDetails = Pick<Portfolio, 'name' | 'baseCurrency'>;
