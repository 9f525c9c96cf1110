import { z } from 'zod';
import { fxRatesSchema } from '../fx';

export const fxContracts = {
  getFxRates: { input: z.object({}), output: z.object({ fxRates: fxRatesSchema.nullable() }) },
};
