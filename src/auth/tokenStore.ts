import { parseJson } from '../lib/parseJson';
import { createTaskQueue } from '../lib/taskQueue';
import type { Platform } from '../platform/platform';
import type { SecureStore } from '../platform/secureStore';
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
/** Names the newer item. It is absent after a reinstall or a reset, which keychain items survive. */
const CURRENT_ITEM_KEY = 'currentTokenItem';

type TokenItem = (typeof TOKEN_ITEMS)[number];

function getOtherItem(item: TokenItem | undefined): TokenItem {
  return item === 'tokens.a' ? 'tokens.b' : 'tokens.a';
}

async function findCurrentItem(
  secureStore: SecureStore,
  storage: JsonStorage,
): Promise<TokenItem | undefined> {
  const storedItem = storage.readValue(CURRENT_ITEM_KEY) as TokenItem | undefined;
  // The stored name is out of date if its own write failed.
  for (const item of storedItem ? [storedItem, getOtherItem(storedItem)] : []) {
    if (await secureStore.hasItem(item)) {
      return item;
    }
  }
  return undefined;
}

export async function openTokenStore(
  { lifecycle, secureStore }: Pick<Platform, 'lifecycle' | 'secureStore'>,
  storage: JsonStorage,
): Promise<TokenStore> {
  const enqueueWrite = createTaskQueue();
  const tokensByAccount = new Map<string, AccountTokens>();
  /** The keychain's tokens for these accounts are older than this launch's changes. */
  const changedAccountKeys = new Set<string>();
  let currentItem = await findCurrentItem(secureStore, storage);
  let isLocked = currentItem !== undefined;
  let hasUnsavedChanges = false;
  let hasObsoleteItems = true;

  async function writeNextItem(): Promise<void> {
    const nextItem = getOtherItem(currentItem);
    const json = JSON.stringify(Object.fromEntries(tokensByAccount));
    hasUnsavedChanges = false;
    try {
      await secureStore.writeItem(nextItem, json, 'userPresence');
    } catch {
      hasUnsavedChanges = true;
      return;
    }
    currentItem = nextItem;
    hasObsoleteItems = true;
    if (!storage.writeValue(CURRENT_ITEM_KEY, nextItem)) {
      hasUnsavedChanges = true;
    }
  }

  async function deleteObsoleteItems(): Promise<void> {
    const obsoleteItems = TOKEN_ITEMS.filter((item) => item !== currentItem);
    const results = await Promise.allSettled(
      obsoleteItems.map((item) => secureStore.deleteItem(item)),
    );
    hasObsoleteItems = results.some(({ status }) => status === 'rejected');
  }

  /** A step that fails leaves its flag set, and the next lifecycle change retries it. */
  async function syncKeychain(): Promise<void> {
    if (hasUnsavedChanges && !isLocked) {
      if (tokensByAccount.size === 0) {
        currentItem = undefined;
        hasUnsavedChanges = false;
        hasObsoleteItems = true;
      } else if (lifecycle.getState() === 'active') {
        // Adding a protected item fails while the phone is locked. Deleting one does not.
        await writeNextItem();
      }
    }
    if (hasObsoleteItems) {
      await deleteObsoleteItems();
    }
  }

  const scheduleSync = (): void => void enqueueWrite(syncKeychain);

  function scheduleSave(): void {
    hasUnsavedChanges = true;
    scheduleSync();
  }

  /** A corrupt item yields no tokens, so each account signs in again instead of staying locked. */
  function loadTokens(json: string, accountKeys: readonly string[]): void {
    const storedTokens = (parseJson(json) ?? {}) as Record<string, AccountTokens>;
    isLocked = false;
    for (const [accountKey, tokens] of Object.entries(storedTokens)) {
      if (accountKeys.includes(accountKey) && !changedAccountKeys.has(accountKey)) {
        tokensByAccount.set(accountKey, tokens);
      } else {
        hasUnsavedChanges = true;
      }
    }
    scheduleSync();
  }

  lifecycle.subscribe(scheduleSync);
  scheduleSync();

  return {
    isLocked: () => isLocked,

    async unlock(promptReason, accountKeys) {
      try {
        const json =
          currentItem && (await secureStore.readProtectedItem(currentItem, promptReason));
        if (json === undefined) {
          return 'itemMissing';
        }
        // Another unlock, or deleteAllTokens, may have finished while the prompt was open.
        if (isLocked) {
          loadTokens(json, accountKeys);
        }
        return 'passed';
      } catch (error) {
        return classifyPromptError(error);
      }
    },

    getTokens: (accountKey) => tokensByAccount.get(accountKey),

    setTokens(accountKey, tokens) {
      tokensByAccount.set(accountKey, tokens);
      changedAccountKeys.add(accountKey);
      scheduleSave();
    },

    deleteTokens(accountKey) {
      tokensByAccount.delete(accountKey);
      changedAccountKeys.add(accountKey);
      scheduleSave();
    },

    deleteAllTokens() {
      tokensByAccount.clear();
      isLocked = false;
      scheduleSave();
    },
  };
}
