import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateIn } from '../calendar';
import { zoneNamed } from '../zones';
import { checklistEditsBetween, editChecklist } from './checklist';
import { dueFrom, isOverdue } from './due';
import { nextInSeries } from './repeat';

const seeded = { seed: 7, numRuns: 300 };

const checklist = fc.uniqueArray(
  fc.record({
    id: fc.constantFrom(...'abcdef'),
    text: fc.constantFrom('x', 'y'),
    done: fc.boolean(),
  }),
  { selector: ({ id }) => id },
);

test('the edits between two checklists turn one into the other, and may be replayed', () => {
  fc.assert(
    fc.property(checklist, checklist, (before, after) => {
      const edits = checklistEditsBetween(before, after);
      expect(edits.reduce(editChecklist, before)).toEqual(after);
      expect(edits.flatMap((edit) => [edit, edit]).reduce(editChecklist, before)).toEqual(after);
      expect(checklistEditsBetween(after, after)).toEqual([]);
    }),
    seeded,
  );
});

test('whatever else happened to a checklist, words that were typed into it survive', () => {
  fc.assert(
    fc.property(checklist, checklist, checklist, (before, mine, theirs) => {
      const typed = mine.map((item) => ({ ...item, text: `typed ${item.id}` }));
      const unknownToMe = (item) => !before.some(({ id }) => id === item.id);
      // An item that the other person added has an id that I cannot have used.
      const stored = theirs.map((item) =>
        unknownToMe(item) ? { ...item, id: `${item.id}2` } : item,
      );
      const merged = checklistEditsBetween(before, typed).reduce(editChecklist, stored);
      const texts = merged.map(({ text }) => text);
      expect(texts).toEqual(expect.arrayContaining(typed.map(({ text }) => text)));
      expect(merged.filter(unknownToMe).map(({ id }) => id)).toEqual(
        expect.arrayContaining(stored.filter(unknownToMe).map(({ id }) => id)),
      );
    }),
    seeded,
  );
});

test('a date is overdue exactly from the next company day, clock changes included', () => {
  const zones = ['America/Santiago', 'Europe/Berlin', 'Asia/Tokyo', 'Pacific/Kiritimati'];
  const day = fc.date({ min: new Date('2027'), max: new Date('2028'), noInvalidDate: true });
  fc.assert(
    fc.property(fc.constantFrom(...zones), day, fc.integer({ min: -2, max: 2 }), (name, at, by) => {
      const zone = zoneNamed(name);
      const date = at.toISOString().slice(0, 10);
      const task = { ...dueFrom(zone, date), status: 'todo' };
      const now = Date.parse(task.dueAt) + by;
      expect(isOverdue(task, now)).toBe(dateIn(zone, now) > date);
      expect(isOverdue({ ...task, status: 'cancelled' }, now)).toBe(false);
    }),
    seeded,
  );
});

test.for([
  ['daily', '2027-01-15', '2027-01-16', '2027-01-16'],
  ['weekdays', '2027-01-15', '2027-01-16', '2027-01-18'],
  ['weekly', '2027-01-12', '2027-01-13', '2027-01-19'],
  ['monthly', '2027-01-31', '2027-02-01', '2027-02-28'],
  ['monthly', '2027-01-31', '2027-03-01', '2027-03-31'],
])('%s from %s: on %s the next is %s', ([repeat, first, from, next]) => {
  expect(nextInSeries(repeat, first, from)).toBe(next);
});
