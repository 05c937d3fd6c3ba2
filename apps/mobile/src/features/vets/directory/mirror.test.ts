import { vets } from '../../../database';
import { buildListedVet, buildVetPage } from '../../../testing/vetFactories';
import { openFarm } from '../../farm/testing/openFarm';
import { refreshDirectory } from './mirror';

const DAY_MS = 24 * 3600_000;

let store;

beforeEach(async () => {
  store = await openFarm();
});

afterEach(() => store.close());

function buildPageOf(ids, fields) {
  return buildVetPage(
    ids.map((profileId) => buildListedVet({ profileId })),
    fields,
  );
}

/** Answers with each of `pages` in turn, or throws it. Resolves to the queries that were sent. */
async function refreshWith(pages, now = 0) {
  const queries = [];
  const fetchPage = async (query) => {
    const page = pages[queries.push(query) - 1];
    if (page instanceof Error) throw page;
    return page;
  };
  await refreshDirectory(store, fetchPage, now);
  return queries;
}

async function listStoredIds() {
  return (await store.db.select().from(vets).orderBy(vets.id)).map(({ id }) => id);
}

test('stores every page', async () => {
  await refreshWith([buildPageOf(['a'], { nextCursor: 'next' }), buildPageOf(['b'])]);

  expect(await listStoredIds()).toEqual(['a', 'b']);
});

test('asks only for the changes since the first page of the previous refresh', async () => {
  await refreshWith([
    buildPageOf(['a'], { nextCursor: 'next', nextSince: 'first' }),
    buildPageOf(['b'], { nextSince: 'second' }),
  ]);

  expect(await refreshWith([buildPageOf([])])).toEqual([{ since: 'first' }]);
});

test('removes a vet who left the directory and keeps the unchanged ones', async () => {
  await refreshWith([buildPageOf(['a', 'b'])]);

  await refreshWith([buildPageOf([], { removedIds: ['a'] })]);

  expect(await listStoredIds()).toEqual(['b']);
});

test('drops vets that the weekly full refresh does not list', async () => {
  await refreshWith([buildPageOf(['a', 'b'])]);

  await refreshWith([buildPageOf(['b'])], 8 * DAY_MS);

  expect(await listStoredIds()).toEqual(['b']);
});

test('keeps the known vets when a full refresh is interrupted', async () => {
  await refreshWith([buildPageOf(['a', 'b'])]);

  const pages = [buildPageOf(['a'], { nextCursor: 'next' }), new Error('timeout')];
  await expect(refreshWith(pages, 8 * DAY_MS)).rejects.toThrow('timeout');

  expect(await listStoredIds()).toEqual(['a', 'b']);
});

test('repeats the same since after an interrupted refresh', async () => {
  await refreshWith([buildPageOf(['a'], { nextSince: 'first' })]);
  const pages = [
    buildPageOf(['b'], { nextCursor: 'next', nextSince: 'second' }),
    new Error('lost'),
  ];
  await expect(refreshWith(pages)).rejects.toThrow('lost');

  expect(await refreshWith([buildPageOf([])])).toEqual([{ since: 'first' }]);
});
