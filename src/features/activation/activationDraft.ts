import omit from 'lodash/omit';
import { createStore } from 'zustand/vanilla';
import type { ActivationDetails, Role } from '../../directory/roles';
import { memoizeByOwner } from '../../lib/memoizeByOwner';
import { useAppNavigation } from '../../navigation/stack';
import type { AccountServices } from '../../session/accountServices';
import { useAccountServices } from '../../session/serviceHooks';

/** What the Activate sheet was opened for. */
export interface ActivationIntent {
  roles: readonly Role[];
  isRenewal?: boolean;
  presetName?: string;
  initialValues?: Partial<ActivationDetails>;
  /** A duration that the service has refused for these roles. */
  refusedDurationMinutes?: number;
}

interface ActivationDrafts {
  intent: ActivationIntent;
  /** What the user has changed. It survives closing the sheet, a failure and the lock. */
  editsByDraftKey: Readonly<Record<string, Partial<ActivationDetails>>>;
}

export const getActivationDraftStore = memoizeByOwner(() =>
  createStore<ActivationDrafts>(() => ({ intent: { roles: [] }, editsByDraftKey: {} })),
);

export function getDraftKey({ roles, presetName }: ActivationIntent): string {
  return JSON.stringify([presetName, ...roles.map(({ key }) => key)]);
}

export function editDraft(
  account: AccountServices,
  intent: ActivationIntent,
  changes: Partial<ActivationDetails>,
): void {
  const draftKey = getDraftKey(intent);
  getActivationDraftStore(account).setState(({ editsByDraftKey }) => ({
    editsByDraftKey: {
      ...editsByDraftKey,
      [draftKey]: { ...editsByDraftKey[draftKey], ...changes },
    },
  }));
}

export function discardDraft(account: AccountServices, intent: ActivationIntent): void {
  getActivationDraftStore(account).setState(({ editsByDraftKey }) => ({
    editsByDraftKey: omit(editsByDraftKey, [getDraftKey(intent)]),
  }));
}

export function useOpenActivation(): (intent: ActivationIntent) => void {
  const navigation = useAppNavigation();
  const account = useAccountServices();

  return (intent) => {
    if (intent.isRenewal) {
      // A policy that has become stricter must be known before the role is given up.
      void account.refresher.refreshAll();
    }
    getActivationDraftStore(account).setState({ intent });
    navigation.navigate('Activate');
  };
}
