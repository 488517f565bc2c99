import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/stack';
import { useAccountServices, useIsOnline } from '../../session/serviceHooks';
import { Button, SPACING, SwitchRow, useToaster } from '../../ui';
import { formatCount } from '../../ui/format';
import { useUnlockMethod } from '../lock/useUnlockMethod';
import { DeactivationDialog } from './DeactivationDialog';
import { isCancellation } from './deactivationItems';
import { DeactivationList } from './DeactivationList';
import { describePlannedItem } from './describeDeactivation';
import { useDeactivation } from './useDeactivation';
import { useDeactivationSelection, type DeactivationSelection } from './useDeactivationSelection';

const TEXTS = {
  all: {
    title: 'Deactivate all roles?',
    message: 'You’ll go back to standard access.',
    action: 'Deactivate all',
  },
  role: {
    title: 'Deactivate this role?',
    message: 'You can activate it again when you need it.',
    action: 'Deactivate',
  },
  request: {
    title: 'Cancel this request?',
    message: 'The role won’t be activated.',
    action: 'Cancel request',
  },
  none: {
    title: 'Nothing to deactivate',
    message: 'Check Active for the latest state.',
    action: 'Deactivate',
  },
};

function selectTexts(selection: DeactivationSelection): typeof TEXTS.all {
  const { items, isDeactivateAll, includesOthers, otherRoleCount } = selection;
  if (items.length === 0) {
    return TEXTS.none;
  }
  if (otherRoleCount > 0 && !includesOthers) {
    return { ...TEXTS.all, message: 'Your roles in other organisations won’t change.' };
  }
  if (isDeactivateAll) {
    return TEXTS.all;
  }
  return items.every(isCancellation) ? TEXTS.request : TEXTS.role;
}

export function DeactivateDialog({ navigation, route }: ScreenProps<'Deactivate'>): ReactElement {
  const deactivation = useDeactivation();
  const isOnline = useIsOnline(useAccountServices().networkMonitor);
  const { showToast } = useToaster();
  const unlockMethod = useUnlockMethod();
  const selection = useDeactivationSelection(route.params);
  const { items, isDeactivateAll, otherRoleCount } = selection;
  const texts = selectTexts(selection);
  const { title, message, action } = texts;
  // For one request, the title already says what will happen.
  const describeItem = texts === TEXTS.request ? undefined : describePlannedItem;

  function closeWithToast(): void {
    const roleName = items[0]?.card.role.displayName ?? 'Role';
    const toastTitle = items.every(isCancellation)
      ? 'Request cancelled'
      : `${roleName} deactivated`;
    showToast({ tone: 'success', icon: 'shieldCheckmarkFilled', title: toastTitle });
    navigation.goBack();
  }

  return (
    <DeactivationDialog
      deactivation={deactivation}
      confirmation={{
        heading: { icon: 'shieldDismissFilled', tint: 'danger', title, message },
        body: (
          <>
            {otherRoleCount > 0 && (
              <View style={styles.fullWidthRow}>
                <SwitchRow
                  title="Include every organisation"
                  subtitle={`${formatCount(otherRoleCount, 'role')} elsewhere`}
                  isOn={selection.includesOthers}
                  onChange={selection.setIncludesOthers}
                />
              </View>
            )}
            <DeactivationList items={items} describeItem={describeItem} />
          </>
        ),
        buttons: (
          <Button
            label={action}
            icon={unlockMethod.icon}
            appearance="danger"
            isBusy={deactivation.phase === 'verifying'}
            isDisabled={items.length === 0 || !isOnline}
            onPress={() =>
              deactivation.startDeactivation(items, {
                isDeactivateAll,
                onAllDropped: isDeactivateAll ? undefined : closeWithToast,
              })
            }
          />
        ),
      }}
    />
  );
}

const styles = StyleSheet.create({
  fullWidthRow: { marginHorizontal: -SPACING.l },
});
