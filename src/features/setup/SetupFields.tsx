import { type ComponentProps, type ReactElement } from 'react';
import { CLOUDS } from '../../config/clouds';
import { useAppNavigation } from '../../navigation/stack';
import { ListRow, ListSection, TextField, UnsavedChangesNotice } from '../../ui';
import { MANAGED_LABEL, MANAGED_ROW_PROPS } from '../branding/managedLabel';
import { getPermissionSetName } from './PermissionChoiceSheet';
import type { IdField, SetupForm } from './setupDraft';

interface SetupFieldsProps {
  form: SetupForm;
  onSubmit: () => void;
}

export function SetupFields({ form, onSubmit }: SetupFieldsProps): ReactElement {
  const navigation = useAppNavigation();
  const { organisationId, values, managedConfig, fieldFocus } = form;
  const { usesRegisteredPermissions } = values;
  const isTenantManaged = 'tenantId' in managedConfig;

  function getFieldProps(field: IdField): Omit<ComponentProps<typeof TextField>, 'label'> {
    return {
      ref: fieldFocus.registerField(field),
      value: values[field],
      error: form.errors[field],
      readOnly: field in managedConfig,
      hint: field in managedConfig ? MANAGED_LABEL : undefined,
      isMonospace: true,
      autoCapitalize: 'none',
      autoComplete: 'off',
      autoCorrect: false,
      spellCheck: false,
      onChangeText: (text) => form.updateValues({ [field]: text }),
      onBlur() {
        if (values[field] !== '') {
          form.checkField(field);
        }
      },
    };
  }

  return (
    <>
      {form.isRestored && <UnsavedChangesNotice onDiscard={form.discardEdits} />}
      <TextField
        {...getFieldProps('clientId')}
        label="Client ID"
        placeholder="00000000-0000-0000-0000-000000000000"
        keyboardType="ascii-capable"
        returnKeyType={isTenantManaged ? 'done' : 'next'}
        submitBehavior="submit"
        onSubmitEditing={isTenantManaged ? onSubmit : () => fieldFocus.focusField('tenantId')}
      />
      <TextField
        {...getFieldProps('tenantId')}
        label="Tenant ID or domain"
        placeholder="contoso.onmicrosoft.com"
        keyboardType="url"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <ListSection>
        <ListRow
          title="Cloud"
          value={CLOUDS[values.cloudId].displayName}
          {...('cloudId' in managedConfig
            ? MANAGED_ROW_PROPS
            : {
                hasChevron: true,
                onPress: () => navigation.navigate('CloudChoice', { organisationId }),
              })}
        />
        <ListRow
          title="Permissions"
          value={getPermissionSetName(usesRegisteredPermissions)}
          {...('usesRegisteredPermissions' in managedConfig
            ? MANAGED_ROW_PROPS
            : {
                hasChevron: true,
                onPress: () => navigation.navigate('PermissionChoice', { organisationId }),
              })}
        />
        <ListRow
          title="How to register the app"
          hasChevron
          onPress={() => navigation.navigate('RegistrationHelp', { usesRegisteredPermissions })}
        />
      </ListSection>
    </>
  );
}
