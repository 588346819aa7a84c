import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { ServerResponse } from 'node:http';
import { PassThrough } from 'node:stream';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { createEmployee } from './factories/employees.ts';
import { createImage, uploadFile, uploadPhoto } from './factories/media.ts';
import { listRows, requestAs, setUpTestServer, testServer } from './support/test-server.ts';

setUpTestServer();

describe('POST /media', () => {
  it.each([
    [10_485_760, 201],
    [10_485_761, 422],
    [0, 422],
  ])('for %i bytes returns %i', async (byteSize, expectedStatus) => {
    const response = await requestAs(await createEmployee())
      .post('/media')
      .attach('file', Buffer.alloc(byteSize), 'a.bin');
    expect(response.status).toBe(expectedStatus);
  });

  it('stores an image upright and without EXIF data', async () => {
    const employee = await createEmployee();
    const rotatedImage = await createImage({ width: 40, height: 30 }).withMetadata({ orientation: 6 }).toBuffer();
    const { url } = await uploadFile(employee, rotatedImage, 'photo.jpg');
    const { width, height, exif } = await sharp((await requestAs(employee).get(url)).body).metadata();
    expect({ width, height, exif }).toEqual({ width: 30, height: 40, exif: undefined });
  });

  it.each([
    [4000, 2000],
    [1999, 1999],
  ])('stores an image of %i px with a long edge of %i px', async (width, expectedWidth) => {
    const media = await uploadFile(await createEmployee(), await createImage({ width }).toBuffer());
    expect(media.width).toBe(expectedWidth);
  });

  it.each(['jpeg', 'png', 'webp'])('stores a %s image and its thumbnail in that format', async (format) => {
    const employee = await createEmployee();
    const { url } = await uploadFile(employee, await createImage().toFormat(format).toBuffer());
    for (const size of ['original', 'thumbnail']) {
      const response = await requestAs(employee).get(url).query({ size });
      expect(await sharp(response.body).metadata()).toMatchObject({ format });
    }
  });

  it('returns 422 for a truncated image', async () => {
    const image = await createImage({ width: 400, height: 300 }).png().toBuffer();
    const response = await requestAs(await createEmployee())
      .post('/media')
      .attach('file', image.subarray(0, image.length / 2), 'photo.png');
    expect(response).toMatchObject({ status: 422, body: { code: 'invalid_image' } });
  });

  it('takes the file type from the content', async () => {
    const media = await uploadFile(await createEmployee(), Buffer.from('<script></script>'), 'photo.jpg');
    expect(media.kind).toBe('file');
  });

  it('stores one row for concurrent uploads of one id', async () => {
    const [employee, id] = [await createEmployee(), randomUUID()];
    const sendUpload = () =>
      requestAs(employee).post('/media').field('id', id).attach('file', Buffer.from('a'), 'a.txt');
    await Promise.all([sendUpload(), sendUpload(), sendUpload()]);
    expect(await listRows('media')).toHaveLength(1);
  });

  it('returns 503 when storage fails', async () => {
    vi.spyOn(testServer.context.fileStorage, 'putStream').mockRejectedValue(new Error('Storage is down'));
    const response = await requestAs(await createEmployee())
      .post('/media')
      .attach('file', Buffer.from('a'), 'a.txt');
    expect(response.status).toBe(503);
  });
});

describe('GET /media/{id}', () => {
  it('returns 404 for the unattached upload of another employee', async () => {
    const { url } = await uploadPhoto(await createEmployee());
    expect((await requestAs(await createEmployee({ role: 'admin' })).get(url)).status).toBe(404);
  });

  it.each([
    ['thumbnail', 480],
    ['print', 1000],
  ])('serves size %s with a long edge of %i px', async (size, expectedWidth) => {
    const employee = await createEmployee();
    const { url } = await uploadFile(employee, await createImage({ width: 2000, height: 1000 }).toBuffer());
    const response = await requestAs(employee).get(`${url}?size=${size}`);
    expect(await sharp(response.body).metadata()).toMatchObject({ width: expectedWidth, height: expectedWidth / 2 });
  });

  it('serves a non-image as a download under its name', async () => {
    const employee = await createEmployee();
    const { url } = await uploadFile(employee, Buffer.from('%PDF-1.7'), 'Devis façade n°2.pdf');
    const { headers } = await requestAs(employee).get(url);
    expect(decodeURIComponent(headers['content-disposition'])).toMatch(/^attachment;.*Devis façade n°2\.pdf/);
  });

  it('closes the file when the phone disconnects before the response starts', async () => {
    const employee = await createEmployee();
    const { url } = await uploadPhoto(employee);
    const fileStream = new PassThrough();
    const setHeader = vi.spyOn(ServerResponse.prototype, 'setHeader');
    vi.spyOn(testServer.context.fileStorage, 'getStream').mockImplementation(async () => {
      const [response] = setHeader.mock.contexts;
      await once(response.destroy(), 'close');
      return fileStream;
    });

    await expect(requestAs(employee).get(url)).rejects.toThrow('socket hang up');

    await vi.waitFor(() => expect(fileStream.destroyed).toBe(true));
  });
});
