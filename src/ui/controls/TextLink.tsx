import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../content/Text';
import { SPACING } from '../theme/metrics';
import type { ColorName } from '../theme/theme';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  accessibilityLabel?: string;
  /** On a tinted notice, pass the notice's own colour. */
  color?: ColorName;
  onPress: () => void;
}

/** A button that aligns with the text around it. hitSlop extends it to the minimum touch target. */
export function TextLink(props: TextLinkProps): ReactElement {
  const { label, accessibilityLabel = label, color = 'brandText', onPress } = props;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      hitSlop={SPACING.s}
      style={styles.link}
      onPress={() => onPress()}
    >
      <Text variant="body2Strong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { paddingVertical: SPACING.xs },
});
