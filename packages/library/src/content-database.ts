export type SqlValue = string | number | null;

/** The read-only content file, whichever engine has it open. */
export interface ContentDatabase {
  all: <Row>(sql: string, params?: SqlValue[]) => Promise<Row[]>;
}
