import * as fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createEmployee } from '../factories/employees.ts';
import { requestAs, setUpTestServer } from '../support/test-server.ts';
import { MATRIX } from './matrix.ts';
import { OPERATIONS, sendOperation } from './operations.ts';
import { createCallers } from './records.ts';

setUpTestServer();

const RUNS_PER_FIELD = Number(process.env.RUNS_PER_FIELD ?? 6);
const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const encodeCursor = (values) => Buffer.from(JSON.stringify(values)).toString('base64url');

const EXTREME_VALUES = [
  ...['', ' ', 'a\0b', '\ud800', '%', '\\', "'; --", '🪜'.repeat(50), 'x'.repeat(6000), UNKNOWN_ID],
  ...['2027-02-31', '0000-01-01', '2000-01-01', '2099-12-31', '9999-12-31', '24:00', '25:61'],
  ...['2027-02-31T00:00:00Z', '2000-01-01T00:00:00+23:59', '2099-12-31T23:59:59-23:59'],
  ...[-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, true, null, {}, [], [null], [UNKNOWN_ID, UNKNOWN_ID]],
  ...[['a\0', UNKNOWN_ID], ['2027-02-31', UNKNOWN_ID], [1e308], [2 ** 53 - 1], {}].map(encodeCursor),
];
const valueArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom(...EXTREME_VALUES) },
  { weight: 1, arbitrary: fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }) },
);

function listFields({ parameters = [], requestBody }) {
  const bodySchema = Object.values(requestBody?.content ?? {})[0]?.schema;
  return [
    ...parameters.map((parameter) => [parameter.in === 'path' ? 'params' : 'query', parameter.name]),
    ...Object.keys(bodySchema?.properties ?? {})
      .filter((name) => name !== 'file')
      .map((name) => ['body', name]),
  ];
}

function replaceField(request, [location, name], value) {
  const encodedValue =
    location === 'body'
      ? value
      : (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed().slice(0, 6000);
  return { ...request, [location]: { ...request[location], [name]: encodedValue } };
}

it.each(OPERATIONS.filter((operation) => listFields(operation).length > 0))(
  '$operationId responds to any value of any field with success or an explained 4xx',
  async (operation) => {
    const [allowedNames, buildRequest] = MATRIX[operation.operationId];
    const fields = listFields(operation);
    let callers, request;
    const property = fc.asyncProperty(fc.constantFrom(...fields), valueArbitrary, async (field, value) => {
      callers ??= await createCallers();
      request ??= await buildRequest(callers);
      const { status, body } = await sendOperation(
        callers[allowedNames.at(-1)],
        operation,
        replaceField(request, field, value),
      );
      if (status < 300 && operation.method !== 'get') callers = request = undefined;

      expect(status).toBeLessThan(500);
      if (status >= 400) expect(body).toMatchObject({ code: expect.any(String), message: expect.stringMatching(/\w/) });
    });
    await fc.assert(property, {
      seed: OPERATIONS.indexOf(operation),
      numRuns: RUNS_PER_FIELD * fields.length,
      endOnFailure: true,
    });
  },
);

describe('malformed requests', () => {
  it.each([
    ['truncated JSON', 'application/json', '{"name":'],
    ['a JSON array', 'application/json', '[]'],
    ['a body over 1 MB', 'application/json', JSON.stringify({ name: 'x'.repeat(2_000_000) })],
    ['an unknown charset', 'application/json; charset=ebcdic', '{}'],
    ['plain text', 'text/plain', 'name'],
  ])('returns 422 for %s', async (_description, contentType, body) => {
    const response = await requestAs(await createEmployee({ role: 'admin' }))
      .post('/clients')
      .type(contentType)
      .send(body);
    expect(response.status).toBe(422);
  });

  it('returns 422 for a path with invalid percent-encoding', async () => {
    expect((await requestAs(await createEmployee()).get('/jobs/%E0%A4%A')).status).toBe(422);
  });

  it('returns 422 for a multipart body without its final boundary', async () => {
    const body = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
    const response = await requestAs(await createEmployee())
      .post('/media')
      .type('multipart/form-data; boundary=x')
      .send(body);
    expect(response.status).toBe(422);
  });

  it('returns 422 for a JPEG that declares 60,000 × 60,000 pixels', async () => {
    const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .jpeg()
      .toBuffer();
    const frameHeaderIndex = image.indexOf(Buffer.from([0xff, 0xc0]));
    image.writeUInt16BE(60_000, frameHeaderIndex + 5);
    image.writeUInt16BE(60_000, frameHeaderIndex + 7);
    const response = await requestAs(await createEmployee())
      .post('/media')
      .attach('file', image, 'photo.jpg');
    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_image' } });
  });
});
