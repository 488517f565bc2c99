import unionBy from 'lodash/unionBy';
import xorBy from 'lodash/xorBy';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Role } from '../../directory/roles';
import { defineRouteStore } from '../../navigation/routeStore';
import { buildRoleCard } from '../../roleRequests/cards/deriveRoleCards';
import { useAccountServices, useServices } from '../../session/serviceHooks';
import {
  Checkmark,
  FieldLabel,
  SearchField,
  SPACING,
  Text,
  Touchable,
  useFieldVisibility,
} from '../../ui';
import { describeScope } from '../roleDisplay/describeRole';
import { RoleHeading } from '../roleDisplay/RoleHeading';
import { searchRoles } from '../roles/eligible/searchRoles';

interface PresetRolePickerProps {
  selectedRoles: readonly Role[];
  /** Scrolls the picker into view. The sheet shows the text, because the picker is taller than it. */
  error?: string;
  onChange: (roles: readonly Role[]) => void;
}

/** The picker is part of a scrolling form, so it is kept short instead of being virtualized. */
const MAX_UNSELECTED_ROW_COUNT = 20;

const useSearchStore = defineRouteStore({ searchText: '' });

export function PresetRolePicker({
  selectedRoles,
  error,
  onChange,
}: PresetRolePickerProps): ReactElement {
  const { catalog, metadataStore } = useAccountServices();
  const { haptics } = useServices().platform;
  const listsByKind = useStore(catalog.listStore);
  const metadata = useStore(metadataStore);
  const searchStore = useSearchStore();
  const { searchText } = useStore(searchStore);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const pickerRef = useFieldVisibility(isSearchFocused, error);
  // The roles selected at the start come first, and rows keep their position when toggled.
  const [initialRoles] = useState(selectedRoles);
  const eligibleRoles = useMemo(
    () =>
      Object.values(listsByKind).flatMap((lists) => lists.eligibleRoles.map(({ role }) => role)),
    [listsByKind],
  );
  const cards = useMemo(() => {
    const roles = unionBy(initialRoles, eligibleRoles, selectedRoles, 'key');
    return roles.map((role) => buildRoleCard(role, metadata));
  }, [eligibleRoles, initialRoles, metadata, selectedRoles]);

  const isSelected = (role: Role): boolean => selectedRoles.some(({ key }) => key === role.key);
  const isEligible = (role: Role): boolean => eligibleRoles.some(({ key }) => key === role.key);
  const matchingCards = searchRoles(cards, searchText);
  const visibleCards = matchingCards.filter(
    ({ role }, index) => index < initialRoles.length + MAX_UNSELECTED_ROW_COUNT || isSelected(role),
  );
  const hiddenCount = matchingCards.length - visibleCards.length;

  function toggleRole(role: Role): void {
    haptics.playFeedback('selection');
    onChange(xorBy(selectedRoles, [role], 'key'));
  }

  return (
    <View ref={pickerRef} collapsable={false} style={styles.picker}>
      <FieldLabel label="Roles" hint={`${selectedRoles.length} selected`} />
      <SearchField
        label="Find a role"
        value={searchText}
        onChangeText={(text) => searchStore.setState({ searchText: text })}
        onFocusChange={setIsSearchFocused}
      />
      {visibleCards.map((card) => (
        <Touchable
          key={card.role.key}
          role="checkbox"
          aria-checked={isSelected(card.role)}
          style={styles.row}
          onPress={() => toggleRole(card.role)}
        >
          <RoleHeading
            role={card.role}
            caption={describeScope(card)}
            note={isEligible(card.role) ? undefined : 'No longer eligible'}
            noteColor="warning"
            mark={<Checkmark isChecked={isSelected(card.role)} />}
          />
        </Touchable>
      ))}
      {(hiddenCount > 0 || visibleCards.length === 0) && (
        <Text variant="caption1" color="textSecondary" isCentered>
          {hiddenCount > 0 ? `Search to find ${hiddenCount} more.` : 'No matching roles'}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.s },
  row: { paddingVertical: SPACING.xs },
});
