import { z } from 'zod';
import { currencyCodeSchema } from '../currency';
import { holdingSchema } from './holding';
import { nameSchema } from '../name';
import { MAX_HOLDING_COUNT } from './portfolio';

const portfolioId = z.uuid();

/** One change that a user makes. Payloads are absolute values, so an edit is idempotent. */
export const portfolioEditSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('createPortfolio'),
    portfolioId,
    name: nameSchema,
    baseCurrency: currencyCodeSchema,
  }),
  z.object({
    kind: z.literal('updatePortfolio'),
    portfolioId,
    name: nameSchema,
    baseCurrency: currencyCodeSchema,
  }),
  z.object({ kind: z.literal('deletePortfolio'), portfolioId }),
  z.object({
    kind: z.literal('upsertHoldings'),
    portfolioId,
    holdings: z.array(holdingSchema).min(1).max(MAX_HOLDING_COUNT),
  }),
  z.object({ kind: z.literal('deleteHolding'), portfolioId, holdingId: z.uuid() }),
  z.object({
    kind: z.literal('reorderHoldings'),
    portfolioId,
    holdingIds: z.array(z.uuid()).max(MAX_HOLDING_COUNT),
  }),
]);

export type PortfolioEdit = z.infer<typeof portfolioEditSchema>;
