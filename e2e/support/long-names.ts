import { sql } from 'kysely';

const SURNAME = ' Wolfeschlegelsteinhausenbergerdorff de la Trinidad';
const PHRASE = ' for the Southern Region and its Client Care';

const endings = [
  ['users', 'fullName', SURNAME],
  ['users', 'jobTitle', PHRASE],
  ...['departments', 'sites', 'shiftTemplates', 'shiftSlots', 'shiftPatterns', 'holidays'].map(
    (table) => [table, 'name', PHRASE],
  ),
  ...['tasks', 'conversations', 'documents', 'books'].map((table) => [table, 'title', PHRASE]),
];

/** Makes every name and title of that company too long for a line. */
export function lengthenNames(server, companyId) {
  return server.app().database.transaction(async (handles) => {
    for (const [table, column, ending] of endings) {
      const longer = sql`${sql.ref(column)} || ${ending}`;
      await handles.forCompany(companyId).updateTable(table).set(column, longer).execute();
    }
  });
}
