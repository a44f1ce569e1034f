import type { ShelvedBook } from '@allone/domain/library';
import { difference, uniq } from 'es-toolkit';
import { claimMedia } from '#modules/media/index';
import { audit } from '#platform/audit';
import { lockRows, perStatement, type Db } from '#platform/database/index';
import { notFound } from '#platform/errors';
import type { Input, Writing } from '#platform/features/index';
import { newId } from '#platform/ids';
import { getBook, requireBook } from './book-queries';

function departmentsAmong(db: Db, ids: string[]) {
  const departments = db.selectFrom('departments').select('name').where('id', 'in', ids);
  return departments.orderBy('nameKey').execute();
}

async function requireDepartments(db: Db, ids: string[]) {
  if ((await departmentsAmong(db, ids)).length < ids.length) throw notFound('Department');
}

async function audited(db: Db, { title, departmentIds }: ShelvedBook) {
  const names = (await departmentsAmong(db, departmentIds)).map(({ name }) => name);
  return { title, forEveryone: departmentIds.length === 0, departments: names };
}

const subjectOf = ({ id, title }: ShelvedBook) => ({ id, name: title });

/** A book from a PDF is left `preparing`, for `drawPages` to finish. */
export async function createBook(change: Writing, { body }: Pick<Input<'POST /books'>, 'body'>) {
  const { db, actor, now } = change;
  const { id = newId(), title, pageUrls: pageKeys = [], pdfUrl: pdfKey } = body;
  const departmentIds = uniq(body.departmentIds ?? []);
  await requireDepartments(db, departmentIds);
  await claimMedia(change, pageKeys, { kind: 'image', field: 'pageUrls' });
  const [pdf] = await claimMedia(change, pdfKey ? [pdfKey] : [], { kind: 'pdf', field: 'pdfUrl' });

  await db
    .insertInto('books')
    .values({
      id,
      title,
      departmentIds: JSON.stringify(departmentIds),
      status: pdf ? 'preparing' : 'ready',
      pageCount: pdf?.pageCount ?? pageKeys.length,
      readyPages: pageKeys.length,
      pdfKey,
      createdBy: actor.id,
      createdAt: now,
      workedAt: now,
    })
    .execute();
  const pages = pageKeys.map((mediaKey, index) => ({ bookId: id, number: index + 1, mediaKey }));
  for (const some of perStatement(pages)) await db.insertInto('bookPages').values(some).execute();

  const book = await getBook(change, id);
  const after = await audited(db, book);
  await audit(change, { action: 'book.created', subject: subjectOf(book), after });
  change.markStale(pdf ? 'administer' : 'everyone', '/books');
  return book;
}

export async function updateBook(change: Writing, { params, body }: Input<'PATCH /books/:id'>) {
  const { db } = change;
  await lockRows(db, 'books', [params.id]);
  const before = await requireBook(change, params.id);
  const departmentIds = uniq(body.departmentIds ?? before.departmentIds);
  await requireDepartments(db, difference(departmentIds, before.departmentIds));
  await db
    .updateTable('books')
    .set({ title: body.title, departmentIds: JSON.stringify(departmentIds) })
    .where('id', '=', before.id)
    .execute();

  const book = await getBook(change, before.id);
  await audit(change, {
    action: 'book.updated',
    subject: subjectOf(book),
    before: await audited(db, before),
    after: await audited(db, book),
  });
  change.markStale('everyone', '/books');
  return book;
}

export async function deleteBook(change: Writing, { params }: Input<'DELETE /books/:id'>) {
  await lockRows(change.db, 'books', [params.id]);
  const book = await requireBook(change, params.id);
  await change.db.deleteFrom('books').where('id', '=', book.id).execute();

  const before = await audited(change.db, book);
  await audit(change, { action: 'book.removed', subject: subjectOf(book), before });
  change.markStale('everyone', '/books');
}
