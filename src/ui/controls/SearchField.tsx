import { use, type ReactElement } from 'react';
import { TextInput, View } from 'react-native';
import { Icon } from '../icons/Icon';
import { MIN_TOUCH_TARGET, RADIUS, SPACING, TYPOGRAPHY } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/theme';
import { UserActivityContext } from '../userActivity';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onFocusChange?: (isFocused: boolean) => void;
}

export function SearchField({
  label,
  value,
  onChangeText,
  onFocusChange,
}: SearchFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const recordActivity = use(UserActivityContext);
  return (
    <View style={styles.field}>
      <Icon name="search" size={20} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.brandText}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        value={value}
        style={styles.input}
        onFocus={() => onFocusChange?.(true)}
        onBlur={() => onFocusChange?.(false)}
        onChangeText={(text) => {
          recordActivity();
          onChangeText(text);
        }}
      />
      {value !== '' && (
        <IconButton
          icon="dismissCircleFilled"
          iconSize={18}
          accessibilityLabel="Clear search"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingLeft: SPACING.m,
    borderRadius: RADIUS.button,
    backgroundColor: colors.fillOnCanvas,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    color: colors.text,
    fontSize: TYPOGRAPHY.body1.fontSize,
  },
}));
