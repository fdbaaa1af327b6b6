export type SqlValue = string | number | null;

export interface SqliteConnection {
  /** Runs several statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows. */
  execute<Row = never>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  close(): Promise<void>;
}

export interface Sqlite {
  openDatabase(name: string): Promise<SqliteConnection>;
  deleteDatabase(name: string): Promise<void>;
}
