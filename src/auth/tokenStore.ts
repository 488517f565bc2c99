import { createTaskQueue } from '../lib/taskQueue';
import type { Platform } from '../platform/platform';
import type { JsonStorage } from '../storage/jsonStorage';
import { classifyPromptError, type StepUpResult } from './stepUp';

export interface AccountTokens {
  accessToken: string;
  refreshToken: string;
  /** On the device's wall clock. */
  expiryTimeMs: number;
  /** Undefined until the group scopes have been requested. */
  groupConsent?: 'granted' | 'refused';
}

/** Holds every account's tokens in memory, backed by one access-controlled keychain item. */
export interface TokenStore {
  /** True while the keychain holds tokens that this launch has not read. */
  isLocked(): boolean;
  /** Prompts, and reads the tokens. Those of accounts outside accountKeys are deleted. */
  unlock(promptReason: string, accountKeys: readonly string[]): Promise<StepUpResult>;
  getTokens(accountKey: string): AccountTokens | undefined;
  setTokens(accountKey: string, tokens: AccountTokens): void;
  deleteTokens(accountKey: string): void;
  /** Needs no prompt, and leaves the store unlocked. */
  deleteAllTokens(): void;
}

/** A keychain write deletes before it adds, so writes alternate between two items. */
const TOKEN_ITEMS = ['tokens.a', 'tokens.b'] as const;
const CURRENT_ITEM_KEY = 'currentTokenItem';

export async function openTokenStore(
  { lifecycle, secureStore }: Pick<Platform, 'lifecycle' | 'secureStore'>,
  storage: JsonStorage,
): Promise<TokenStore> {
  const enqueueWrite = createTaskQueue();
  const tokensByAccount = new Map<string, AccountTokens>();
  let currentItem = TOKEN_ITEMS.find((item) => item === storage.readValue(CURRENT_ITEM_KEY));
  let isLocked = currentItem !== undefined && (await secureStore.hasItem(currentItem));
  let hasUnsavedChanges = false;

  async function writeNextItem(): Promise<void> {
    const nextItem = currentItem === TOKEN_ITEMS[0] ? TOKEN_ITEMS[1] : TOKEN_ITEMS[0];
    const json = JSON.stringify(Object.fromEntries(tokensByAccount));
    await secureStore.writeItem(nextItem, json, 'userPresence');
    if (!storage.writeValue(CURRENT_ITEM_KEY, nextItem)) {
      throw new Error(`Storage write failed: key=${CURRENT_ITEM_KEY}`);
    }
    currentItem = nextItem;
  }

  async function saveChanges(): Promise<void> {
    const isEmpty = tokensByAccount.size === 0;
    // Adding a protected item fails while the phone is locked. Deleting one does not.
    if (!hasUnsavedChanges || isLocked || (!isEmpty && lifecycle.getState() !== 'active')) {
      return;
    }
    hasUnsavedChanges = false;
    try {
      if (!isEmpty) {
        await writeNextItem();
      }
      const obsoleteItems = TOKEN_ITEMS.filter((item) => isEmpty || item !== currentItem);
      await Promise.all(obsoleteItems.map((item) => secureStore.deleteItem(item)));
    } catch {
      // The previous item is intact. The next lifecycle change retries.
      hasUnsavedChanges = true;
    }
  }

  function scheduleSave(): void {
    hasUnsavedChanges = true;
    void enqueueWrite(saveChanges);
  }

  lifecycle.subscribe(() => void enqueueWrite(saveChanges));
  if (!isLocked) {
    // Keychain items survive a reinstall. Saving the empty store deletes them.
    scheduleSave();
  }

  return {
    isLocked: () => isLocked,

    async unlock(promptReason, accountKeys) {
      try {
        const json =
          currentItem && (await secureStore.readProtectedItem(currentItem, promptReason));
        if (json === undefined) {
          return 'itemMissing';
        }
        const storedTokens = JSON.parse(json) as Record<string, AccountTokens>;
        isLocked = false;
        for (const [accountKey, tokens] of Object.entries(storedTokens)) {
          if (accountKeys.includes(accountKey)) {
            tokensByAccount.set(accountKey, tokens);
          } else {
            scheduleSave();
          }
        }
        return 'passed';
      } catch (error) {
        return classifyPromptError(error);
      }
    },

    getTokens: (accountKey) => tokensByAccount.get(accountKey),

    setTokens(accountKey, tokens) {
      tokensByAccount.set(accountKey, tokens);
      scheduleSave();
    },

    deleteTokens(accountKey) {
      tokensByAccount.delete(accountKey);
      scheduleSave();
    },

    deleteAllTokens() {
      tokensByAccount.clear();
      isLocked = false;
      scheduleSave();
    },
  };
}
