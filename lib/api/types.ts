import type { components, operations, paths } from './schema';

export type Schemas = components['schemas'];

export type Method = 'get' | 'post' | 'patch' | 'delete';

export type PathFor<TMethod extends Method> = {
  [Path in keyof paths]: paths[Path][TMethod] extends undefined ? never : Path;
}[keyof paths];

type JsonContent<Body> = { content: { 'application/json': Body } };

export type OperationResult<Operation> = Operation extends { responses: { 200: JsonContent<infer Body> } }
  ? Body
  : void;

export type OperationOptions<Operation> = (Operation extends { parameters: infer Parameters }
  ? Omit<Parameters, 'header' | 'cookie'>
  : never) &
  (Operation extends { requestBody: JsonContent<infer Body> }
    ? object extends Body
      ? { body?: Body }
      : { body: Body }
    : { body?: never });

/** The JSON request body of an operation, by its operationId. */
export type RequestBody<Id extends keyof operations> = operations[Id] extends { requestBody: JsonContent<infer Body> }
  ? Body
  : never;

/** The query parameters of an operation, by its operationId. */
export type RequestQuery<Id extends keyof operations> = NonNullable<operations[Id]['parameters']['query']>;

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}
