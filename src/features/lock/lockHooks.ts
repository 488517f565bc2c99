import { useSelector } from '@xstate/react';
import { useStore } from 'zustand';
import { createRequiredContext } from '../../lib/createRequiredContext';
import { useManagedPolicy } from '../../session/serviceHooks';
import type { LockService } from './lockService';
import { getEffectiveLockSettings, type LockSettings } from './lockSettings';

export const [LockContext, useLockService] = createRequiredContext<LockService>('Lock');

export function useIsLocked(): boolean {
  return useSelector(useLockService().actor, (snapshot) => !snapshot.matches('unlocked'));
}

export function useLockSettings(): LockSettings {
  return getEffectiveLockSettings(useStore(useLockService().choiceStore), useManagedPolicy());
}
