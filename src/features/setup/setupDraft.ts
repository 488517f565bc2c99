import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';
import { parseClientId, parseTenantId, type TenantConfig } from '../../config/tenantConfig';
import { memoizeByOwner } from '../../lib/memoizeByOwner';
import type { CoreServices } from '../../session/coreServices';
import { useServices } from '../../session/serviceHooks';

export type IdField = 'clientId' | 'tenantId';

/** The IDs hold the text as it was typed. */
interface SetupDraft extends TenantConfig {
  /** The fields whose errors are shown. */
  checkedFields: readonly IdField[];
}

export interface SetupForm {
  values: TenantConfig;
  managedConfig: Partial<TenantConfig>;
  errors: Partial<Record<IdField, string>>;
  hasErrors: boolean;
  updateValues(changes: Partial<TenantConfig>): void;
  checkField(field: IdField): void;
  /** Returns the normalized config, or shows the errors and returns undefined. */
  submitForm(): TenantConfig | undefined;
}

const EMPTY_DRAFT: SetupDraft = {
  clientId: '',
  tenantId: '',
  cloudId: 'global',
  usesRegisteredPermissions: false,
  checkedFields: [],
};

/** Shared by the form and its choice sheets. */
export const getSetupDraftStore = memoizeByOwner(() => createStore(() => EMPTY_DRAFT));

export function resetSetupDraft(services: CoreServices, config?: TenantConfig): void {
  getSetupDraftStore(services).setState({ ...EMPTY_DRAFT, ...config });
}

export function useSetupForm(managedConfig: Partial<TenantConfig>): SetupForm {
  const draftStore = getSetupDraftStore(useServices());
  const { checkedFields, ...draftValues } = useStore(draftStore);
  const values = { ...draftValues, ...managedConfig };
  const results = {
    clientId: parseClientId(values.clientId),
    tenantId: parseTenantId(values.tenantId),
  };
  const errors = Object.fromEntries(checkedFields.map((field) => [field, results[field].error]));

  return {
    values,
    managedConfig,
    errors,
    hasErrors: Object.values(errors).some(Boolean),
    updateValues: (changes) => draftStore.setState(changes),
    checkField: (field) => draftStore.setState({ checkedFields: [...checkedFields, field] }),

    submitForm() {
      const { clientId, tenantId } = results;
      if (clientId.error !== undefined || tenantId.error !== undefined) {
        draftStore.setState({ checkedFields: ['clientId', 'tenantId'] });
        return undefined;
      }
      draftStore.setState(EMPTY_DRAFT);
      return { ...values, clientId: clientId.value, tenantId: tenantId.value };
    },
  };
}
