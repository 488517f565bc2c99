/**
 * Both classes are bound to this device.
 * - `afterFirstUnlock`: readable without a prompt, also while the phone is locked.
 * - `userPresence`: every read prompts for biometrics or the passcode. Writable only while the
 *   phone is unlocked, and deleted by iOS when the passcode is removed.
 */
export type ItemProtection = 'afterFirstUnlock' | 'userPresence';

/** The keychain. Methods reject with SecureStoreError. */
export interface SecureStore {
  /** Reads an `afterFirstUnlock` item. */
  readItem(name: string): Promise<string | undefined>;
  /** Reads a `userPresence` item. A missing item resolves undefined without a prompt. */
  readProtectedItem(name: string, promptReason: string): Promise<string | undefined>;
  /** Not atomic: a failed write can lose the previous value. */
  writeItem(name: string, value: string, protection: ItemProtection): Promise<void>;
  /** Never prompts. */
  hasItem(name: string): Promise<boolean>;
  /** Never prompts. */
  deleteItem(name: string): Promise<void>;
}

export type SecureStoreErrorCode = 'promptCancelled' | 'promptFailed' | 'inaccessible';

export class SecureStoreError extends Error {
  override readonly name = 'SecureStoreError';
  readonly code: SecureStoreErrorCode;

  constructor(itemName: string, code: SecureStoreErrorCode, options?: ErrorOptions) {
    super(`Keychain operation failed: itemName=${itemName}, code=${code}`, options);
    this.code = code;
  }
}
