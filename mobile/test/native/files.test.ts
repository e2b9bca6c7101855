import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import * as disk from '@dr.pogodin/react-native-fs';
import { files } from '../../src/device/native/files';

jest.mock('../../src/device/native/ids', () => ({ newId: () => 'new-id' }));

// Refuses whatever either system refuses.
jest.mock('@dr.pogodin/react-native-fs', () => {
  const fs = require('node:fs');
  const home = fs.mkdtempSync(`${require('node:os').tmpdir()}/tidyround files `);
  return {
    home,
    DocumentDirectoryPath: `${home}/Documents`,
    CachesDirectoryPath: home,
    exists: async path => fs.existsSync(path),
    mkdir: path => fs.promises.mkdir(path, { recursive: true }),
    unlink: jest.fn(fs.promises.unlink),
    writeFile: fs.promises.writeFile,
    async moveFile(from, to) {
      fs.linkSync(from, to);
      fs.unlinkSync(from);
    },
    readDir: async path =>
      fs.readdirSync(path).map(name => {
        const { size, mtime } = fs.statSync(`${path}/${name}`);
        return { name, size, mtime };
      }),
  };
});

const contentOf = async (folder, name) =>
  readFileSync(fileURLToPath(await files.uriOf(folder, name)));

function temporaryFile(content) {
  writeFileSync(`${disk.home}/picked 1.jpg`, content);
  return pathToFileURL(`${disk.home}/picked 1.jpg`).href;
}

afterAll(() => rmSync(disk.home, { recursive: true }));

test('a folder that was never made is empty', async () => {
  expect(await files.list('outbox')).toEqual([]);
  expect(await files.uriOf('outbox', 'none.jpg')).toBeNull();
});

test('a kept photo leaves the temporary folder for the documents, replacing its namesake', async () => {
  await files.keep(temporaryFile('first'), 'outbox', 'a.jpg');
  const second = temporaryFile('second');
  await files.keep(second, 'outbox', 'a.jpg');

  expect(existsSync(fileURLToPath(second))).toBe(false);
  expect(await files.uriOf('outbox', 'a.jpg')).toContain('/Documents/');
  expect(String(await contentOf('outbox', 'a.jpg'))).toBe('second');
});

test('written bytes come back the same', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);
  await files.write('cache', 'b.jpg', bytes.buffer);
  expect([...(await contentOf('cache', 'b.jpg'))]).toEqual([...bytes]);
  expect(await files.list('cache')).toMatchObject([{ name: 'b.jpg', bytes: 256 }]);
});

test('removing twice is no error, but a file that stays is', async () => {
  const uri = temporaryFile('photo');
  disk.unlink.mockRejectedValueOnce(new Error('EACCES'));
  await expect(files.discard(uri)).rejects.toThrow('EACCES');
  await Promise.all([files.discard(uri), files.discard(uri)]);
  expect(existsSync(fileURLToPath(uri))).toBe(false);
});

test('an upload names its file by URI, and fails at once without one', async () => {
  const append = jest.spyOn(FormData.prototype, 'append');
  await files.keep(temporaryFile('photo'), 'outbox', 'c.jpg');
  await files.asUpload('outbox', 'c.jpg', 'photo');
  const uri = await files.uriOf('outbox', 'c.jpg');
  expect(append).toHaveBeenCalledWith('photo', { uri, type: 'image/jpeg', name: 'c.jpg' });
  await expect(files.asUpload('outbox', 'gone.jpg', 'photo')).rejects.toThrow('gone.jpg');
});
