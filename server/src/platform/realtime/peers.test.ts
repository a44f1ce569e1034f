import { expect, test } from 'vitest';
import { trackPeers } from './peers';

/** Each step is a beat, with the batches heard before it as [published, events, last]. */
function gapsIn(...steps) {
  const peers = trackPeers();
  return steps.flatMap((batches, beat) => {
    for (const [published, events, last] of batches) {
      peers.heard({ sender: 'a', published, last }, events);
    }
    return peers.missedAny() ? [beat] : [];
  });
}

const silence = Array(8).fill([]);

test('a batch that is overtaken is no gap', () => {
  expect(gapsIn([[3, 1]], [[2, 2]], [[3, 0]], [[3, 0]])).toEqual([]);
});

test('a lost batch is one gap, even if only signs of life follow it', () => {
  expect(gapsIn([[1, 1]], [[4, 0]], [[4, 0]], [[5, 1]], [[5, 0]])).toEqual([2]);
});

test('a process that falls silent is a gap, unless it said that it was leaving', () => {
  expect(gapsIn([[1, 1]], ...silence)).toEqual([5]);
  expect(gapsIn([[1, 1, true]], ...silence)).toEqual([]);
});
