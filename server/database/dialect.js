import { PostgresAdapter } from 'kysely';

export const isPostgres = (db) => db.getExecutor().adapter instanceof PostgresAdapter;

export const isDuplicate = (error) => ['SQLITE_CONSTRAINT_UNIQUE', '23505'].includes(error.code);
