import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../icons/Icon';
import { MONOSPACE_FONT, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Text } from './Text';

interface ErrorDetailsProps {
  /** Codes and request IDs. Renders nothing when empty. */
  details: string | undefined;
  isCentered?: boolean;
}

export function ErrorDetails({ details, isCentered }: ErrorDetailsProps): ReactElement | null {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!details) {
    return null;
  }
  return (
    <View style={{ alignItems: isCentered ? 'center' : 'flex-start' }}>
      <Touchable
        aria-expanded={isExpanded}
        hitSlop={SPACING.m}
        style={styles.toggle}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Text variant="caption1Strong" color="textSecondary">
          Details
        </Text>
        <Icon
          name={isExpanded ? 'chevronUp' : 'chevronDown'}
          size={14}
          color={colors.textSecondary}
        />
      </Touchable>
      {isExpanded && (
        <Text variant="caption1" color="textSecondary" selectable style={styles.details}>
          {details}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  details: { fontFamily: MONOSPACE_FONT },
});
