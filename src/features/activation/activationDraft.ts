import isEqual from 'lodash/isEqual';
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

/** What the user has changed in one form. It survives closing the sheet and the lock. */
interface ActivationDraft {
  intent: ActivationIntent;
  edits: Partial<ActivationDetails>;
}

interface ActivationDrafts {
  /** That of the open sheet. */
  intent: ActivationIntent;
  drafts: readonly ActivationDraft[];
}

export const getActivationDraftStore = memoizeByOwner(() =>
  createStore<ActivationDrafts>(() => ({ intent: { roles: [] }, drafts: [] })),
);

export function findDraft({ intent, drafts }: ActivationDrafts): ActivationDraft | undefined {
  return drafts.find((draft) => isEqual(draft.intent, intent));
}

export function editDraft(
  account: AccountServices,
  intent: ActivationIntent,
  changes: Partial<ActivationDetails>,
): void {
  getActivationDraftStore(account).setState(({ drafts }) => {
    const draft = findDraft({ intent, drafts });
    const otherDrafts = drafts.filter((other) => other !== draft);
    return { drafts: [...otherDrafts, { intent, edits: { ...draft?.edits, ...changes } }] };
  });
}

/** Discards every draft that includes one of roles, so that no later form inherits its ticket. */
export function discardDrafts(account: AccountServices, roles: readonly Role[]): void {
  const roleKeys = roles.map(({ key }) => key);
  getActivationDraftStore(account).setState(({ drafts }) => ({
    drafts: drafts.filter(({ intent }) => !intent.roles.some(({ key }) => roleKeys.includes(key))),
  }));
}

export function useOpenActivation(): (intent: ActivationIntent) => void {
  const navigation = useAppNavigation();
  const account = useAccountServices();

  return (intent) => {
    if (intent.isRenewal) {
      // A policy that has become stricter then shows in the form, instead of refusing it.
      intent.roles.forEach(({ target }) => void account.refresher.refreshRole(target));
    }
    getActivationDraftStore(account).setState({ intent });
    navigation.navigate('Activate');
  };
}
