import { use, useState, type ComponentRef, type ReactElement, type Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { useFieldVisibility } from '../layout/useFieldVisibility';
import { MONOSPACE_FONT, RADIUS, SPACING, TYPOGRAPHY } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/theme';
import { UserActivityContext } from '../userActivity';
import { FieldError } from './FieldError';
import { FieldLabel } from './FieldLabel';

export type TextFieldHandle = ComponentRef<typeof TextInput>;

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Shown opposite the label, such as a character count. */
  hint?: string;
  error?: string;
  isMonospace?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextFieldHandle>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hint, error, isMonospace, style, onBlur, onChangeText, ...inputProps } = props;
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const recordActivity = use(UserActivityContext);
  const [isFocused, setIsFocused] = useState(false);
  const containerRef = useFieldVisibility(isFocused, error);

  return (
    <View ref={containerRef} collapsable={false} style={[styles.container, style]}>
      <FieldLabel label={label} hint={hint} />
      <TextInput
        aria-label={label}
        accessibilityHint={error}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.placeholder}
        selectionColor={colors.brandText}
        style={[
          styles.input,
          isMonospace && styles.monospace,
          inputProps.multiline && styles.multiline,
          inputProps.readOnly && styles.readOnly,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        onChangeText={(text) => {
          recordActivity();
          onChangeText?.(text);
        }}
        {...inputProps}
      />
      <FieldError error={error} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tints }) => ({
  container: { gap: SPACING.s },
  input: {
    minHeight: 48,
    paddingHorizontal: SPACING.m,
    borderWidth: 1,
    borderColor: colors.stroke,
    borderRadius: RADIUS.control,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: TYPOGRAPHY.body1.fontSize,
  },
  monospace: { fontFamily: MONOSPACE_FONT, fontSize: 14 },
  // maxHeight keeps the whole field above the keyboard on the smallest iPhone.
  multiline: { minHeight: 76, maxHeight: 160, paddingTop: SPACING.m, paddingBottom: SPACING.m },
  readOnly: { backgroundColor: tints.neutral.background, color: colors.textSecondary },
  focused: { borderColor: colors.brandText, outlineColor: colors.brandText, outlineWidth: 1 },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger, outlineWidth: 1 },
}));
