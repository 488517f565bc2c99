/** An open, encrypted store. Each write is atomic, and throws when it fails. */
export interface KeyValueStore {
  getString(key: string): string | undefined;
  setString(key: string, value: string): void;
  deleteKey(key: string): void;
  listKeys(): readonly string[];
}

/** The files behind the KeyValueStore. */
export interface StorageVolume {
  hasFiles(): Promise<boolean>;
  /**
   * Creates the files if they are absent. A wrong key or a corrupt file does not reject: the store
   * appears empty.
   */
  openStore(encryptionKey: string): Promise<KeyValueStore>;
  /** Moves the files aside without deleting them, so that the next openStore starts empty. */
  archiveFiles(): Promise<void>;
}
