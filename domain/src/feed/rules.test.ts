import { countBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { reactions, recount } from './rules';

test('after any changes of mind, the counts are those of the reactions that stand', () => {
  const change = fc.tuple(fc.nat(4), fc.constantFrom(null, ...reactions));
  const property = fc.property(fc.array(change), (changes) => {
    const standing = new Map();
    let counts = {};
    for (const [person, reaction] of changes) {
      counts = recount(counts, standing.get(person) ?? null, reaction);
      standing.set(person, reaction);
    }
    expect(counts).toEqual(countBy([...standing.values()].filter(Boolean), String));
  });
  fc.assert(property, { seed: 1 });
});
