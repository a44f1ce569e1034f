import { matchesQuery } from '@allone/domain/search';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { setUp } from '#testing/vitest';
import { reindex, searchCondition } from './index';

const texts = [
  'Nguyễn Minh Đức',
  'Straße 12, 100% sure',
  '明天下午开会 at nine',
  'ประชุมพรุ่งนี้',
  'k1 k2 k3 k4 k5 k6 k7 k8 k9 nine',
  'k9 ninety nines',
];

async function indexed(notes = texts) {
  const { server, company } = await setUp();
  const change = (changes) =>
    server
      .app()
      .database.transaction((handles) => reindex(handles.forCompany(company.id), changes));
  await change(notes.map((after, index) => ({ shelf: 'notes', recordId: `${index}`, after })));
  await change([{ shelf: 'other', recordId: '9', after: texts.join(' ') }]);

  /** What a list reads may change the speed, but never the answer. */
  async function find(query) {
    const db = company.db();
    const records = db.selectFrom('searchTerms as all').select('recordId').distinct();
    async function idsFor(reads) {
      const search = { shelf: 'notes', query, idColumn: 'all.recordId', reads };
      const rows = await records.where((await searchCondition(db, search)).condition).execute();
      return rows.map(({ recordId }) => Number(recordId)).sort((a, b) => a - b);
    }
    const [ids, ...others] = await Promise.all(['few', 'page', 'all'].map(idsFor));
    expect(others, query).toEqual([ids, ids]);
    return ids;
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

test('words that thousands of records have are found just the same', async () => {
  const placeOf = (n) => (n % 47 ? `room${n % 20}` : 'yard');
  const notes = range(4800).map((n) => `${n % 10 ? 'boiler' : 'pump'} ${placeOf(n)} bay${n % 2}`);
  const { change, find } = await indexed(notes);
  await change([{ shelf: 'other', recordId: '0', after: 'boiler room1 bay1' }]);
  for (const query of ['boil', 'boil bay', 'boil bay1', 'boil room', 'pump']) {
    const expected = range(notes.length).filter((n) => matchesQuery(notes[n], query));
    expect(await find(query), query).toEqual(expected);
  }
});

test('an edit forgets the old words, and a removal all of them', async () => {
  const { change, find } = await indexed();
  const record = { shelf: 'notes', recordId: '0' };
  await change([{ ...record, before: texts[0], after: 'Minh Anh' }]);
  expect([await find('duc'), await find('minh anh')]).toEqual([[], [0]]);
  await change([{ ...record, before: 'Minh Anh' }]);
  expect(await find('minh')).toEqual([]);
});
