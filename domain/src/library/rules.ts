import { MAX_PDF_PAGES } from '../media';
import { can, type Role } from '../permissions';

export const MAX_BOOK_PAGES = MAX_PDF_PAGES;

/** HR sees every book. Others see a finished one that is for everyone or for their department. */
export function maySeeBook(
  person: { role: Role; departmentId: string },
  { status, departmentIds }: { status: string; departmentIds: string[] },
) {
  if (can(person, 'administer')) return true;
  const isForThem = departmentIds.length === 0 || departmentIds.includes(person.departmentId);
  return isForThem && status === 'ready';
}
