import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray } from 'base64-js';
import type { FileService, Folder } from '../files';
import { newId } from './ids';

const FOLDERS: Record<Folder, string> = {
  outbox: `${DocumentDirectoryPath}/outbox`,
  cache: `${CachesDirectoryPath}/photos`,
};

const pathOf = (folder: Folder, name: string) => `${FOLDERS[folder]}/${name}`;
const toUri = (path: string) => `file://${encodeURI(path)}`;
const toPath = (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, ''));

async function removeIfThere(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // Each system has its own error for a missing file.
    if (await exists(path)) throw error;
  }
}

async function moveInto(folder: Folder, name: string, from: string): Promise<void> {
  await mkdir(FOLDERS[folder]);
  // iOS refuses to move a file onto another.
  await removeIfThere(pathOf(folder, name));
  await moveFile(from, pathOf(folder, name));
}

export const files: FileService = {
  keep: (temporaryUri, folder, name) => moveInto(folder, name, toPath(temporaryUri)),
  discard: temporaryUri => removeIfThere(toPath(temporaryUri)),
  remove: (folder, name) => removeIfThere(pathOf(folder, name)),

  async write(folder, name, bytes) {
    // Written aside first, so that a killed app leaves no half photo under the real name.
    const aside = `${CachesDirectoryPath}/${newId()}`;
    await writeFile(aside, fromByteArray(new Uint8Array(bytes)), 'base64');
    await moveInto(folder, name, aside);
  },

  async uriOf(folder, name) {
    const path = pathOf(folder, name);
    return (await exists(path)) ? toUri(path) : null;
  },

  async list(folder) {
    if (!(await exists(FOLDERS[folder]))) return [];
    const entries = await readDir(FOLDERS[folder]);
    return entries.map(({ name, size, mtime }) => ({
      name,
      bytes: size,
      modifiedAt: mtime ?? new Date(0),
    }));
  },

  async asUpload(folder, name, field) {
    // React Native would report a missing file as a network failure, which is retried for ever.
    const uri = await files.uriOf(folder, name);
    if (!uri) throw new Error(`There is no file ${name} in ${folder}`);
    const body = new FormData();
    body.append(field, { uri, type: 'image/jpeg', name });
    return body;
  },
};
