import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { toAuthFailure, type AuthFailure } from '../../auth/authError';
import { GROUP_PERMISSIONS } from '../../auth/entra/registration';
import { defineRouteStore } from '../../navigation/routeStore';
import { useAppNavigation } from '../../navigation/stack';
import { listElevatedCards } from '../../roleRequests/cards/roleCards';
import { useAccountServices, useRoleCards } from '../../session/serviceHooks';
import { ListRow, ListSection, Notice, SwitchRow } from '../../ui';
import { describeAuthFailure } from '../errors/describeAuthFailure';

const useConsentStore = defineRouteStore<{ isRequesting: boolean; failure?: AuthFailure }>({
  isRequesting: false,
});

/** The Settings section for the current account's presets and PIM for Groups. */
export function RoleSettings(): ReactElement {
  const navigation = useAppNavigation();
  const { catalog, groupSettingStore, setGroupsEnabled } = useAccountServices();
  const { areGroupsEnabled } = useStore(groupSettingStore);
  const readFailure = useStore(catalog.failureStore).group;
  const consentStore = useConsentStore();
  const { isRequesting, failure } = useStore(consentStore);
  // Turning groups off would hide a privilege that the user still holds.
  const holdsGroup = listElevatedCards(useRoleCards()).some(
    ({ role }) => role.target.kind === 'group',
  );
  // Microsoft's "Need admin approval" page can only be closed, which reads as a cancellation.
  const lacksConsent =
    failure?.code === 'missingConsent' ||
    failure?.code === 'cancelled' ||
    readFailure?.code === 'missingConsent';

  async function changeSetting(isOn: boolean): Promise<void> {
    consentStore.setState({ isRequesting: isOn, failure: undefined });
    try {
      await setGroupsEnabled(isOn);
      consentStore.setState({ isRequesting: false });
    } catch (error) {
      consentStore.setState({ isRequesting: false, failure: toAuthFailure(error) });
    }
  }

  return (
    <>
      <ListSection title="Roles">
        <ListRow title="Presets" hasChevron onPress={() => navigation.navigate('Presets')} />
        <SwitchRow
          title="PIM for Groups"
          subtitle={
            holdsGroup
              ? 'Deactivate your groups to turn this off'
              : 'Eligible memberships and ownerships'
          }
          isOn={areGroupsEnabled || isRequesting}
          isDisabled={isRequesting || (areGroupsEnabled && holdsGroup)}
          onChange={(isOn) => void changeSetting(isOn)}
        />
      </ListSection>
      {lacksConsent && (
        <Notice
          tone="warning"
          title="Groups need admin consent"
          message={['Ask an administrator to grant this app:', ...GROUP_PERMISSIONS].join('\n')}
        />
      )}
      {!lacksConsent && failure && <Notice tone="danger" {...describeAuthFailure(failure)} />}
    </>
  );
}
