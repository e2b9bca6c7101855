/** `outbox` lasts until the app removes a file. The system may empty `cache` at any time. */
export type Folder = 'outbox' | 'cache';

interface StoredFile {
  name: string;
  bytes: number;
  modifiedAt: Date;
}

/** Files go by folder and name, because an app upgrade can move the folders. */
export interface FileService {
  /** Moves a temporary file into a folder. */
  keep(temporaryUri: string, folder: Folder, name: string): Promise<void>;
  /** Removes a temporary file of the picker or the resizer. */
  discard(temporaryUri: string): Promise<void>;
  write(folder: Folder, name: string, bytes: ArrayBuffer): Promise<void>;
  /** A URI that `<Image>` can show, or null when there is no such file. */
  uriOf(folder: Folder, name: string): Promise<string | null>;
  list(folder: Folder): Promise<StoredFile[]>;
  /** Does nothing when the file is already gone. */
  remove(folder: Folder, name: string): Promise<void>;
  /** A multipart body with the JPEG under `field`. Each platform builds its parts its own way. */
  asUpload(folder: Folder, name: string, field: string): Promise<FormData>;
}
