import type { DialectAdapter, QueryCompiler } from 'kysely';

export type EngineName = 'sqlite' | 'postgres';

export interface Statement {
  sql: string;
  parameters: readonly unknown[];
  /** The same text will come again, so the engine may keep its plan. */
  reused?: boolean;
  /** Tells these parameters from others, and lets the engine keep the answer while it is true. */
  rememberAs?: readonly unknown[];
}

export interface Outcome {
  rows: unknown[];
  changed: number;
}

export interface Connection {
  run(statement: Statement): Promise<Outcome>;
  /** Runs several statements that take no parameters. */
  script(sql: string): Promise<void>;
}

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  name: EngineName;
  compiler: QueryCompiler;
  adapter: DialectAdapter;
  /** Sees only what is committed, and cannot be used to write. */
  reader: Connection;
  /** Resolves once the work is durable. The work may be run again after a deadlock. */
  transaction<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result>;
  /** Reads the store as it was at one moment, for as long as it takes, while others write. */
  snapshot<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result>;
  /** A transaction for copying whole companies, whose rows may come in any order. */
  load<Result>(work: (connection: Connection) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** A handle that outlives its transaction would write into somebody else's. */
export async function lend<Result>(
  connection: Connection,
  work: (connection: Connection) => Promise<Result>,
): Promise<Result> {
  let open = true;
  const whileOpen = () => {
    if (!open) throw new Error('This transaction has ended');
    return connection;
  };
  try {
    return await work({
      run: (statement) => whileOpen().run(statement),
      script: (sql) => whileOpen().script(sql),
    });
  } finally {
    open = false;
  }
}
