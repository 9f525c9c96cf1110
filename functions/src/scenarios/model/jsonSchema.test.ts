import { z } from 'zod';
import { convertToJsonSchema } from './jsonSchema';
import { batchOutputSchema, interpretationOutputSchema } from './outputSchemas';

describe('convertToJsonSchema', () => {
  it('requires every key, forbids other keys and omits ranges, at every depth', () => {
    const schema = z.object({
      rows: z.array(z.object({ minimum: z.number().int().max(5).nullable() })).min(1),
    });

    expect(convertToJsonSchema(schema)).toEqual({
      type: 'object',
      required: ['rows'],
      additionalProperties: false,
      properties: {
        rows: {
          type: 'array',
          items: {
            type: 'object',
            required: ['minimum'],
            additionalProperties: false,
            properties: { minimum: { type: ['integer', 'null'] } },
          },
        },
      },
    });
  });

  it('requires the keys that the validator lets a model omit', () => {
    expect(convertToJsonSchema(interpretationOutputSchema)).toMatchObject({
      required: ['refusal', 'interpretation'],
    });
  });

  it.each([
    ['interpretation', interpretationOutputSchema],
    ['batch', batchOutputSchema],
  ])('leaves no unportable keyword in the %s schema', (_name, schema) => {
    expect(JSON.stringify(convertToJsonSchema(schema))).not.toMatch(
      /"(\$\w+|allOf|default|(min|max)(imum|Length|Items)|exclusive\w+)":/,
    );
  });
});
