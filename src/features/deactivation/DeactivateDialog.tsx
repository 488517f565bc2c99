import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Routes } from '../../navigation/routes';
import type { ScreenProps } from '../../navigation/stack';
import { useAccountServices, useRoleCards } from '../../session/serviceHooks';
import { Button, SPACING, SwitchRow, useToaster } from '../../ui';
import { formatCount } from '../../ui/format';
import { useUnlockMethod } from '../lock/useUnlockMethod';
import { useOrganisationSummaries } from '../organisations/useOrganisationSummaries';
import { useOrganisationName } from '../organisations/useOrganisationName';
import { DeactivationDialog } from './DeactivationDialog';
import { isCancellation, listDeactivationItems, type DeactivationItem } from './deactivationItems';
import { DeactivationList } from './DeactivationList';
import { describePlannedItem } from './describeDeactivation';
import { useDeactivation } from './useDeactivation';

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

function selectTexts(
  items: readonly DeactivationItem[],
  isDeactivateAll: boolean,
): typeof TEXTS.all {
  if (items.length === 0) {
    return TEXTS.none;
  }
  if (isDeactivateAll) {
    return TEXTS.all;
  }
  return items.every(isCancellation) ? TEXTS.request : TEXTS.role;
}

function isSelected({ card }: DeactivationItem, selection: Routes['Deactivate']): boolean {
  const localId = 'localId' in card ? card.localId : undefined;
  return !selection || (card.role.key === selection.roleKey && localId === selection.localId);
}

export function DeactivateDialog({ navigation, route }: ScreenProps<'Deactivate'>): ReactElement {
  const deactivation = useDeactivation();
  const account = useAccountServices();
  const { showToast } = useToaster();
  const unlockMethod = useUnlockMethod();
  const [includesOthers, setIncludesOthers] = useState(false);
  const isDeactivateAll = route.params === undefined;

  const ownItems = listDeactivationItems(account, useOrganisationName(), useRoleCards());
  const otherItems = useOrganisationSummaries().flatMap(({ accountServices, name, cards }) =>
    accountServices && accountServices !== account && cards
      ? listDeactivationItems(accountServices, name, cards)
      : [],
  );
  const items = [
    ...ownItems.filter((item) => isSelected(item, route.params)),
    ...(includesOthers ? otherItems : []),
  ];
  const { title, message, action } = selectTexts(items, isDeactivateAll);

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
            {isDeactivateAll && otherItems.length > 0 && (
              <View style={styles.fullWidthRow}>
                <SwitchRow
                  title="Include every organisation"
                  subtitle={`${formatCount(otherItems.length, 'role')} elsewhere`}
                  isOn={includesOthers}
                  onChange={setIncludesOthers}
                />
              </View>
            )}
            <DeactivationList items={items} describeItem={describePlannedItem} />
          </>
        ),
        buttons: (
          <Button
            label={action}
            icon={unlockMethod.icon}
            appearance="danger"
            isBusy={deactivation.phase === 'verifying'}
            isDisabled={items.length === 0}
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
