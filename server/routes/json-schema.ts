import * as z from 'zod/mini';

export interface JsonSchema {
  type?: string;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
}

/** OpenAPI 3.0's form, whose `nullable` also lets replies be written without trying each alternative. */
export function jsonSchemaOf(shape: z.ZodMiniType, io: 'input' | 'output'): JsonSchema {
  return z.toJSONSchema(shape, {
    target: 'openapi-3.0',
    io,
    unrepresentable: 'any',
    override({ jsonSchema }) {
      if (io === 'input') return;
      // This form of a bound is a boolean, which the reply writer rejects. Replies are not checked against bounds.
      delete jsonSchema.exclusiveMinimum;
      delete jsonSchema.exclusiveMaximum;
    },
  }) as JsonSchema;
}
