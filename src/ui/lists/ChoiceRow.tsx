import type { ReactElement } from 'react';
import { Icon } from '../icons/Icon';
import { useTheme } from '../theme/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends ListRowProps {
  isSelected: boolean;
  onPress: () => void;
}

/** One of a set of exclusive choices. */
export function ChoiceRow({ isSelected, ...rowProps }: ChoiceRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      titleColor={rowProps.isDisabled ? 'textDisabled' : 'text'}
      trailing={isSelected && <Icon name="checkmark" size={20} color={colors.brandText} />}
      {...rowProps}
    />
  );
}
