import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../session/serviceHooks';
import { Chip, MIN_TOUCH_TARGET, SPACING } from '../../../ui';
import { FILTER_NAMES, type FilterName } from './entryFilters';

interface FilterChipsProps {
  selectedName: FilterName;
  onSelect: (filterName: FilterName) => void;
}

export function FilterChips({ selectedName, onSelect }: FilterChipsProps): ReactElement {
  const { haptics } = useServices().platform;
  return (
    <View role="radiogroup" aria-label="Filter entries" style={styles.chips}>
      {FILTER_NAMES.map((filterName) => (
        <Chip
          key={filterName}
          label={filterName}
          isSelected={filterName === selectedName}
          isOnCanvas
          style={styles.chip}
          onPress={() => {
            haptics.playFeedback('selection');
            onSelect(filterName);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s },
  chip: { minWidth: MIN_TOUCH_TARGET },
});
