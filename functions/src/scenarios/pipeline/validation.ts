import type { z } from 'zod';
import type { ModelResponse } from '../model/scenarioModel';

/** Each violation names a path and a rule, and is sent to the model in the repair request. */
export type Validation<T> = { isValid: true; value: T } | { isValid: false; violations: string[] };

export function createInvalidResult(violations: string[]): Validation<never> {
  return { isValid: false, violations };
}

/** Parses `response` as JSON that matches `schema`. */
export function parseResponse<T>(response: ModelResponse, schema: z.ZodType<T>): Validation<T> {
  if (response.isTruncated) {
    return createInvalidResult(['The reply exceeded the output limit. Write shorter text.']);
  }

  let json: unknown;
  try {
    json = JSON.parse(response.text);
  } catch {
    return createInvalidResult(['The reply is not valid JSON.']);
  }

  const parsed = schema.safeParse(json);
  if (parsed.success) return { isValid: true, value: parsed.data };
  return createInvalidResult(
    parsed.error.issues.map(({ path, message }) => `${path.join('.') || 'root'}: ${message}`),
  );
}

/** Returns a violation for each key that is missing from `path`, repeated or not requested. */
export function findSetViolations(
  path: string,
  expectedKeys: readonly string[],
  receivedKeys: readonly string[],
): string[] {
  return [...new Set([...expectedKeys, ...receivedKeys])].flatMap((key) => {
    if (!expectedKeys.includes(key)) return `${path}: ${key} was not requested`;
    const entryCount = receivedKeys.filter((receivedKey) => receivedKey === key).length;
    return entryCount === 1 ? [] : `${path}: ${key} must appear once, received ${entryCount}`;
  });
}
