import fc from 'fast-check';
import { expect, test } from 'vitest';
import { insertMentions, mentionsIn, splitMentions, typedAtSign } from './mentions';

const an = { userId: '1', name: 'An' };
const anLe = { userId: '2', name: 'An Lê (HR)' };

test('only a whole name after an @ is a mention, and the longest wins', () => {
  expect(mentionsIn('Ask @An Lê (HR).', [an, anLe])).toEqual([anLe]);
  expect(mentionsIn('@An, @An', [an, an, anLe])).toEqual([an]);
  expect(mentionsIn('@Anna and hr@An.example', [an])).toEqual([]);
});

test('cutting a text at its mentions loses nothing', () => {
  const pieces = fc.array(fc.oneof(fc.string(), fc.constantFrom('@An', '@An Lê (HR)', ' ')));
  fc.assert(
    fc.property(pieces, (words) => {
      const parts = splitMentions(words.join(''), [an, anLe]);
      expect(parts.map(({ text }) => text).join('')).toBe(words.join(''));
    }),
    { seed: 6 },
  );
});

test('typing @ offers names, except in an e-mail address', () => {
  expect(typedAtSign('Hi  there', 'Hi @ there')).toBe(3);
  expect(typedAtSign('hr', 'hr@')).toBeNull();
  expect(typedAtSign('Hi @a', 'Hi @')).toBeNull();
  expect(insertMentions('Hi @!', 3, [an])).toBe('Hi @An !');
  expect(insertMentions('Hi', null, [an])).toBe('Hi @An ');
});
