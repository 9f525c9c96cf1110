import { z } from 'zod';

/** The behaviours of each stand-in that the dev controls can select. */
export const modesSchema = z.object({
  network: z.enum(['online', 'offline']),
  model: z.enum(['valid', 'invalid', 'refusing', 'slow', 'unavailable']),
  /** The feed fails in every mode but `fresh`; the mode names the cache that remains. */
  fx: z.enum(['fresh', 'cached', 'stale', 'none']),
  billing: z.enum(['succeed', 'fail', 'cancel', 'pending', 'slow', 'unavailable']),
});

export type Modes = z.infer<typeof modesSchema>;

export const DEFAULT_MODES: Modes = {
  network: 'online',
  model: 'valid',
  fx: 'fresh',
  billing: 'succeed',
};

export const MODES_STORAGE_KEY = 'dev/modes';
