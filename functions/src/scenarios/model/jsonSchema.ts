import { z } from 'zod';

export type JsonSchema = Record<string, unknown>;

/** The keywords that every structured-output endpoint accepts. The validator checks the ranges. */
const PORTABLE_KEYWORDS = new Set([
  'type',
  'enum',
  'anyOf',
  'items',
  'properties',
  'required',
  'additionalProperties',
]);

/** Converts `schema` to a JSON Schema that meets the rules of strict structured output. */
export function convertToJsonSchema(schema: z.ZodObject): JsonSchema {
  const { $schema: _dialect, ...rootSchema } = z.toJSONSchema(schema, {
    override({ jsonSchema }) {
      for (const keyword of Object.keys(jsonSchema)) {
        if (!PORTABLE_KEYWORDS.has(keyword)) delete jsonSchema[keyword];
      }
    },
  });
  return rootSchema;
}
