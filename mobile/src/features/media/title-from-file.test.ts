import { titleFromFile } from './title-from-file';

test('a title follows the chosen PDF, until one is typed', () => {
  expect(titleFromFile('', 'Staff_handbook v2.PDF')).toBe('Staff handbook v2');
  expect(titleFromFile('Wrong file', 'Right.pdf', 'Wrong_file.pdf')).toBe('Right');
  expect(titleFromFile('My words', 'Right.pdf', 'Wrong_file.pdf')).toBe('My words');
});
