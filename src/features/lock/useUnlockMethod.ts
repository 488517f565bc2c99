import { useStore } from 'zustand';
import type { UnlockMethod } from '../../platform/device';
import { useServices } from '../../session/serviceHooks';
import type { IconName } from '../../ui';

interface UnlockMethodDisplay {
  /** Starts a sentence. */
  name: string;
  /** Continues a sentence. */
  phrase: string;
  icon: IconName;
}

const PASSCODE_DISPLAY = { name: 'Passcode', phrase: 'your passcode', icon: 'dialpad' } as const;

const DISPLAYS: Record<UnlockMethod, UnlockMethodDisplay> = {
  faceId: { name: 'Face ID', phrase: 'Face ID', icon: 'scanPerson' },
  touchId: { name: 'Touch ID', phrase: 'Touch ID', icon: 'fingerprint' },
  passcode: PASSCODE_DISPLAY,
  none: PASSCODE_DISPLAY,
};

export function useUnlockMethod(): UnlockMethodDisplay {
  return DISPLAYS[useStore(useServices().unlockMethodStore)];
}
