import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../accessibility';
import { Text } from '../content/Text';
import { Icon } from '../icons/Icon';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/theme';

export function FieldError({ error }: { error: string | undefined }): ReactElement | null {
  const { colors } = useTheme();
  useAnnouncement(error);
  if (error === undefined) {
    return null;
  }
  return (
    <View role="alert" style={styles.error}>
      <Icon name="errorCircleFilled" size={18} color={colors.danger} />
      <Text variant="caption1" color="danger" style={styles.text}>
        {error}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  error: { flexDirection: 'row', gap: SPACING.xs },
  text: { flex: 1 },
});
