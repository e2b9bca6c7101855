import { PAGE_SIZE } from '@tidyround/core';
import type { QueryResultRow } from 'pg';
import type { Queryable } from './pool';

/** A list reads one row more than a page, to learn whether another page follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

const statementNames = new Map<string, string>();

/**
 * Runs a statement that each connection plans once, since planning takes longer than running
 * most of them. `text` must be one of a fixed set: every value goes in `values`.
 */
export async function rowsOf<Row extends QueryResultRow>(
  db: Queryable,
  text: string,
  values: unknown[],
): Promise<Row[]> {
  const name = statementNames.get(text) ?? `statement-${statementNames.size}`;
  statementNames.set(text, name);
  return (await db.query<Row>({ name, text, values })).rows;
}

/** For a statement with optional parts: `bind` adds a value and gives its placeholder. */
export function parameters(...values: unknown[]) {
  return { values, bind: (value: unknown) => `$${values.push(value)}` };
}
export type Bind = ReturnType<typeof parameters>['bind'];
