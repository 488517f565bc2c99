/**
 * - `missingKey`: the files exist without their key, as after restoring a backup.
 * - `unreadable`: the key is wrong or a file is corrupt. MMKV cannot tell the two apart.
 * - `newerFormat`: a later version of the app wrote the files.
 * - `unwritable`: the files cannot be created, opened or archived.
 */
export type StorageFault = 'missingKey' | 'unreadable' | 'newerFormat' | 'unwritable';

export class StorageFaultError extends Error {
  override readonly name = 'StorageFaultError';
  readonly fault: StorageFault;

  constructor(fault: StorageFault, options?: ErrorOptions) {
    super(`Storage cannot be opened: fault=${fault}`, options);
    this.fault = fault;
  }
}
