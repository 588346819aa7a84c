import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { eventChannels } from '../realtime/channels.ts';
import { routes } from '../routes.ts';
import { errorSchema } from './errors.ts';
import type { RouteContract } from './route.ts';

const binarySchema = z.string().meta({ format: 'binary' });

export function buildOpenApiDocument() {
  const paths: ZodOpenApiPathsObject = {};
  for (const { contract } of routes) {
    paths[contract.path] = { ...paths[contract.path], [contract.method]: buildOperation(contract) };
  }
  return createDocument(
    {
      openapi: '3.1.0',
      info: { title: 'Ridgecap API', version: '1.1.0' },
      paths,
      components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
        schemas: {
          RealtimeEvent: z.union(eventChannels.map((channel) => channel.eventSchema)).describe('A message on /ws.'),
        },
      },
    },
    { outputIdSuffix: 'Output' },
  );
}

function buildOperation(contract: RouteContract): ZodOpenApiOperationObject {
  const { operationId, summary, access, params, query } = contract;
  return {
    operationId,
    summary,
    ...(access !== 'public' && { security: [{ bearer: [] }], description: `Lowest role: ${access}.` }),
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    ...buildRequestBody(contract),
    responses: { ...buildSuccessResponses(contract), default: buildJsonResponse('Error', errorSchema) },
  };
}

function buildRequestBody({ body, hasUpload }: RouteContract) {
  if (hasUpload) {
    const schema = z.object({ ...(body instanceof z.ZodObject && body.shape), file: binarySchema });
    return { requestBody: { required: true, content: { 'multipart/form-data': { schema } } } };
  }
  return body && { requestBody: { required: true, content: { 'application/json': { schema: body } } } };
}

function buildSuccessResponses({ kind, response }: RouteContract): ZodOpenApiOperationObject['responses'] {
  if (kind === 'file') return { 200: { description: 'File', content: { '*/*': { schema: binarySchema } } } };
  if (!response) return { 204: { description: 'Done' } };
  if (kind === 'create') {
    return { 200: buildJsonResponse('Replay', response), 201: buildJsonResponse('Created', response) };
  }
  return { 200: buildJsonResponse('Success', response) };
}

function buildJsonResponse(description: string, schema: z.ZodType) {
  return { description, content: { 'application/json': { schema } } };
}
