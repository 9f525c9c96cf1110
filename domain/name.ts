import { z } from 'zod';

export const MAX_NAME_LENGTH = 40;

/** The name of a portfolio or a saved result. Messages are shown to users. */
export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);
