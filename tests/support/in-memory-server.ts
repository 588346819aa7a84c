import { AxiosError } from 'axios';
import openApiDocument from '../../server/openapi.json';
import type { Method, OperationResult, PathFor } from '@/lib/api/types';
import type { paths } from '@/lib/api/schema';

type Responder<Result> = Result | ((request: RecordedRequest) => Result | Promise<Result>);

interface RecordedRequest {
  method: string;
  /** The OpenAPI path, such as `/jobs/{id}`. */
  path: string;
  params: Record<string, string>;
  query: Record<string, unknown>;
  body: unknown;
  headers: Record<string, string>;
}

// Literal paths sort before the templates that would also match them.
const ROUTES = Object.entries(openApiDocument.paths)
  .sort(([left], [right]) => Number(left.includes('{')) - Number(right.includes('{')))
  .map(([path, operations]) => ({
    path,
    operations,
    pattern: new RegExp(`^${path.replace(/{(\w+)}/g, '(?<$1>[^/]+)')}$`),
  }));

class ErrorResponse {
  constructor(
    readonly status: number,
    readonly body = { code: 'error', message: 'The server refused.' },
  ) {}
}

/** An axios adapter with the routes of openapi.json. It stores records and holds no business rule. */
export class InMemoryServer {
  requests: RecordedRequest[] = [];
  isOffline = false;
  private responders = new Map();
  private collections = new Map();

  /** The records that `GET /jobs` lists and that `POST`, `PATCH` and `DELETE` change. */
  getRecords(collectionPath: PathFor<'get'>) {
    if (!this.collections.has(collectionPath)) this.collections.set(collectionPath, []);
    return this.collections.get(collectionPath);
  }

  addRecords(collectionPath: PathFor<'get'>, ...records) {
    this.getRecords(collectionPath).push(...records);
  }

  setResponse<TMethod extends Method, Path extends PathFor<TMethod>>(
    method: TMethod,
    path: Path,
    responder: Responder<OperationResult<paths[Path][TMethod]>>,
  ) {
    this.responders.set(`${method} ${path}`, responder);
  }

  setError<TMethod extends Method>(method: TMethod, path: PathFor<TMethod>, status: number, body?) {
    this.responders.set(`${method} ${path}`, () => Promise.reject(new ErrorResponse(status, body)));
  }

  /** Restores the stored-record behaviour of a route. */
  clearResponse<TMethod extends Method>(method: TMethod, path: PathFor<TMethod>) {
    this.responders.delete(`${method} ${path}`);
  }

  listRequests<TMethod extends Method>(method: TMethod, path: PathFor<TMethod>) {
    return this.requests.filter((request) => request.method === method && request.path === path);
  }

  readonly adapter = async (config) => {
    if (this.isOffline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const request = parseRequest(config);
    this.requests.push(request);
    config.onUploadProgress?.({ progress: 1 });
    try {
      return { status: 200, data: await this.buildResponseBody(request), headers: {}, config };
    } catch (error) {
      if (!(error instanceof ErrorResponse)) throw error;
      throw new AxiosError(
        'Request failed',
        AxiosError.ERR_BAD_RESPONSE,
        config,
        {},
        { status: error.status, data: error.body },
      );
    }
  };

  private async buildResponseBody(request) {
    const key = `${request.method} ${request.path}`;
    const responder = this.responders.has(key) ? this.responders.get(key) : this.applyToRecords;
    const body = await (typeof responder === 'function' ? responder(request) : responder);
    return body === undefined || body instanceof ArrayBuffer ? body : JSON.parse(JSON.stringify(body));
  }

  private readonly applyToRecords = ({ method, path, params, body, isList }) => {
    const [, collectionName, idSegment] = path.split('/');
    const records = this.getRecords(`/${collectionName}`);
    const record = records.find(({ id }) => id === (params.id ?? body?.id));

    if (!idSegment && isList) return { items: records, nextCursor: null };
    if (!idSegment && method === 'post') return record ?? records[records.push(body) - 1];
    if (!record || path.split('/').length > 3) throw new ErrorResponse(404);
    if (method === 'delete') return void records.splice(records.indexOf(record), 1);
    return Object.assign(record, body);
  };
}

function parseRequest({ method, url, params: query = {}, data, headers }) {
  const [urlPath] = url.split('?');
  const route = ROUTES.find(({ pattern, operations }) => pattern.test(urlPath) && method in operations);
  if (!route) throw new Error(`openapi.json has no operation for ${method} ${url}`);
  const responseSchema = route.operations[method].responses[200]?.content['application/json']?.schema;
  return {
    method,
    path: route.path,
    params: { ...route.pattern.exec(urlPath).groups },
    query,
    headers,
    body: data instanceof FormData ? Object.fromEntries(data.entries()) : data && JSON.parse(data),
    isList: responseSchema?.properties?.nextCursor !== undefined,
  };
}
