import type { ManagedPolicy } from '../../config/managedPolicy';

export const TIMEOUT_CHOICES_MINUTES = [1, 5, 15, 30];

export interface LockSettings {
  isLockEnabled: boolean;
  timeoutMinutes: number;
  hasCompletedSetup: boolean;
}

export const DEFAULT_LOCK_SETTINGS: LockSettings = {
  isLockEnabled: true,
  timeoutMinutes: 5,
  hasCompletedSetup: false,
};

/** Returns the user's choices as the managed policy restricts them. */
export function getEffectiveLockSettings(
  choices: LockSettings,
  policy: ManagedPolicy,
): LockSettings {
  return {
    isLockEnabled: choices.isLockEnabled || policy.isLockEnforced,
    timeoutMinutes: Math.min(choices.timeoutMinutes, policy.maxTimeoutMinutes ?? Infinity),
    hasCompletedSetup: choices.hasCompletedSetup || policy.isLockEnforced,
  };
}
