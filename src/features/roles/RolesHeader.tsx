import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppNavigation } from '../../navigation/stack';
import {
  listElevatedCards,
  type ElevatedCard,
  type RoleCards,
} from '../../roleRequests/cards/roleCards';
import { useAccountServices, useRoleCards, useServices } from '../../session/serviceHooks';
import {
  Avatar,
  Icon,
  IconButton,
  MAX_BAR_TEXT_SCALE,
  SegmentedControl,
  SPACING,
  Text,
  Touchable,
  TouchArea,
  useTheme,
} from '../../ui';
import { useOrganisationName } from '../organisations/useOrganisationName';
import { getRolesViewStore, type Segment } from './rolesViewStore';

const NOT_STARTED_STATES: readonly ElevatedCard['state'][] = [
  'awaitingApproval',
  'scheduled',
  'cancelling',
];

/** Counts the roles that the user holds, or may hold, at this moment. */
function countHeldRoles(cards: RoleCards): number {
  const heldCards = listElevatedCards(cards).filter(
    ({ state }) => !NOT_STARTED_STATES.includes(state),
  );
  // A role has two cards while it renews.
  return new Set(heldCards.map(({ role }) => role.key)).size;
}

export function RolesHeader(): ReactElement {
  const { colors } = useTheme();
  const navigation = useAppNavigation();
  const { haptics } = useServices().platform;
  const accountServices = useAccountServices();
  const organisationName = useOrganisationName();
  const cards = useRoleCards();
  const viewStore = getRolesViewStore(accountServices);
  const selectedSegment = useStore(viewStore, ({ segment }) => segment);

  function selectSegment(segment: Segment): void {
    haptics.playFeedback('selection');
    viewStore.setState({ segment });
  }

  function openSwitcher(): void {
    navigation.navigate('Organisations');
  }

  return (
    <>
      <View style={styles.titleRow}>
        <TouchArea style={styles.identity} onPress={openSwitcher}>
          <Avatar name={accountServices.account.displayName} size={36} />
          <View style={styles.shrinkable}>
            <Text
              role="heading"
              variant="title2"
              color="onHeader"
              maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
            >
              Roles
            </Text>
            <Touchable
              aria-label={`Switch organisation, ${organisationName}`}
              style={styles.organisation}
              onPress={openSwitcher}
            >
              <Text
                variant="caption1"
                color="onHeader"
                numberOfLines={1}
                maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}
                style={styles.shrinkable}
              >
                {organisationName}
              </Text>
              <Icon name="chevronDown" size={14} color={colors.onHeader} />
            </Touchable>
          </View>
        </TouchArea>
        <IconButton
          icon="history"
          accessibilityLabel="Audit log"
          color="onHeader"
          onPress={() => navigation.navigate('AuditLog')}
        />
        <IconButton
          icon="settings"
          accessibilityLabel="Settings"
          color="onHeader"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <View style={styles.segments}>
        <SegmentedControl
          segments={[
            { value: 'active', label: 'Active', count: countHeldRoles(cards) },
            { value: 'eligible', label: 'Eligible', count: cards.eligible.length },
          ]}
          selectedValue={selectedSegment}
          onSelect={selectSegment}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: SPACING.xs,
    paddingLeft: SPACING.l,
    paddingRight: 6,
  },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.m },
  organisation: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  shrinkable: { flexShrink: 1 },
  segments: { paddingHorizontal: SPACING.l, paddingTop: SPACING.s, paddingBottom: SPACING.m },
});
