import { use, type ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../theme/theme';
import { UserActivityContext } from '../userActivity';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'subtitleIcon' | 'isDisabled'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({
  isOn,
  isDisabled,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const recordActivity = use(UserActivityContext);
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          disabled={isDisabled}
          trackColor={{ true: colors.brand, false: colors.stroke }}
          thumbColor={colors.white}
          onValueChange={(value) => {
            recordActivity();
            onChange(value);
          }}
        />
      }
    />
  );
}
