export type SqlValue = string | number | null;

/** One SQLite connection. Errors come in the platform's own wording. */
export type SqlDriver = {
  /** Any number of statements, without parameters or results. */
  exec(script: string): Promise<void>;
  /** One statement with `?1`, `?2`… parameters, and the rows it yields. */
  query<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
};
