import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import {
  MAX_BAR_TEXT_SCALE,
  MIN_TOUCH_TARGET,
  SPACING,
  Text,
  Touchable,
  useTheme,
} from '../../../ui';

interface ExportButtonProps {
  isBusy: boolean;
  onPress: () => void;
}

export function ExportButton({ isBusy, onPress }: ExportButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label="Export"
      aria-busy={isBusy}
      disabled={isBusy}
      style={styles.button}
      onPress={() => onPress()}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.onHeader} />
      ) : (
        <Text color="onHeader" maxFontSizeMultiplier={MAX_BAR_TEXT_SCALE}>
          Export
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', minHeight: MIN_TOUCH_TARGET, paddingHorizontal: SPACING.l },
});
