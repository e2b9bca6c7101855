// PostgreSQL writes the JSON of lists and of the map. Parsing their rows only to print them again
// would halve what one server process can serve.

/** A row that is already in the form that replies use. */
export interface JsonRow {
  json: string;
}

export function jsonObject(columns: string): string {
  return `(SELECT row_to_json(item) FROM (SELECT ${columns}) item)`;
}

export function jsonRow(columns: string): string {
  return `${jsonObject(columns)}::text AS json`;
}

export function isoTime(column: string): string {
  return `to_char(${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
