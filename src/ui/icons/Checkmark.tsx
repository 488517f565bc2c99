import type { ReactElement } from 'react';
import { useTheme } from '../theme/theme';
import { Icon } from './Icon';

/** The mark of a row that can be selected together with others. */
export function Checkmark({ isChecked }: { isChecked: boolean }): ReactElement {
  const { colors } = useTheme();
  return isChecked ? (
    <Icon name="checkmarkCircleFilled" size={28} color={colors.brandText} />
  ) : (
    <Icon name="circle" size={28} color={colors.textDisabled} />
  );
}
