import { routes } from '@allone/domain/contract';
import { errorReply, type RouteDefinition } from '@allone/domain/wire';
import { z } from 'zod';

const binary = { type: 'string', format: 'binary' };

function schemaOf(schema: z.ZodType, io: 'input' | 'output') {
  return z.toJSONSchema(schema, { io, target: 'openapi-3.0', unrepresentable: 'any' });
}

const asJson = (schema: object) => ({ 'application/json': { schema } });

function parametersOf(method: string, path: string, { query }: RouteDefinition) {
  const { properties = {}, required = [] } = query ? schemaOf(query, 'input') : {};
  const text = { type: 'string' };
  return [
    ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
      name,
      in: 'path',
      required: true,
      schema: text,
    })),
    ...Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
    ...(method === 'GET' ? [] : [{ name: 'Idempotency-Key', in: 'header', schema: text }]),
  ];
}

function requestBodyOf({ body, upload }: RouteDefinition) {
  if (body) return { content: asJson(schemaOf(body, 'input')) };
  if (!upload) return undefined;
  const schema = { type: 'object', properties: { file: binary }, required: ['file'] };
  return { content: { 'multipart/form-data': { schema } } };
}

function successOf({ reply }: RouteDefinition) {
  if (!reply) return { 204: { description: 'Done' } };
  const content =
    reply === 'file'
      ? { 'application/octet-stream': { schema: binary } }
      : asJson(schemaOf(reply, 'output'));
  return { 200: { description: 'Done', content } };
}

export function describeApi() {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, definition] of Object.entries<RouteDefinition>(routes)) {
    const [method = '', path = ''] = name.split(' ');
    const operations = (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[method.toLowerCase()] = {
      summary: definition.summary,
      tags: [path.split('/')[1]],
      'x-access': definition.access ?? 'signedIn',
      security: definition.access === 'public' ? [] : [{ bearer: [] }],
      parameters: parametersOf(method, path, definition),
      requestBody: requestBodyOf(definition),
      responses: { ...successOf(definition), default: { $ref: '#/components/responses/Refusal' } },
    };
  }

  return {
    openapi: '3.0.3',
    info: { title: 'AllOne', version: '1' },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refusal: { description: 'Refused', content: asJson(schemaOf(errorReply, 'output')) },
      },
    },
  };
}
