import { createIosBiometrics, createIosSecureStore } from './iosKeychain';

/** The library cannot be imported without its native module. Each member equals its own name. */
const ENUM_STAND_IN = new Proxy({}, { get: (_target, memberName) => memberName });

let keychain;
let setPrivacyCoverSuppressed;
let secureStore;

const createNativeError = (code) => Object.assign(new Error('Keychain error'), { code });

beforeEach(() => {
  keychain = {
    ACCESSIBLE: ENUM_STAND_IN,
    ACCESS_CONTROL: ENUM_STAND_IN,
    BIOMETRY_TYPE: ENUM_STAND_IN,
    ERROR_CODE: ENUM_STAND_IN,
    getGenericPassword: jest.fn().mockResolvedValue({ password: 'value' }),
    setGenericPassword: jest.fn().mockResolvedValue({ storage: 'keychain' }),
    hasGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
  };
  setPrivacyCoverSuppressed = jest.fn();
  secureStore = createIosSecureStore(keychain, { setPrivacyCoverSuppressed });
});

test.each(['readItem', 'readProtectedItem'])('%s resolves the stored value', async (methodName) => {
  await expect(secureStore[methodName]('item', 'Reason')).resolves.toBe('value');
});

test.each(['readItem', 'readProtectedItem'])(
  '%s resolves undefined for a missing item',
  async (methodName) => {
    keychain.getGenericPassword.mockResolvedValue(false);

    await expect(secureStore[methodName]('item', 'Reason')).resolves.toBeUndefined();
  },
);

test('shows promptReason as the title of the prompt', async () => {
  await secureStore.readProtectedItem('item', 'Reason');

  expect(keychain.getGenericPassword).toHaveBeenCalledWith({
    service: 'item',
    authenticationPrompt: { title: 'Reason' },
  });
});

test.each([
  ['afterFirstUnlock', { accessible: 'AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY' }],
  [
    'userPresence',
    { accessible: 'WHEN_PASSCODE_SET_THIS_DEVICE_ONLY', accessControl: 'USER_PRESENCE' },
  ],
])('writes a device-bound item for the protection %s', async (protection, expectedOptions) => {
  await secureStore.writeItem('item', 'value', protection);

  expect(keychain.setGenericPassword).toHaveBeenCalledWith(expect.any(String), 'value', {
    ...expectedOptions,
    service: 'item',
  });
});

test.each([
  ['AUTH_CANCELED', 'promptCancelled'],
  ['AUTH_ERROR', 'promptFailed'],
  ['AUTH_INTERACTION_NOT_ALLOWED', 'inaccessible'],
  [undefined, 'inaccessible'],
])('maps the library error %s to %s', async (nativeCode, code) => {
  keychain.getGenericPassword.mockRejectedValue(createNativeError(nativeCode));

  await expect(secureStore.readProtectedItem('item', 'Reason')).rejects.toMatchObject({ code });
});

test.each([
  ['writeItem', 'setGenericPassword'],
  ['hasItem', 'hasGenericPassword'],
  ['deleteItem', 'resetGenericPassword'],
])('%s rejects with SecureStoreError when %s fails', async (methodName, libraryMethodName) => {
  keychain[libraryMethodName].mockRejectedValue(createNativeError('STORAGE_ACCESS_ERROR'));

  const result = secureStore[methodName]('item', 'value', 'userPresence');

  await expect(result).rejects.toMatchObject({ name: 'SecureStoreError', code: 'inaccessible' });
});

test('suppresses the privacy cover until a cancelled prompt has closed', async () => {
  keychain.getGenericPassword.mockRejectedValue(createNativeError('AUTH_CANCELED'));

  await Promise.allSettled([secureStore.readProtectedItem('item', 'Reason')]);

  expect(setPrivacyCoverSuppressed.mock.calls).toEqual([[true], [false]]);
});

test('keeps the privacy cover suppressed while a second prompt is pending', async () => {
  const firstRead = secureStore.readProtectedItem('item', 'First');
  keychain.getGenericPassword.mockReturnValue(new Promise(() => undefined));
  void secureStore.readProtectedItem('item', 'Second');

  await firstRead;

  expect(setPrivacyCoverSuppressed).toHaveBeenLastCalledWith(true);
});

test.each([
  [false, null, 'none'],
  [true, null, 'passcode'],
  [true, 'FACE_ID', 'faceId'],
  [true, 'TOUCH_ID', 'touchId'],
])(
  'with hasPasscode=%s and biometryType=%s, the unlock method is %s',
  async (hasPasscode, biometryType, expectedMethod) => {
    const biometrics = createIosBiometrics({
      ...keychain,
      isPasscodeAuthAvailable: async () => hasPasscode,
      getSupportedBiometryType: async () => biometryType,
    });

    await expect(biometrics.getUnlockMethod()).resolves.toBe(expectedMethod);
  },
);
