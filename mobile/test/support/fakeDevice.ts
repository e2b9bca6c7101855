import { randomUUID } from 'node:crypto';
import type { Clock } from '@tidyround/core';
import type { PositionResult } from '../../src/device/location';
import type { PickResult } from '../../src/device/photos';

function emitter<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    on(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value: Value) => [...listeners].forEach(listener => listener(value)),
  };
}

function fakeStorage() {
  const values = new Map<string, string>();
  const storage = {
    values,
    isFull: false,
    get: async key => values.get(key) ?? null,
    async set(key, value) {
      if (storage.isFull) throw new Error('database or disk is full');
      values.set(key, value);
    },
    async remove(key) {
      values.delete(key);
    },
    keys: async () => [...values.keys()],
  };
  return storage;
}

function fakeVault() {
  let kept: string | null = null;
  const write = async (secret: string | null) => {
    kept = secret;
  };
  return { read: async () => kept, write, clear: () => write(null) };
}

function fakeFiles(clock: Clock) {
  const byUri = new Map<string, { bytes: Uint8Array; modifiedAt: Date }>();
  let home = 'file:///app-1';
  const uri = (folder, name = '') => `${home}/${folder}/${name}`;
  const put = (at, bytes) => byUri.set(at, { bytes, modifiedAt: clock.now() });
  const namesIn = folder =>
    [...byUri.keys()].filter(at => at.startsWith(uri(folder))).map(at => at.split('/').pop());

  return {
    async keep(temporaryUri, folder, name) {
      put(uri(folder, name), byUri.get(temporaryUri).bytes);
      byUri.delete(temporaryUri);
    },
    async discard(temporaryUri) {
      byUri.delete(temporaryUri);
    },
    async write(folder, name, bytes) {
      put(uri(folder, name), new Uint8Array(bytes));
    },
    uriOf: async (folder, name) => (byUri.has(uri(folder, name)) ? uri(folder, name) : null),
    list: async folder =>
      namesIn(folder).map(name => {
        const { bytes, modifiedAt } = byUri.get(uri(folder, name));
        return { name, bytes: bytes.length, modifiedAt };
      }),
    async remove(folder, name) {
      byUri.delete(uri(folder, name));
    },
    async asUpload(folder, name, field) {
      const form = new FormData();
      form.append(
        field,
        new Blob([byUri.get(uri(folder, name)).bytes], { type: 'image/jpeg' }),
        name,
      );
      return form;
    },

    namesIn,
    temporary(bytes = new Uint8Array(1)) {
      const at = `file:///tmp/${randomUUID()}`;
      put(at, bytes);
      return at;
    },
    /** What an app upgrade does: the folders move, and the cache is emptied. */
    upgradeApp() {
      const lasting = namesIn('outbox').map(
        name => [name, byUri.get(uri('outbox', name))] as const,
      );
      byUri.clear();
      home = `file:///app-${randomUUID()}`;
      for (const [name, file] of lasting) byUri.set(uri('outbox', name), file);
    },
  };
}

function fakeConnectivity() {
  const changes = emitter<boolean>();
  const connectivity = {
    online: true,
    onChange(listener) {
      listener(connectivity.online);
      return changes.on(listener);
    },
    set(online: boolean) {
      connectivity.online = online;
      changes.emit(online);
    },
  };
  return connectivity;
}

function fakeLocation() {
  const location = {
    result: { outcome: 'unavailable' } as PositionResult,
    prompts: 0,
    async requestPermission() {
      location.prompts += 1;
      return location.result.outcome !== 'denied';
    },
    currentPosition: async () => location.result,
  };
  return location;
}

/** Every device service but the map and the transport, in memory. Tests steer them by their fields. */
export function fakeDevice(clock: Clock) {
  const files = fakeFiles(clock);
  const foreground = emitter();
  const openedLinks = emitter<string>();
  const device = {
    clock,
    files,
    storage: fakeStorage(),
    vault: fakeVault(),
    connectivity: fakeConnectivity(),
    location: fakeLocation(),
    newId: () => randomUUID(),
    lifecycle: { onForeground: foreground.on, returnToApp: () => foreground.emit() },
    picker: {
      result: null as PickResult | null,
      pick: async () => device.picker.result ?? { outcome: 'picked', uri: files.temporary() },
    },
    resizer: { toJpeg: async () => ({ uri: files.temporary(), bytes: 1 }) },
    faces: { count: 0, countFaces: async () => device.faces.count },
    sharing: {
      messages: [] as string[],
      share: async message => device.sharing.messages.push(message),
    },
    links: {
      opened: [] as string[],
      initial: async () => null,
      onOpen: openedLinks.on,
      receive: openedLinks.emit,
      open: async url => device.links.opened.push(url),
      openAppSettings: async () => device.links.opened.push('app-settings:'),
    },
  };
  return device;
}
export type FakeDevice = ReturnType<typeof fakeDevice>;
