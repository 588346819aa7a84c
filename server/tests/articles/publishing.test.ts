import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { buildExcerpt } from '../../src/modules/articles/markdown.ts';
import { createArticle } from '../factories/articles.ts';
import { createEmployee } from '../factories/employees.ts';
import { uploadPhoto } from '../factories/media.ts';
import { listRows, requestAs, runEnqueuedTasks, setUpTestServer } from '../support/test-server.ts';

setUpTestServer();

let manager;
let roofer;

beforeEach(async () => {
  manager = await createEmployee({ role: 'manager' });
  roofer = await createEmployee();
});

describe('POST /articles', () => {
  it('returns 403 below the manager role', async () => {
    const response = await requestAs(await createEmployee({ role: 'sales' }))
      .post('/articles')
      .send({});
    expect(response.status).toBe(403);
  });

  it.each([
    [{ section: 'news', title: ' ', body: 'Text' }, 'title'],
    [{ section: 'process', title: 'Title' }, 'body'],
    [{ section: 'news', title: 'Title', body: 'a'.repeat(50_001) }, 'body'],
    [{ section: 'infographic', title: 'Title' }, 'imageId'],
    [{ section: 'infographic', title: 'Title', imageId: randomUUID() }, 'imageId'],
    [{ section: 'contact', title: 'Title' }, 'phone'],
    [{ section: 'contact', title: 'Title', email: 'office' }, 'email'],
  ])('returns 422 for invalid input %#', async (input, expectedFieldName) => {
    const { body } = await requestAs(manager).post('/articles').send(input).expect(422);
    expect(Object.keys(body.fieldErrors)).toEqual([expectedFieldName]);
  });
});

describe('announcements', () => {
  async function listAnnouncements() {
    await runEnqueuedTasks();
    return listRows('notifications');
  }

  it('notifies the other active employees of news', async () => {
    await createEmployee({ active: false });
    const article = await createArticle(manager);
    expect(await listAnnouncements()).toMatchObject([{ employeeId: roofer.id, target: `/articles/${article.id}` }]);
  });

  it.each([{ isDraft: true }, { section: 'process' }, { section: 'contact', phone: '112' }])(
    'notifies nobody for %j',
    async (values) => {
      await createArticle(manager, values);
      expect(await listAnnouncements()).toEqual([]);
    },
  );

  it('notifies once when news is published, unpublished and published again', async () => {
    const { id } = await createArticle(manager, { isDraft: true });
    for (const action of ['publish', 'unpublish', 'publish'])
      await requestAs(manager).post(`/articles/${id}/${action}`).expect(200);
    expect(await listAnnouncements()).toHaveLength(1);
  });

  it('notifies nobody of news that is unpublished before the task runs', async () => {
    const { id } = await createArticle(manager);
    await requestAs(manager).post(`/articles/${id}/unpublish`).expect(200);
    expect(await listAnnouncements()).toEqual([]);
  });

  it('does not announce edited news to an employee who joined after its publication', async () => {
    const { id } = await createArticle(manager);
    await runEnqueuedTasks();
    await createEmployee();
    await requestAs(manager).patch(`/articles/${id}`).send({ title: 'Edited' }).expect(200);
    expect(await listAnnouncements()).toMatchObject([{ employeeId: roofer.id }]);
  });

  it('notifies when an edit makes a published process require confirmation', async () => {
    const { id } = await createArticle(manager, { section: 'process' });
    await requestAs(manager).patch(`/articles/${id}`).send({ requiresConfirmation: true }).expect(200);
    expect(await listAnnouncements()).toMatchObject([{ employeeId: roofer.id, title: 'Please read and confirm' }]);
  });
});

describe('drafts', () => {
  it('returns 404 to a field employee', async () => {
    const { id } = await createArticle(manager, { isDraft: true });
    expect((await requestAs(roofer).get(`/articles/${id}`)).status).toBe(404);
  });

  it.each([
    [true, 204],
    [false, 409],
  ])('answers DELETE for isDraft=%s with %i', async (isDraft, expectedStatus) => {
    const { id } = await createArticle(manager, { isDraft, imageId: (await uploadPhoto(manager)).id });
    expect((await requestAs(manager).delete(`/articles/${id}`)).status).toBe(expectedStatus);
  });
});

describe('PATCH /articles/{id}', () => {
  it('keeps the fields that it does not name', async () => {
    const article = await createArticle(manager);
    const { body } = await requestAs(manager).patch(`/articles/${article.id}`).send({ title: 'Edited' });
    expect(body).toMatchObject({ title: 'Edited', body: article.body, publishedAt: article.publishedAt });
  });

  it('returns 422 when the new section lacks a field', async () => {
    const { id } = await createArticle(manager);
    expect((await requestAs(manager).patch(`/articles/${id}`).send({ section: 'contact' })).status).toBe(422);
  });
});

describe('images', () => {
  it('lists the cover and the images of the body, without foreign ones', async () => {
    const [cover, figure] = [await uploadPhoto(manager), await uploadPhoto(manager)];
    const body = `![Tarp](${figure.url}) ![Other](https://other.example/media/${randomUUID()})`;
    expect((await createArticle(manager, { imageId: cover.id, body })).mediaUrls).toEqual([cover.url, figure.url]);
  });

  it.each([
    [false, 200],
    [true, 404],
  ])('answers a field employee for an image of isDraft=%s with %i', async (isDraft, expectedStatus) => {
    const { url } = await uploadPhoto(manager);
    await createArticle(manager, { isDraft, body: `![Tarp](${url})` });
    expect((await requestAs(roofer).get(url)).status).toBe(expectedStatus);
  });

  it("returns 422 for another employee's upload", async () => {
    const { url } = await uploadPhoto(roofer);
    const response = await requestAs(manager)
      .post('/articles')
      .send({ section: 'news', title: 'Title', body: `![](${url})` });
    expect(response.status).toBe(422);
  });

  it('detaches an image that an edit removes', async () => {
    const { url } = await uploadPhoto(manager);
    const { id } = await createArticle(manager, { body: `![Tarp](${url})` });
    await requestAs(manager).patch(`/articles/${id}`).send({ body: 'Text' });
    expect((await requestAs(roofer).get(url)).status).toBe(404);
  });
});

describe('GET /articles/manifest', () => {
  it('has a new revision after an edit', async () => {
    const { id, revision } = await createArticle(manager);
    await requestAs(manager).patch(`/articles/${id}`).send({ title: 'Edited' });
    expect((await requestAs(roofer).get('/articles/manifest')).body.items).toMatchObject([
      { id, revision: revision + 1 },
    ]);
  });

  it('returns the articles of the unpaginated list across its pages', async () => {
    await Promise.all([1, 2, 3].map(() => createArticle(manager)));
    const getManifest = async (query) => (await requestAs(roofer).get('/articles/manifest').query(query)).body;
    const firstPage = await getManifest({ limit: 2 });
    const lastPage = await getManifest({ limit: 2, cursor: firstPage.nextCursor });
    expect([...firstPage.items, ...lastPage.items]).toEqual((await getManifest({})).items);
  });

  it('omits an unpublished article for a field employee', async () => {
    const { id } = await createArticle(manager);
    await requestAs(manager).post(`/articles/${id}/unpublish`);
    expect((await requestAs(roofer).get('/articles/manifest')).body.items).toEqual([]);
  });
});

describe('GET /articles', () => {
  it.each([
    [{ section: 'process' }, ['Échelle']],
    [{ q: 'echelle' }, ['Échelle']],
    [{ q: '%' }, []],
  ])('for %j returns %j', async (query, expectedTitles) => {
    await createArticle(manager);
    await createArticle(manager, { section: 'process', title: 'Échelle' });
    const { body } = await requestAs(roofer).get('/articles').query(query);
    expect(body.items.map(({ title }) => title)).toEqual(expectedTitles);
  });

  it('returns the readable articles among ids', async () => {
    const [requested, draft] = [await createArticle(manager), await createArticle(manager, { isDraft: true })];
    await createArticle(manager);
    const { body } = await requestAs(roofer).get(`/articles?ids=${requested.id},${draft.id}`);
    expect(body.items).toMatchObject([{ id: requested.id }]);
  });

  it('continues from nextCursor', async () => {
    await Promise.all([1, 2, 3].map(() => createArticle(manager)));
    const { body: firstPage } = await requestAs(roofer).get('/articles?limit=2');
    const { body } = await requestAs(roofer).get('/articles').query({ cursor: firstPage.nextCursor });
    expect(body.items).toHaveLength(1);
  });
});

describe('buildExcerpt', () => {
  it.each([
    ['## Steps\n\n1. **Stop** work.\n2. Call [Marc](tel:112).', 'Stop work. Call Marc.'],
    ['![Tarp](/media/1)\n\n> Note', 'Note'],
    ['word '.repeat(100), `${'word '.repeat(32).trim()}…`],
  ])('converts body %# to plain text', (body, expectedExcerpt) => {
    expect(buildExcerpt(body)).toBe(expectedExcerpt);
  });
});
