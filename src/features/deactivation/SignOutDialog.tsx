import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/stack';
import { useIsOnline, useServices } from '../../session/serviceHooks';
import { Button } from '../../ui';
import { useUnlockMethod } from '../lock/useUnlockMethod';
import { useOrganisationSummaries } from '../organisations/useOrganisationSummaries';
import { DeactivationDialog } from './DeactivationDialog';
import { listDeactivationItems } from './deactivationItems';
import { DeactivationList } from './DeactivationList';
import { describePlannedItem } from './describeDeactivation';
import { useDeactivation } from './useDeactivation';

const SIGN_OUT_TEXTS = {
  icon: 'signOutFilled',
  question: 'Sign out of',
  consequence: 'Your sign-in, cached roles and reminders are removed from this iPhone.',
  action: 'Sign out',
  deactivateFirst: 'Deactivate, then sign out',
  actAnyway: 'Sign out anyway',
} as const;

const REMOVAL_TEXTS = {
  icon: 'deleteFilled',
  question: 'Remove',
  consequence: 'Its sign-in, favourites and presets are deleted from this iPhone.',
  action: 'Remove',
  deactivateFirst: 'Deactivate, then remove',
  actAnyway: 'Remove anyway',
} as const;

/** Signing out does not end an activation, so this offers to deactivate first. */
export function SignOutDialog({ navigation, route }: ScreenProps<'SignOut'>): ReactElement {
  const { organisationId, removesOrganisation } = route.params;
  const { platform, sessionManager } = useServices();
  const isOnline = useIsOnline(platform.networkMonitor);
  const deactivation = useDeactivation();
  const unlockMethod = useUnlockMethod();
  const summary = useOrganisationSummaries().find(
    ({ organisation }) => organisation.id === organisationId,
  );
  const items = summary ? listDeactivationItems(summary) : [];
  const isVerifying = deactivation.phase === 'verifying';
  const texts = removesOrganisation ? REMOVAL_TEXTS : SIGN_OUT_TEXTS;
  const title = `${texts.question} ${summary?.name ?? ''}?`;

  function signOut(): void {
    navigation.popToTop();
    (removesOrganisation ? sessionManager.removeOrganisation : sessionManager.signOut)(
      organisationId,
    );
  }

  const actAnywayButton = (
    <Button
      label={texts.actAnyway}
      appearance="dangerTinted"
      isDisabled={isVerifying}
      onPress={signOut}
    />
  );
  const plainConfirmation = {
    heading: {
      icon: texts.icon,
      tint: 'danger',
      title,
      message: `${texts.consequence} The audit log stays.`,
    },
    body: null,
    buttons: <Button label={texts.action} appearance="danger" onPress={signOut} />,
  } as const;
  const elevatedConfirmation = {
    heading: {
      icon: 'shieldErrorFilled',
      tint: 'warning',
      title,
      message: isOnline
        ? 'These roles stay active unless deactivated.'
        : 'These roles stay active. Connect to the internet to deactivate them first.',
    },
    body: <DeactivationList items={items} describeItem={describePlannedItem} />,
    buttons: (
      <>
        <Button
          label={texts.deactivateFirst}
          icon={unlockMethod.icon}
          isBusy={isVerifying}
          isDisabled={!isOnline}
          onPress={() =>
            deactivation.startDeactivation(items, { isDeactivateAll: true, onAllDropped: signOut })
          }
        />
        {actAnywayButton}
      </>
    ),
  } as const;

  return (
    <DeactivationDialog
      deactivation={deactivation}
      confirmation={items.length > 0 ? elevatedConfirmation : plainConfirmation}
      resultButtons={actAnywayButton}
    />
  );
}
