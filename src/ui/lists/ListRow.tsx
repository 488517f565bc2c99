import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';
import { useIsLargeText } from '../accessibility';
import { Text } from '../content/Text';
import { Touchable } from '../controls/Touchable';
import { Icon, type IconName } from '../icons/Icon';
import { SPACING } from '../theme/metrics';
import { createThemedStyles, useTheme, type ColorName } from '../theme/theme';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  titleColor?: ColorName;
  isTitleStrong?: boolean;
  subtitle?: string;
  subtitleColor?: ColorName;
  subtitleIcon?: IconName;
  /** Text or a Badge after the title. It moves below the title at large text sizes. */
  value?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Marks a row that opens another screen. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, titleColor, subtitle, subtitleColor = 'textSecondary', subtitleIcon } = props;
  const { value, leading, trailing, hasChevron, isDisabled, onPress } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();

  const content = (
    <>
      {leading}
      <View style={[styles.body, isLargeText && styles.stackedBody]}>
        <View style={styles.titles}>
          <Text variant={props.isTitleStrong ? 'body2Strong' : 'body1'} color={titleColor}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <View style={styles.subtitle}>
              {subtitleIcon && <Icon name={subtitleIcon} size={14} color={colors[subtitleColor]} />}
              <Text variant="caption1" color={subtitleColor} style={styles.shrinkable}>
                {subtitle}
              </Text>
            </View>
          )}
        </View>
        {typeof value === 'string' ? (
          <Text color="textSecondary" style={styles.shrinkable}>
            {value}
          </Text>
        ) : (
          value
        )}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevronRight" size={18} color={colors.textSecondary} />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={props.role ?? 'button'}
      aria-checked={props['aria-checked']}
      aria-label={props['aria-label']}
      disabled={isDisabled}
      style={styles.row}
      pressedStyle={styles.pressed}
      onPress={() => onPress()}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    minHeight: 50,
    paddingHorizontal: SPACING.l,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.surfacePressed },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.m,
  },
  stackedBody: { flexDirection: 'column', flexWrap: 'nowrap', alignItems: 'flex-start' },
  titles: { flexShrink: 1, maxWidth: '100%' },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  shrinkable: { flexShrink: 1 },
}));
