/** What can happen to an installation between two launches. Each function kills the app first. */
import { ENCRYPTION_KEY_ITEM } from '../../src/storage/openStorage';
import type { FakeDevice } from './fakeDevice';

/** A backup carries files, but no device-only keychain item. */
export function restoreBackup(device: FakeDevice): void {
  device.killApp?.();
  device.keychain.clear();
}

/** Deleting an app removes its files, but not its keychain items. */
export function reinstallApp(device: FakeDevice): void {
  device.killApp?.();
  device.storageFile = undefined;
}

export function replaceEncryptionKey(device: FakeDevice): void {
  device.killApp?.();
  device.keychain.set(ENCRYPTION_KEY_ITEM, {
    value: 'k'.repeat(32),
    protection: 'afterFirstUnlock',
  });
}

/** MMKV discards the contents of a file whose CRC does not match. */
export function corruptStorageFile(device: FakeDevice): void {
  device.killApp?.();
  device.storageFile?.values.clear();
}

export function replaceStoredValue(device: FakeDevice, key: string, text: string): void {
  device.killApp?.();
  device.storageFile?.values.set(key, text);
}
