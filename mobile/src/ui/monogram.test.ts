import { initialsOf } from './monogram';

test.each([
  ['Nguyễn Văn Đức', 'NĐ'],
  ['e\u0301lodie', 'É'],
  ['Sam (Night crew)', 'SC'],
  ['王小明', '王'],
  ['  ', ''],
])('the initials of %j are %j', (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
