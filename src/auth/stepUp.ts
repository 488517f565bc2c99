import { createTaskQueue } from '../lib/taskQueue';
import { SecureStoreError, type SecureStore } from '../platform/secureStore';

/** `itemMissing` means that iOS deleted the keychain item, as it does with the passcode. */
export type StepUpResult = 'passed' | 'cancelled' | 'failed' | 'itemMissing';

/** Shows a biometric or passcode prompt. Every call gets a prompt of its own. */
export type VerifyUser = (promptReason: string) => Promise<StepUpResult>;

export interface StepUp {
  /** Writes the keychain item that verifyUser reads, unless it exists. */
  ensureItem(): Promise<void>;
  verifyUser: VerifyUser;
}

export const STEP_UP_ITEM = 'stepUp';
const STEP_UP_VALUE = 'userPresent';

export function classifyPromptError(error: unknown): StepUpResult {
  const isCancelled = error instanceof SecureStoreError && error.code === 'promptCancelled';
  return isCancelled ? 'cancelled' : 'failed';
}

export function createStepUp(secureStore: SecureStore): StepUp {
  const enqueuePrompt = createTaskQueue();

  return {
    async ensureItem() {
      if (!(await secureStore.hasItem(STEP_UP_ITEM))) {
        await secureStore.writeItem(STEP_UP_ITEM, STEP_UP_VALUE, 'userPresence');
      }
    },

    async verifyUser(promptReason) {
      try {
        const value = await enqueuePrompt(() =>
          secureStore.readProtectedItem(STEP_UP_ITEM, promptReason),
        );
        return value === STEP_UP_VALUE ? 'passed' : 'itemMissing';
      } catch (error) {
        return classifyPromptError(error);
      }
    },
  };
}
