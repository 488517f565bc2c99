import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { toAuthFailure, type AuthFailure } from '../../auth/authError';
import { GROUP_PERMISSIONS } from '../../auth/entra/registration';
import { defineRouteStore } from '../../navigation/routeStore';
import { useAppNavigation } from '../../navigation/stack';
import { listElevatedCards } from '../../roleRequests/cards/roleCards';
import { useAccountServices, useIsOnline, useRoleCards } from '../../session/serviceHooks';
import { ListRow, ListSection, Notice, SwitchRow } from '../../ui';
import { describeAuthFailure } from '../errors/describeAuthFailure';

const useConsentStore = defineRouteStore<{ isRequesting: boolean; failure?: AuthFailure }>({
  isRequesting: false,
});

/** A zero-width space after each full stop lets a long name wrap there instead of inside a word. */
const PERMISSION_LINES = GROUP_PERMISSIONS.map((name) => `• ${name.replaceAll('.', '.\u200b')}`);

function GroupFailureNotice({ failure }: { failure: AuthFailure }): ReactElement {
  if (failure.code !== 'missingConsent' && failure.code !== 'cancelled') {
    return <Notice tone="danger" {...describeAuthFailure(failure)} />;
  }
  // Microsoft's "Need admin approval" page can only be closed, which reads as a cancellation.
  const introduction =
    failure.code === 'cancelled'
      ? 'Sign-in was cancelled. If Microsoft asked for approval, ask an administrator to grant this app:'
      : 'Ask an administrator to grant this app:';
  return (
    <Notice
      tone="warning"
      title="Groups need admin consent"
      message={[introduction, ...PERMISSION_LINES].join('\n')}
    />
  );
}

function describeGroupSetting(holdsGroup: boolean, hasFailed: boolean): string {
  if (holdsGroup) {
    return 'Deactivate your groups to turn this off';
  }
  // The notice can be scrolled out of view while the switch is visible.
  return hasFailed
    ? 'Unavailable. See below for what to do'
    : 'Eligible memberships and ownerships';
}

/** The Settings section for the current account's presets and PIM for Groups. */
export function RoleSettings(): ReactElement {
  const navigation = useAppNavigation();
  const { catalog, groupSettingStore, networkMonitor, setGroupsEnabled } = useAccountServices();
  const isOnline = useIsOnline(networkMonitor);
  const { areGroupsEnabled } = useStore(groupSettingStore);
  const readFailure = useStore(catalog.failureStore).group;
  const consentStore = useConsentStore();
  const { isRequesting, failure: signInFailure } = useStore(consentStore);
  // Consent can be withdrawn after groups have been turned on.
  const failure: AuthFailure | undefined =
    readFailure?.code === 'missingConsent' ? { code: 'missingConsent' } : signInFailure;
  // Turning groups off would hide a privilege that the user still holds.
  const holdsGroup = listElevatedCards(useRoleCards()).some(
    ({ role }) => role.target.kind === 'group',
  );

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
          subtitle={describeGroupSetting(holdsGroup, failure !== undefined)}
          subtitleIcon={failure && 'warning'}
          isOn={areGroupsEnabled || isRequesting}
          isDisabled={isRequesting || (areGroupsEnabled ? holdsGroup : !isOnline)}
          onChange={(isOn) => void changeSetting(isOn)}
        />
      </ListSection>
      {failure && <GroupFailureNotice failure={failure} />}
    </>
  );
}
