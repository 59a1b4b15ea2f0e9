import { pathFields, takesJsonBody, type Route } from '#models/base/contract';
import { VERSION } from '../config/version';
import { jsonSchemaOf } from './json-schema';

const BINARY = { type: 'string', format: 'binary' };
const UPLOAD = { type: 'object', required: ['file'], properties: { file: BINARY } };
const ERROR = {
  type: 'object',
  required: ['code', 'message'],
  properties: {
    code: { type: 'string' },
    message: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
  },
};

export function openApiDocument(routes: Route[]): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes) {
    (paths[`/api${route.path.replace(/:(\w+)/g, '{$1}')}`] ??= {})[route.method.toLowerCase()] = operation(route);
  }
  return {
    openapi: '3.0.3',
    info: { title: 'Campus Education Portal', version: VERSION },
    paths,
    components: { schemas: { Error: ERROR }, securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
  };
}

function operation(route: Route): object {
  const { properties = {}, required = [] } = jsonSchemaOf(route.input, 'input');
  const inPath = pathFields(route);
  const isParameter = (name: string): boolean => inPath.includes(name) || !takesJsonBody(route);
  const fields = Object.entries(properties);
  const requiredInBody = required.filter((name) => !isParameter(name));
  const body = {
    type: 'object',
    properties: Object.fromEntries(fields.filter(([name]) => !isParameter(name))),
    ...(requiredInBody.length > 0 && { required: requiredInBody }),
  };
  const content = route.upload
    ? { 'multipart/form-data': { schema: UPLOAD } }
    : { 'application/json': { schema: body } };

  return {
    summary: route.summary,
    description: route.who === 'public' ? 'No sign-in needed.' : `For: ${route.who.join(', ')}.`,
    tags: [route.path.split('/')[1]],
    security: route.who === 'public' ? [] : [{ bearer: [] }],
    parameters: fields
      .filter(([name]) => isParameter(name))
      .map(([name, schema]) => ({
        name,
        in: inPath.includes(name) ? 'path' : 'query',
        required: required.includes(name),
        schema,
      })),
    ...((route.upload ?? takesJsonBody(route)) && { requestBody: { required: true, content } }),
    responses: {
      [route.status ?? 200]: {
        description: 'Done',
        content: {
          'application/json': { schema: jsonSchemaOf(route.reply, 'output') },
          ...(route.download && { [route.download]: { schema: BINARY } }),
        },
      },
      default: {
        description: 'Refused',
        content: { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } },
      },
    },
  };
}
