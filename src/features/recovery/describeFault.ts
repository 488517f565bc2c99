import { SecureStoreError } from '../../platform/secureStore';
import { StorageFaultError, type StorageFault } from '../../storage/storageFault';
import type { StatusMessageProps } from '../../ui';

export interface FaultDescription extends Pick<
  StatusMessageProps,
  'icon' | 'tint' | 'title' | 'message'
> {
  details?: string;
  /** True when trying again cannot help. */
  needsReset?: boolean;
}

const STORAGE_FAULTS: Record<StorageFault, FaultDescription> = {
  missingKey: {
    icon: 'keyFilled',
    tint: 'danger',
    title: 'Saved data can’t be unlocked',
    message:
      'Its key isn’t on this iPhone, which can happen after restoring a backup. Reset the app to sign in again.',
    needsReset: true,
  },
  unreadable: {
    icon: 'databaseFilled',
    tint: 'danger',
    title: 'Saved data can’t be read',
    message:
      'It’s damaged, or its key has changed. Nothing has been overwritten. Reset the app to sign in again.',
    needsReset: true,
  },
  newerFormat: {
    icon: 'appsFilled',
    tint: 'warning',
    title: 'Update the app',
    message:
      'A newer version saved the data on this iPhone. Install that version to keep it, or reset the app to sign in now.',
    needsReset: true,
  },
  unwritable: {
    icon: 'databaseFilled',
    tint: 'danger',
    title: 'Storage can’t be set up',
    message: 'This iPhone may be out of space. Free some up, then try again.',
  },
};

const KEYCHAIN_FAULT: FaultDescription = {
  icon: 'lockClosedFilled',
  tint: 'danger',
  title: 'The keychain isn’t available',
  message: 'The app needs it to open your saved data. Try again, or restart your iPhone.',
};

const UNEXPECTED_FAULT: FaultDescription = {
  icon: 'errorCircleFilled',
  tint: 'danger',
  title: 'Something went wrong',
  message: 'The app had to stop. Any roles you activated are still active. Try again to see them.',
};

export function describeFault(error: unknown): FaultDescription {
  if (error instanceof StorageFaultError) {
    return { ...STORAGE_FAULTS[error.fault], details: error.message };
  }
  if (error instanceof SecureStoreError) {
    return { ...KEYCHAIN_FAULT, details: error.message };
  }
  // No lock covers this screen, and the message of an unknown error could quote account data.
  return { ...UNEXPECTED_FAULT, details: error instanceof Error ? error.name : undefined };
}
