import type { ChecklistEdit, ChecklistItem } from './contract';

/** Each edit names its item, so edits that two people made to one list merge in either order. */
export function editChecklist(items: ChecklistItem[], edit: ChecklistEdit): ChecklistItem[] {
  const item = items.find(({ id }) => id === edit.id);
  const others = items.filter((other) => other !== item);

  switch (edit.op) {
    case 'add':
      return item ? items : [...items, { id: edit.id, text: edit.text, done: edit.done ?? false }];
    case 'change': {
      const { id, text = item?.text, done = item?.done ?? false } = edit;
      if (text === undefined) return items;
      // New words bring back an item that somebody removed meanwhile, so no text is lost.
      if (!item) return [...items, { id, text, done }];
      return items.map((other) => (other === item ? { id, text, done } : other));
    }
    case 'move': {
      const index = edit.before ? others.findIndex(({ id }) => id === edit.before) : others.length;
      if (!item || index < 0) return items;
      return [...others.slice(0, index), item, ...others.slice(index)];
    }
    case 'remove':
      return others;
  }
}

/** The edits that turn one checklist into another, leaving alone what stayed the same. */
export function checklistEditsBetween(before: ChecklistItem[], after: ChecklistItem[]) {
  const edits: ChecklistEdit[] = before
    .filter((old) => !after.some(({ id }) => id === old.id))
    .map(({ id }) => ({ op: 'remove', id }));

  for (const { id, text, done } of after) {
    const old = before.find((item) => item.id === id);
    if (!old) edits.push({ op: 'add', id, text, done });
    if (old && old.text !== text) edits.push({ op: 'change', id, text });
    if (old && old.done !== done) edits.push({ op: 'change', id, done });
  }

  let items = edits.reduce(editChecklist, before);
  for (const [index, { id }] of after.entries()) {
    const inTheWay = items[index]?.id ?? null;
    if (inTheWay === id) continue;
    const move: ChecklistEdit = { op: 'move', id, before: inTheWay };
    edits.push(move);
    items = editChecklist(items, move);
  }
  return edits;
}
