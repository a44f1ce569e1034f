import { fitCache } from './fit-cache';

const query = (path, dataUpdatedAt, data, shape = 'one') => ({
  queryKey: [path, shape, {}],
  queryHash: path,
  state: { data, dataUpdatedAt },
});

test('keeps the newest queries that fit, counting bytes and not letters', () => {
  const text = 'ễ'.repeat(1000);
  const queries = [
    query('/old', 1, text),
    query('/huge', 4, text.repeat(9)),
    query('/new', 3, text),
    query('/recent', 2, text),
  ];

  expect(fitCache(queries, 7000).map(({ queryHash }) => queryHash)).toEqual(['/new', '/recent']);
});

test('keeps the first three pages of a list', () => {
  const list = { pages: [1, 2, 3, 4], pageParams: [null, 'b', 'c', 'd'] };
  const [saved] = fitCache([query('/users', 1, list, 'pages')], 7000);

  expect(saved.state.data).toEqual({ pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
});
