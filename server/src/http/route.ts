import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Context, RequestContext } from '../context.ts';
import type { CreateResult } from '../db/idempotent-create.ts';
import type { Role } from '../modules/employees/access.ts';
import { authorizeRequest } from './authorization.ts';
import { runWithUploadedFile, type UploadedFile } from './upload.ts';
import { parseInput } from './validation.ts';

/** The lowest role that may call a route, or `public` for a route without authentication. */
type Access = Role | 'public';
type OptionalSchema = z.ZodType | undefined;
type OptionalObjectSchema = z.ZodObject | undefined;
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface FileResponse {
  stream: Readable;
  contentType: string;
  /** Serves the file as a download with this name. */
  downloadName?: string;
  /** Lets the phone cache a file whose content never changes. */
  isImmutable?: boolean;
}

/** `json` responds 200, or 204 without a `response` schema. `create` responds 201, or 200 for a replay. */
interface HandlerResults<Output extends OptionalSchema> {
  json: Output extends z.ZodType ? z.input<Output> : unknown;
  create: CreateResult<Output extends z.ZodType ? z.input<Output> : never>;
  file: FileResponse;
}
type ResultKind = keyof HandlerResults<undefined>;

export interface RouteContract {
  method: 'get' | 'post' | 'patch' | 'delete';
  /** In OpenAPI form: `/jobs/{id}`. */
  path: string;
  operationId: string;
  summary: string;
  access: Access;
  kind?: ResultKind;
  /** Reads a multipart request: the field `file`, and text fields that `body` validates. */
  hasUpload?: boolean;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response?: z.ZodType;
}

export interface Route {
  contract: RouteContract;
  respond(context: Context, request: Request, response: Response): Promise<void>;
}

/** Declares a route once: its access check, input validation, handler types, response fields and OpenAPI operation. */
export function defineRoute<
  TAccess extends Access,
  Kind extends ResultKind = 'json',
  HasUpload extends boolean = false,
  Params extends OptionalObjectSchema = undefined,
  Query extends OptionalObjectSchema = undefined,
  Body extends OptionalSchema = undefined,
  Output extends OptionalSchema = undefined,
>(
  definition: Pick<RouteContract, 'method' | 'path' | 'operationId' | 'summary'> & {
    access: TAccess;
    kind?: Kind;
    hasUpload?: HasUpload;
    params?: Params;
    query?: Query;
    body?: Body;
    response?: Output;
    handle: (input: {
      context: TAccess extends 'public' ? Context : RequestContext;
      params: Parsed<Params>;
      query: Parsed<Query>;
      body: Parsed<Body>;
      file: HasUpload extends true ? UploadedFile : undefined;
      ipAddress: string;
    }) => Promise<NoInfer<HandlerResults<Output>[Kind]>>;
  },
): Route {
  const contract: RouteContract = definition;
  const handle = definition.handle as (input: object) => Promise<unknown>;

  return {
    contract,
    async respond(serverContext, request, response) {
      const context =
        contract.access === 'public' ? serverContext : await authorizeRequest(serverContext, request, contract.access);
      const params = contract.params && parseInput(contract.params, request.params);
      const query = contract.query && parseInput(contract.query, request.query);
      const runHandler = (file?: UploadedFile) => {
        const body = contract.body && parseInput(contract.body, request.body ?? {});
        return handle({ context, params, query, body, file, ipAddress: request.ip ?? '' });
      };
      const result = await (contract.hasUpload ? runWithUploadedFile(request, response, runHandler) : runHandler());
      await sendResult(contract, result, response);
    },
  };
}

async function sendResult(contract: RouteContract, result: unknown, response: Response): Promise<void> {
  if (contract.kind === 'file') {
    await sendFile(result as FileResponse, response);
  } else if (!contract.response) {
    response.status(204).end();
  } else if (contract.kind === 'create') {
    const { record, isReplay } = result as CreateResult<unknown>;
    response.status(isReplay ? 200 : 201).json(contract.response.parse(record));
  } else {
    response.json(contract.response.parse(result));
  }
}

async function sendFile({ stream, contentType, downloadName, isImmutable }: FileResponse, response: Response) {
  // With a destroyed destination, pipeline() throws and leaves its source open.
  if (response.destroyed) {
    stream.destroy();
    return;
  }
  if (downloadName !== undefined) response.attachment(downloadName);
  if (isImmutable) response.set('Cache-Control', 'private, max-age=31536000, immutable').vary('Authorization');
  await pipeline(stream, response.type(contentType));
}
