import { z } from 'zod';

/** A UTC instant as `Date.toISOString` writes it, so that text order is time order. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMilliseconds(instant: Date, durationMs: number): Date {
  return new Date(instant.getTime() + durationMs);
}
