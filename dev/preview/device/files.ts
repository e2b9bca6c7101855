import type { FileService, Folder } from '../../../mobile/src/device/files';

/** A temporary file is a blob URL. A kept one lies in Cache Storage, which outlasts a reload. */
export async function readUri(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

const shownUris = new Map<string, string>();

const pathOf = (folder: Folder, name: string) => `/${folder}/${encodeURIComponent(name)}`;

async function put(folder: Folder, name: string, blob: Blob) {
  const headers = { 'Content-Type': 'image/jpeg', 'Modified-At': new Date().toISOString() };
  await (await caches.open(folder)).put(pathOf(folder, name), new Response(blob, { headers }));
  shownUris.delete(pathOf(folder, name));
}

async function describe(request: Request) {
  const file = await caches.match(request);
  if (!file) return [];
  return {
    name: decodeURIComponent(request.url.slice(request.url.lastIndexOf('/') + 1)),
    bytes: (await file.blob()).size,
    modifiedAt: new Date(file.headers.get('Modified-At') ?? 0),
  };
}

export const files: FileService = {
  async keep(temporaryUri, folder, name) {
    await put(folder, name, await readUri(temporaryUri));
    URL.revokeObjectURL(temporaryUri);
  },
  discard: async temporaryUri => URL.revokeObjectURL(temporaryUri),
  write: (folder, name, bytes) => put(folder, name, new Blob([bytes])),
  async uriOf(folder, name) {
    const path = pathOf(folder, name);
    const blob = await (await caches.match(path))?.blob();
    if (!blob) return null;
    const uri = shownUris.get(path) ?? URL.createObjectURL(blob);
    shownUris.set(path, uri);
    return uri;
  },
  async list(folder) {
    const requests = await (await caches.open(folder)).keys();
    return (await Promise.all(requests.map(describe))).flat();
  },
  async remove(folder, name) {
    await (await caches.open(folder)).delete(pathOf(folder, name));
  },
  async asUpload(folder, name, field) {
    const file = await caches.match(pathOf(folder, name));
    if (!file) throw new Error(`There is no file ${name} in ${folder}`);
    const form = new FormData();
    form.append(field, await file.blob(), name);
    return form;
  },
};
