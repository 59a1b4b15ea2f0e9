import type { FastifyRequest } from 'fastify';
import { pathFields, takesJsonBody, type Route } from '#models/base/contract';
import { fieldErrors, invalid, notFound } from '#models/base/refusal';
import { jsonSchemaOf, type JsonSchema } from './json-schema';

/** Gathers a route's input from the path, query and body, and checks it. */
export function inputReader(
  route: Route,
): (request: Partial<Pick<FastifyRequest, 'body' | 'query' | 'params'>>) => object {
  const inPath = pathFields(route);
  let properties: Record<string, JsonSchema> | undefined;

  function typed(texts: unknown): Record<string, unknown> {
    const given = Object.entries(texts as Record<string, string | string[]>).filter(([, text]) => text !== '');
    if (given.length === 0) return {};
    const schemas = (properties ??= jsonSchemaOf(route.input, 'input').properties ?? {});
    return Object.fromEntries(given.map(([field, text]) => [field, fromText(String(text), schemas[field])]));
  }

  return (request) => {
    const body = takesJsonBody(route) ? (request.body ?? {}) : {};
    if (typeof body !== 'object' || Array.isArray(body)) throw invalid({ input: 'Send a JSON object.' });
    const result = route.input.safeParse({ ...typed(request.query), ...body, ...typed(request.params) });
    if (result.success) return result.data;
    const fields = fieldErrors(result.error);
    throw inPath.some((field) => field in fields) ? notFound('record') : invalid(fields);
  };
}

/** An address holds only text. What cannot be converted is left for the check to refuse. */
function fromText(text: string, schema: JsonSchema | undefined): unknown {
  switch (schema?.type) {
    case 'integer':
    case 'number':
      return Number(text);
    case 'boolean':
      return text === 'true' ? true : text === 'false' ? false : text;
    case 'array':
      return text.split(',').map((item) => fromText(item, schema.items));
    default:
      return text;
  }
}
