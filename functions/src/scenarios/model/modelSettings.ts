import { z } from 'zod';
import { requireVariable } from '../../environment';

const DEFAULT_MAX_OUTPUT_TOKENS = 4_000;

export interface ModelSettings {
  baseUrl: string;
  modelName: string;
  apiKey: string;
  maxOutputTokens: number;
  /** Accepted values vary by model, so none is sent by default. */
  reasoningEffort: string | null;
}

function readMaxOutputTokens(): number {
  const text = process.env.MODEL_MAX_OUTPUT_TOKENS;
  if (!text) return DEFAULT_MAX_OUTPUT_TOKENS;
  const parsed = z.coerce.number().int().positive().safeParse(text);
  if (!parsed.success) {
    throw new Error(`MODEL_MAX_OUTPUT_TOKENS must be a positive integer, received ${text}`);
  }
  return parsed.data;
}

export function readModelSettings(): ModelSettings {
  return {
    baseUrl: requireVariable('MODEL_BASE_URL'),
    modelName: requireVariable('MODEL_NAME'),
    apiKey: requireVariable('MODEL_API_KEY'),
    maxOutputTokens: readMaxOutputTokens(),
    reasoningEffort: process.env.MODEL_REASONING_EFFORT || null,
  };
}
