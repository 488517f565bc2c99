import memoize from 'lodash/memoize';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseClientId, parseTenantId, type TenantConfig } from '../../config/tenantConfig';
import { memoizeByOwner } from '../../lib/memoizeByOwner';
import type { CoreServices } from '../../session/coreServices';
import { useServices, useSessionState } from '../../session/serviceHooks';
import { useFieldFocus, type FieldFocus } from '../../ui';

export type IdField = 'clientId' | 'tenantId';

interface SetupDraft {
  /** The IDs hold the text as it was typed. Edits survive closing the form and the lock. */
  edits: Partial<TenantConfig>;
  /** The fields whose errors are shown. */
  checkedFields: readonly IdField[];
  /** True when the form opened with edits that were left unsaved earlier. */
  isRestored: boolean;
}

export interface SetupForm extends Pick<SetupDraft, 'isRestored'> {
  /** Absent for a new organisation. */
  organisationId?: string;
  values: TenantConfig;
  managedConfig: Partial<TenantConfig>;
  errors: Partial<Record<IdField, string>>;
  hasErrors: boolean;
  fieldFocus: FieldFocus<IdField>;
  updateValues(changes: Partial<TenantConfig>): void;
  discardEdits(): void;
  checkField(field: IdField): void;
  /** Returns the normalized config, or shows the errors and returns undefined. */
  submitForm(): TenantConfig | undefined;
}

const EMPTY_CONFIG: TenantConfig = {
  clientId: '',
  tenantId: '',
  cloudId: 'global',
  usesRegisteredPermissions: false,
};

const EMPTY_DRAFT: SetupDraft = { edits: {}, checkedFields: [], isRestored: false };

const getDraftStoreCache = memoizeByOwner(() =>
  memoize<(organisationId?: string) => StoreApi<SetupDraft>>(() => createStore(() => EMPTY_DRAFT)),
);

/** Each organisation has its own draft, and so has the new one. */
function getDraftStore(services: CoreServices, organisationId?: string): StoreApi<SetupDraft> {
  return getDraftStoreCache(services)(organisationId);
}

/** Call before opening the form. It clears the draft's errors, and keeps its edits. */
export function openSetupDraft(services: CoreServices, organisationId?: string): void {
  getDraftStore(services, organisationId).setState(({ edits }) => ({
    checkedFields: [],
    isRestored: Object.keys(edits).length > 0,
  }));
}

export function useSetupForm(
  managedConfig: Partial<TenantConfig>,
  organisationId?: string,
): SetupForm {
  const services = useServices();
  const { sessions } = useSessionState();
  const fieldFocus = useFieldFocus<IdField>();
  const draftStore = getDraftStore(services, organisationId);
  const { edits, checkedFields, isRestored } = useStore(draftStore);
  const session = sessions.find(({ organisation }) => organisation.id === organisationId);
  const values = { ...(session?.organisation.config ?? EMPTY_CONFIG), ...edits, ...managedConfig };
  const results = {
    clientId: parseClientId(values.clientId),
    tenantId: parseTenantId(values.tenantId),
  };
  const errors = Object.fromEntries(checkedFields.map((field) => [field, results[field].error]));
  const discardEdits = (): void => draftStore.setState(EMPTY_DRAFT);

  return {
    organisationId,
    values,
    managedConfig,
    errors,
    hasErrors: Object.values(errors).some(Boolean),
    fieldFocus,
    isRestored,
    discardEdits,
    updateValues: (changes) => draftStore.setState({ edits: { ...edits, ...changes } }),
    checkField: (field) =>
      draftStore.setState((draft) => ({ checkedFields: [...draft.checkedFields, field] })),

    submitForm() {
      const { clientId, tenantId } = results;
      if (clientId.error !== undefined || tenantId.error !== undefined) {
        draftStore.setState({ checkedFields: ['clientId', 'tenantId'] });
        services.platform.haptics.playFeedback('error');
        fieldFocus.focusFirstInvalidField({ clientId: clientId.error, tenantId: tenantId.error });
        return undefined;
      }
      discardEdits();
      return { ...values, clientId: clientId.value, tenantId: tenantId.value };
    },
  };
}
