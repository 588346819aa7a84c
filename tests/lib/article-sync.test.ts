import { beforeEach, expect, it, jest } from '@jest/globals';
import { ApiError } from '@/lib/api/errors';
import { getBodyName, getImageName, readIndex } from '@/lib/articles/library-files';
import { syncLibrary } from '@/lib/articles/sync';
import { buildArticle, FIGURE_URL } from '../factories/articles';
import { createInMemoryFileStorage } from '../support/in-memory-storage';

const OTHER_FIGURE_URL = FIGURE_URL.replace(/1$/, '2');

let serverArticles;
let fetchBatch;
let download;
let fileStorage;

beforeEach(() => {
  serverArticles = [buildArticle({ mediaUrls: [FIGURE_URL] })];
  fetchBatch = jest.fn(async (ids) => ({ items: serverArticles.filter(({ id }) => ids.includes(id)) }));
  download = jest.fn(async () => new Uint8Array([1]));
  fileStorage = createInMemoryFileStorage();
});

function buildManifestPage({ cursor = '0', limit }) {
  const endIndex = Number(cursor) + limit;
  const nextCursor = endIndex < serverArticles.length ? String(endIndex) : null;
  return { items: serverArticles.slice(Number(cursor), endIndex), nextCursor };
}

async function runSync(options = {}) {
  const get = async (path, request) =>
    path === '/articles/manifest' ? buildManifestPage(request.query) : fetchBatch(request.query.ids.split(','));
  await syncLibrary(await readIndex(fileStorage), {
    api: { get, download },
    fileStorage,
    variant: 'field',
    signal: new AbortController().signal,
    getNow: () => 1000,
    onIndex() {},
    onImage() {},
    ...options,
  });
}

async function readStoredBodies() {
  const { articles } = await readIndex(fileStorage);
  return Promise.all(articles.map((article) => fileStorage.readText(getBodyName(article))));
}

function buildArticles(articleCount, values) {
  return Array.from({ length: articleCount }, (_, index) => buildArticle({ id: `article-${index}`, ...values }));
}

it('stores the articles of every page of the manifest', async () => {
  serverArticles = buildArticles(501);
  await runSync();
  expect((await readIndex(fileStorage)).articles).toHaveLength(501);
});

it('stores 500 articles with 5 MB of text', async () => {
  serverArticles = buildArticles(500, { body: 'x'.repeat(10_000) });
  await runSync();
  expect((await readStoredBodies()).join('')).toHaveLength(5_000_000);
});

it('downloads nothing that is unchanged', async () => {
  await runSync();
  await runSync();
  expect([fetchBatch.mock.calls.length, download.mock.calls.length]).toEqual([1, 1]);
});

it('replaces an edited article and its images', async () => {
  await runSync();
  serverArticles = [buildArticle({ revision: 2, body: 'Edited', mediaUrls: [OTHER_FIGURE_URL] })];
  await runSync();
  expect([...fileStorage.files.keys()].map((uri) => uri.split('/').at(-1)).sort()).toEqual([
    getImageName(OTHER_FIGURE_URL).split('/').at(-1),
    'article-1.2.md',
    'index.json',
  ]);
});

it('deletes the files of a removed article', async () => {
  await runSync();
  serverArticles = [];
  await runSync();
  expect([...fileStorage.files.keys()]).toEqual([expect.stringContaining('index.json')]);
});

it.each([
  ['confirmedAt changes', () => (serverArticles[0].confirmedAt = '2027-06-02T08:00:00.000Z'), 'field'],
  ['its body file is missing', () => fileStorage.deleteFile(getBodyName(serverArticles[0])), 'field'],
  ['the index is damaged', () => fileStorage.writeFile('cache/articles/index.json', '{'), 'field'],
  ['the variant changes', () => {}, 'manager'],
])('fetches an article again when %s', async (_name, applyChange, variant) => {
  await runSync();
  await applyChange();
  await runSync({ variant });
  expect(fetchBatch).toHaveBeenCalledTimes(2);
});

it('resumes at the batch that failed', async () => {
  serverArticles = buildArticles(15);
  fetchBatch.mockImplementationOnce(fetchBatch.getMockImplementation()).mockRejectedValueOnce(new ApiError('offline'));
  await runSync().catch(() => {});
  await runSync();
  expect(fetchBatch.mock.calls.map(([ids]) => ids.length)).toEqual([10, 5, 5]);
});

it('keeps the previous text when its update fails', async () => {
  await runSync();
  serverArticles = [buildArticle({ revision: 2, body: 'Edited' })];
  fetchBatch.mockRejectedValue(new ApiError('timeout'));
  await runSync().catch(() => {});
  expect(await readStoredBodies()).toEqual([buildArticle().body]);
});

it.each([404, 503])('stores the other images after a %i for one', async (status) => {
  serverArticles = [buildArticle({ mediaUrls: [FIGURE_URL, OTHER_FIGURE_URL] })];
  download.mockRejectedValueOnce(new ApiError('response', status));
  await runSync().catch(() => {});
  expect(await fileStorage.hasFile(getImageName(OTHER_FIGURE_URL))).toBe(true);
});

it('writes nothing after its signal is aborted', async () => {
  const controller = new AbortController();
  fetchBatch.mockImplementation(async () => {
    controller.abort();
    return { items: serverArticles };
  });
  await runSync({ signal: controller.signal }).catch(() => {});
  expect(fileStorage.files.size).toBe(0);
});
