import { matchesQuery } from '@allone/domain/search';
import { expect, test } from 'vitest';
import { setUp } from '#testing/vitest';
import { idsMatching, reindex, searchLongShelf } from './index';

const texts = [
  'Nguyễn Minh Đức',
  'Straße 12, 100% sure',
  '明天下午开会 at nine',
  'ประชุมพรุ่งนี้',
  'k1 k2 k3 k4 k5 k6 k7 k8 k9 nine',
  'k9 ninety nines',
];

async function indexed() {
  const { server, company } = await setUp();
  const change = (changes) =>
    server
      .app()
      .database.transaction((handles) => reindex(handles.forCompany(company.id), changes));
  await change(texts.map((after, index) => ({ shelf: 'notes', recordId: `${index}`, after })));
  await change([{ shelf: 'other', recordId: '9', after: texts.join(' ') }]);

  /** Each way of searching must agree. */
  async function find(query) {
    const db = company.db();
    const idsOf = async (rows) => (await rows.execute()).map(({ recordId }) => recordId).sort();
    const ids = await idsOf(idsMatching(db, 'notes', query));
    const search = await searchLongShelf(db, 'notes', query);
    const all = db.selectFrom('searchTerms as all').select('recordId').distinct();
    const oneByOne = search.testOf('all.recordId');
    expect(oneByOne === null, query).toBe(query.split(' ').includes('k'));
    if (oneByOne) expect(await idsOf(all.where(oneByOne)), query).toEqual(ids);
    expect(await search.idsUpTo(ids.length), query).toEqual(ids);
    if (ids.length > 0) expect(await search.idsUpTo(ids.length - 1), query).toBeNull();
    return ids.map(Number);
  }
  return { change, find };
}

test('words are found by their start, in any order, case, accent or script', async () => {
  const { find } = await indexed();
  const examples = [
    ['duc', [0]],
    ['DUC ngu', [0]],
    ['duc nine', []],
    ['uc', []],
    ['k', [4, 5]],
    ['k nine', [4, 5]],
    ['ninet k', [5]],
    ['nin', [2, 4, 5]],
    ['strasse 100', [1]],
    ['下午', [2]],
    ['下午开会 nine', [2]],
    ['会', [2]],
    ['午下', []],
    ['พรุ่ง', [3]],
  ];
  for (const [query, expected] of examples) {
    expect(await find(query), query).toEqual(expected);
    expect(texts.flatMap((text, at) => (matchesQuery(text, query) ? at : []))).toEqual(expected);
  }
  expect(await find('%')).toEqual([]);
});

test('an edit forgets the old words, and a removal all of them', async () => {
  const { change, find } = await indexed();
  const record = { shelf: 'notes', recordId: '0' };
  await change([{ ...record, before: texts[0], after: 'Minh Anh' }]);
  expect([await find('duc'), await find('minh anh')]).toEqual([[], [0]]);
  await change([{ ...record, before: 'Minh Anh' }]);
  expect(await find('minh')).toEqual([]);
});
