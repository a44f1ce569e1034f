import type Sqlite from 'better-sqlite3';
import { LRUCache } from 'lru-cache';
import type { Outcome, Statement } from './engine';

const MAX_ROWS = 40_000;
const MAX_ROWS_PER_ANSWER = 500;
/** In characters: the ids of the people on one page. A longer list is unlikely to come again. */
const MAX_ASKED_LENGTH = 4000;
/** A key of this length weighs as much as a row. */
const CHARACTERS_PER_ROW = 200;

/** What a statement can change: these columns of a table or, without them, any of its rows. */
export interface Reach {
  table: string;
  columns?: string[];
}

interface Question {
  /** The tables and columns in its text. */
  names: Set<string>;
  /** Replaced whenever an answer may have changed, which outdates all that were given before. */
  edition: number;
  /** The open transaction has changed what it reads, and may still be undone. */
  isUnsettled: boolean;
}

const namesIn = (sql: string) => sql.match(/"\w+"|\*/g) ?? [];

/** Null where the text does not tell. A delete may cascade to tables that it does not name. */
export function reachOf(sql: string): Reach | null {
  const pattern = /^(?:insert into|update) ("\w+")(?: set ((?:"\w+" = \?,? )+)where )?/;
  const [, table, assignments] = pattern.exec(sql) ?? [];
  if (!table) return null;
  return { table, columns: assignments ? [...namesIn(assignments), '*'] : undefined };
}

function concerns({ names }: Question, { table, columns }: Reach) {
  return names.has(table) && (columns?.some((column) => names.has(column)) ?? true);
}

export type Memory = ReturnType<typeof createMemory>;

/**
 * Keeps the answers to reads that ask for it, for exactly as long as they are true. It hears of
 * every write on the one writing connection, and SQLite tells when any other has committed.
 */
export function createMemory(writing: Sqlite.Database) {
  const commitsOfOthers = writing.prepare<[], number>('pragma data_version').pluck();
  const questions = new Map<string, Question>();
  const answers = new LRUCache<string, Outcome>({
    maxSize: MAX_ROWS,
    maxEntrySize: MAX_ROWS_PER_ANSWER,
    sizeCalculation: ({ rows }, key) => rows.length + Math.ceil(key.length / CHARACTERS_PER_ROW),
  });
  let knownCommits: number | undefined;
  let editions = 0;

  function questionFor(sql: string) {
    let question = questions.get(sql);
    if (!question) {
      const names = new Set(namesIn(sql));
      question = { names, edition: ++editions, isUnsettled: writing.inTransaction };
      questions.set(sql, question);
    }
    return question;
  }

  function catchUpWithOthers() {
    const commits = commitsOfOthers.get();
    if (commits !== knownCommits) answers.clear();
    knownCommits = commits;
  }

  return {
    recall({ sql, rememberAs }: Statement, read: () => Outcome): Outcome {
      if (rememberAs === undefined) return read();
      const question = questionFor(sql);
      const asked = JSON.stringify(rememberAs);
      if (question.isUnsettled || asked.length > MAX_ASKED_LENGTH) return read();

      catchUpWithOthers();
      const key = `${question.edition} ${asked}`;
      let answer = answers.get(key);
      if (!answer) answers.set(key, (answer = read()));
      return answer;
    },

    forget(reach: Reach | null) {
      for (const question of questions.values()) {
        if (reach && !concerns(question, reach)) continue;
        question.edition = ++editions;
        question.isUnsettled = true;
      }
    },

    /** Call it when a transaction has ended, either way. */
    settle() {
      for (const question of questions.values()) question.isUnsettled = false;
    },
  };
}
