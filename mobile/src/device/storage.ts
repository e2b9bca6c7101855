export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  /** Resolves once the value would survive the app being killed. */
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
  keys(): Promise<string[]>;
}

/** One secret in the system's keychain. On iOS it can outlive a reinstall. */
export interface TokenVault {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}
