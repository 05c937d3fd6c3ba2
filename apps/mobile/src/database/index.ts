export { isOneOf, upsertRows } from './bulk';
export { type Database, type Db, openDatabase } from './database';
export { NewerDatabaseError } from './migrate';
export * from './schema';
