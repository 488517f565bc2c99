import { SecureStoreError, type SecureStore } from '../../src/platform/secureStore';
import type { AppProcess } from './appProcess';

export function createFakeSecureStore({ device, callNative, waitUntil }: AppProcess): SecureStore {
  /** Like Face ID, the prompt makes the app inactive while it is open. */
  async function showPrompt(itemName: string, promptReason: string): Promise<void> {
    if (device.getState().appState === 'background') {
      throw new SecureStoreError(itemName, 'inaccessible');
    }
    device.promptReasons.push(promptReason);
    device.setState({ appState: 'inactive' });
    await waitUntil((state) => state.promptResult !== 'wait' || state.appState === 'background');

    const { appState, promptResult } = device.getState();
    if (appState === 'inactive') {
      device.setState({ appState: 'active' });
    }
    if (promptResult !== 'pass') {
      const code = promptResult === 'fail' ? 'promptFailed' : 'promptCancelled';
      throw new SecureStoreError(itemName, code);
    }
  }

  const deleteItem = (name: string): Promise<void> =>
    callNative(() => {
      if (device.keychain.delete(name)) {
        device.onWrite?.();
      }
    });

  return {
    deleteItem,

    hasItem: (name) => callNative(() => device.keychain.has(name)),

    readItem: (name) =>
      callNative(() => {
        const item = device.keychain.get(name);
        if (item?.protection === 'userPresence' || device.getState().failsKeychainReads) {
          throw new SecureStoreError(name, 'inaccessible');
        }
        return item?.value;
      }),

    readProtectedItem: (name, promptReason) =>
      callNative(async () => {
        const item = device.keychain.get(name);
        if (item?.protection === 'userPresence') {
          await showPrompt(name, promptReason);
        }
        return item?.value;
      }),

    async writeItem(name, value, protection) {
      // react-native-keychain deletes before it adds.
      await deleteItem(name);
      await callNative(() => {
        const { appState, unlockMethod, failsKeychainWrites } = device.getState();
        const canProtect = appState !== 'background' && unlockMethod !== 'none';
        if (failsKeychainWrites || (protection === 'userPresence' && !canProtect)) {
          throw new SecureStoreError(name, 'inaccessible');
        }
        device.keychain.set(name, { value, protection });
        device.onWrite?.();
      });
    },
  };
}
