import type * as KeychainLibrary from 'react-native-keychain';
import type { Biometrics } from '../device';
import { SecureStoreError, type SecureStore, type SecureStoreErrorCode } from '../secureStore';
import type { Spec } from './NativeDevice';

type Keychain = typeof KeychainLibrary;

/** The library requires an account name. Items are told apart by their service name. */
const ACCOUNT_NAME = 'RoleActivation';

export function createIosSecureStore(
  keychain: Keychain,
  nativeDevice: Pick<Spec, 'setPrivacyCoverSuppressed'>,
): SecureStore {
  const optionsByProtection = {
    afterFirstUnlock: { accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY },
    userPresence: {
      accessible: keychain.ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      accessControl: keychain.ACCESS_CONTROL.USER_PRESENCE,
    },
  };

  let pendingPromptCount = 0;

  function classifyError(error: unknown): SecureStoreErrorCode {
    const code = error instanceof Error && 'code' in error ? error.code : undefined;
    if (code === keychain.ERROR_CODE.AUTH_CANCELED) {
      return 'promptCancelled';
    }
    return code === keychain.ERROR_CODE.AUTH_ERROR ? 'promptFailed' : 'inaccessible';
  }

  function translateErrors<Result>(name: string, operation: Promise<Result>): Promise<Result> {
    return operation.catch((error: unknown) => {
      throw new SecureStoreError(name, classifyError(error), { cause: error });
    });
  }

  async function readPassword(
    name: string,
    options?: KeychainLibrary.GetOptions,
  ): Promise<string | undefined> {
    const item = await translateErrors(
      name,
      keychain.getGenericPassword({ ...options, service: name }),
    );
    return item ? item.password : undefined;
  }

  return {
    readItem: (name) => readPassword(name),

    async readProtectedItem(name, promptReason) {
      // The prompt makes the app inactive, which would otherwise show the privacy cover.
      nativeDevice.setPrivacyCoverSuppressed(true);
      pendingPromptCount += 1;
      try {
        return await readPassword(name, { authenticationPrompt: { title: promptReason } });
      } finally {
        pendingPromptCount -= 1;
        nativeDevice.setPrivacyCoverSuppressed(pendingPromptCount > 0);
      }
    },

    async writeItem(name, value, protection) {
      const options = { ...optionsByProtection[protection], service: name };
      await translateErrors(name, keychain.setGenericPassword(ACCOUNT_NAME, value, options));
    },

    hasItem: (name) => translateErrors(name, keychain.hasGenericPassword({ service: name })),

    async deleteItem(name) {
      await translateErrors(name, keychain.resetGenericPassword({ service: name }));
    },
  };
}

export function createIosBiometrics(keychain: Keychain): Biometrics {
  return {
    async getUnlockMethod() {
      if (!(await keychain.isPasscodeAuthAvailable())) {
        return 'none';
      }
      switch (await keychain.getSupportedBiometryType()) {
        case keychain.BIOMETRY_TYPE.FACE_ID:
          return 'faceId';
        case keychain.BIOMETRY_TYPE.TOUCH_ID:
          return 'touchId';
        default:
          return 'passcode';
      }
    },
  };
}
