import { PAGE_SIZE, type SpotStatus } from '@tidyround/core';
import type { ShownUpdate } from '../offline/shown';

export interface EntryRow {
  type: 'entry';
  key: string;
  update: ShownUpdate;
  isOwn: boolean;
  isNew: boolean;
}

/** Stands for visits in a row that only said "No change". When open, their entries follow it. */
export interface RunRow {
  type: 'run';
  key: string;
  ids: string[];
  from: string;
  to: string;
  isOpen: boolean;
  isNew: boolean;
  /** The run reaches the end of what is loaded, so it may be longer. */
  mayGoOn: boolean;
}

/** The spot's status just after and just before a row. Null at the history's ends. */
export interface RailEnds {
  after: SpotStatus | null;
  before: SpotStatus | null;
}

type Row = EntryRow | RunRow;
export type TimelineRow = Row & { rail: RailEnds };

export interface Reading {
  /** The spot's present status. */
  status: SpotStatus;
  readerId: string | undefined;
  /** When the newest update that the reader has seen here was received. Unset on a first look. */
  seenUpTo: string | undefined;
  /** Entries of opened runs. A run grows at both ends, so any one of them keeps it open. */
  unfolded: ReadonlySet<string>;
  hasMore: boolean;
}

function isBare({ status_reported, text, photo_key, hidden, pending }: ShownUpdate): boolean {
  return status_reported === 'unchanged' && !text && !photo_key && !hidden && !pending;
}

function entryRow(update: ShownUpdate, { readerId, seenUpTo }: Reading): EntryRow {
  const isOwn = update.author !== null && update.author.id === readerId;
  const isNew = !isOwn && !!seenUpTo && Date.parse(update.created_at) > Date.parse(seenUpTo);
  return { type: 'entry', key: update.id, update, isOwn, isNew };
}

function folded(run: EntryRow[], { unfolded }: Reading, mayGoOn: boolean): Row[] {
  const [newest, oldest] = [run[0], run.at(-1)];
  if (!newest || !oldest || newest === oldest) return run;
  const ids = run.map(row => row.key);
  const fold: RunRow = {
    type: 'run',
    key: `run-${newest.key}`,
    ids,
    from: oldest.update.observed_at,
    to: newest.update.observed_at,
    isOpen: ids.some(id => unfolded.has(id)),
    isNew: run.some(row => row.isNew),
    mayGoOn,
  };
  return fold.isOpen ? [fold, ...run] : [fold];
}

function withRail(rows: Row[], reading: Reading): TimelineRow[] {
  let { status } = reading;
  return rows.map((row, index) => {
    const after = index === 0 ? null : status;
    const turn = row.type === 'entry' && row.update.turn;
    if (turn) status = turn.to === 'cleared' ? 'has_trash' : 'cleared';
    const isOldest = index === rows.length - 1 && !reading.hasMore;
    return { ...row, rail: { after, before: isOldest ? null : status } };
  });
}

/** The rows for `updates`, which come newest first. */
export function timelineRows(updates: readonly ShownUpdate[], reading: Reading): TimelineRow[] {
  const groups: Row[][] = [];
  let run: EntryRow[] = [];
  updates.forEach((update, index) => {
    const row = entryRow(update, reading);
    // Someone who has just sent "No change" should see it arrive, not vanish into a fold.
    if (isBare(update) && !(index === 0 && row.isOwn)) {
      run.push(row);
    } else {
      groups.push(folded(run, reading, false), [row]);
      run = [];
    }
  });
  return withRail([...groups, folded(run, reading, reading.hasMore)].flat(), reading);
}

/**
 * True when a whole page has gone into one closed row. The list's end then stays in view, and
 * loading on sight would fetch the whole history.
 */
export function endsInLongFold(rows: readonly TimelineRow[]): boolean {
  const last = rows.at(-1);
  return last?.type === 'run' && last.ids.length >= PAGE_SIZE - 1;
}
