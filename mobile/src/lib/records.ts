import { z } from 'zod';
import type { KeyValueStorage } from '../device/storage';

const envelope = z.object({ version: z.int().min(1), data: z.unknown() });

/** How one kind of stored value is written as text, and read back in any later release. */
export interface RecordFormat<Value> {
  encode(value: Value): string;
  /** Undefined when the text is missing, damaged or from a newer release. */
  decode(text: string | null | undefined): Value | undefined;
}

/** `upgrades[0]` turns version 1 into version 2, and so on. Adding one raises the version. */
export function recordFormat<Value>(
  schema: z.ZodType<Value>,
  upgrades: readonly ((older: unknown) => unknown)[] = [],
): RecordFormat<Value> {
  const version = upgrades.length + 1;
  return {
    encode: data => JSON.stringify({ version, data }),
    decode(text) {
      try {
        const stored = envelope.parse(JSON.parse(text ?? ''));
        if (stored.version > version) return undefined;
        const due = upgrades.slice(stored.version - 1);
        return schema.parse(due.reduce((data, upgrade) => upgrade(data), stored.data));
      } catch {
        return undefined;
      }
    },
  };
}

/** The part of `storage` whose keys start with `path/`. */
export function storageUnder(storage: KeyValueStorage, path: string): KeyValueStorage {
  const prefix = `${path}/`;
  return {
    get: key => storage.get(prefix + key),
    set: (key, value) => storage.set(prefix + key, value),
    remove: key => storage.remove(prefix + key),
    keys: async () =>
      (await storage.keys())
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

/** Every readable record by its key. An unreadable one is left where it is. */
export async function readRecords<Value>(
  storage: KeyValueStorage,
  decode: (text: string | null) => Value | undefined,
): Promise<Record<string, Value>> {
  const records: Record<string, Value> = {};
  await Promise.all(
    (await storage.keys()).map(async key => {
      const value = decode(await storage.get(key).catch(() => null));
      if (value !== undefined) records[key] = value;
    }),
  );
  return records;
}
