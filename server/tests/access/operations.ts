import openApiDocument from '../../openapi.json' with { type: 'json' };
import { requestAs } from '../support/test-server.ts';

export const OPERATIONS = Object.entries(openApiDocument.paths).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, operation]) => ({ ...operation, method, path })),
);

export function sendOperation(caller, { method, path }, { params = {}, query = {}, body, file }) {
  const url = path.replace(/{(\w+)}/g, (_match, name) => encodeURIComponent(params[name]));
  const request = requestAs(caller)[method](url).query(query);
  if (file === undefined) return request.send(body);
  for (const [name, value] of Object.entries(body ?? {})) request.field(name, String(value));
  return request.attach('file', Buffer.from(file), 'file.csv');
}
