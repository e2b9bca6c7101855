import { PAGE_SIZE } from '@tidyround/core';
import { z } from 'zod';
import type { JsonRow } from '../db/json';
import type { ArrivalKey, ArrivalRow } from '../db/updateReads';
import { InvalidRequest } from '../errors';

/** A time in a cursor. PostgreSQL has no year 0. */
export const cursorTime = z.iso.datetime({ precision: 3 }).regex(/^(?!0000)/);

interface Page<Row> {
  rows: Row[];
  next_cursor: string | null;
}

function readCursor<Key>(cursor: string, keySchema: z.ZodType<Key>): Key {
  try {
    return keySchema.parse(
      JSON.parse(Buffer.from(z.base64url().parse(cursor), 'base64url').toString()),
    );
  } catch {
    throw new InvalidRequest('cursor', 'Send the next_cursor of the page before, unchanged');
  }
}

/**
 * One page of a list. A cursor holds the sort key of the row before, so rows that change
 * meanwhile make no other row repeat or go missing. `read` gives up to `PAGE_LIMIT` rows.
 */
export async function readPage<Row, Key>(
  cursor: string | undefined,
  order: { keySchema: z.ZodType<Key>; keyOf(row: NoInfer<Row>): NoInfer<Key> },
  read: (after?: Key) => Promise<Row[]>,
): Promise<Page<Row>> {
  const found = await read(cursor === undefined ? undefined : readCursor(cursor, order.keySchema));
  const rows = found.slice(0, PAGE_SIZE);
  const last = found.length > PAGE_SIZE && rows.at(-1);
  return {
    rows,
    next_cursor: last ? Buffer.from(JSON.stringify(order.keyOf(last))).toString('base64url') : null,
  };
}

/** The reply's JSON text, with the rows under `name` and any other fields `beside` them. */
export function pageJson(name: string, { rows, next_cursor }: Page<JsonRow>, beside = {}): string {
  const rest = JSON.stringify({ next_cursor, ...beside });
  return `{"${name}":[${rows.map(row => row.json).join()}],${rest.slice(1)}`;
}

/** The order of every list of updates. */
export const BY_ARRIVAL = {
  keySchema: z.tuple([cursorTime, z.int()]),
  keyOf: (row: ArrivalRow): ArrivalKey => [row.time, row.arrival],
};
