import { plainFileName } from './plain-file-name';

test('any name becomes one that a phone can save, with its extension', () => {
  expect(plainFileName('Hợp đồng (2).pdf')).toBe('Hợp đồng (2).pdf');
  expect(plainFileName('../Report [final].pdf')).toBe('__Report _final_.pdf');
  expect(plainFileName(`${'𠮷'.repeat(90)}.xlsx`)).toBe(`${'𠮷'.repeat(55)}.xlsx`);
});
