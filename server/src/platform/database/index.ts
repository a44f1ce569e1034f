// What modules may use. Opening a database, and the unscoped handle, stay in the platform.
export type { Db } from './handle';
export { lockRows } from './lock';
export { perStatement } from './many-rows';
export { cutPage, fetchPage, readCursor, wholeList, type PageRequest } from './paging';
export { prepare, prepareRemembered } from './prepare';
export type { CompanyTables, Row } from './tables';
