import { compact } from 'es-toolkit';
import type { MediaHolder } from '#modules/media/index';
import { selectReadable } from './message-queries';

const columns = ['imageKey', 'fileKey'] as const;

async function keysIn(
  find: (column: (typeof columns)[number]) => Promise<{ key: string | null }[]>,
) {
  const rows = [];
  for (const column of columns) rows.push(...(await find(column)));
  return compact(rows.map(({ key }) => key));
}

export const chatMedia: MediaHolder = {
  readable: ({ db, actor }, keys) =>
    keysIn((column) =>
      selectReadable(db, actor.id)
        .select(`${column} as key`)
        .where(column, 'is not', null)
        .where(column, 'in', keys)
        .execute(),
    ),
  referenced: ({ db }, keys) =>
    keysIn((column) =>
      db
        .selectFrom('messages')
        .select(`${column} as key`)
        .where(column, 'is not', null)
        .where(column, 'in', keys)
        .execute(),
    ),
};
