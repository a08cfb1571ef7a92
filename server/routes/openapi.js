import { z } from 'zod';

const jsonSchema = (schema) => z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
const asJson = (schema) => ({ 'application/json': { schema } });

const ERROR = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
const UPLOAD = { 'multipart/form-data': { schema: jsonSchema(z.object({ file: z.file() })) } };
const TEXT = { type: 'string' };

function parametersOf({ path, query, writes }) {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: TEXT,
  }));
  const { properties = {}, required = [] } = query ? jsonSchema(query) : {};
  const inQuery = Object.entries(properties).map(([name, schema]) => ({
    name,
    in: 'query',
    required: required.includes(name),
    schema,
  }));
  return [
    ...inPath,
    ...inQuery,
    ...(writes ? [{ name: 'Idempotency-Key', in: 'header', schema: TEXT }] : []),
  ];
}

function operationOf(route) {
  const content = route.upload ? UPLOAD : route.body && asJson(jsonSchema(route.body));
  return {
    summary: route.summary,
    security: route.may === 'public' ? [] : [{ token: [] }],
    parameters: parametersOf(route),
    requestBody: content && { required: true, content },
    responses: {
      [route.creates ? 201 : 200]: { description: 'The record, or a list as {items, next}' },
      default: { description: 'A refusal', content: asJson({ $ref: '#/components/schemas/Error' }) },
    },
  };
}

/** The OpenAPI page, written from the same declarations and schemas that check the requests. */
export function describeApi(routes, version) {
  const paths = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(route) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Sales Audit', version },
    paths,
    components: {
      schemas: { Error: jsonSchema(ERROR) },
      securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
    },
  };
}
