import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountServices } from '../../session/serviceHooks';
import { Avatar, Card, SPACING, Text, useIsLargeText } from '../../ui';

export function AccountCard(): ReactElement {
  const { displayName, userPrincipalName } = useAccountServices().account;
  const isLargeText = useIsLargeText();
  return (
    <Card style={[styles.card, !isLargeText && styles.row]}>
      <Avatar name={displayName} size={48} />
      <View accessible style={styles.names}>
        <Text variant="body1Strong">{displayName}</Text>
        <Text variant="caption1" color="textSecondary">
          {userPrincipalName}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.m, paddingHorizontal: SPACING.l, paddingVertical: SPACING.m },
  row: { flexDirection: 'row', alignItems: 'center' },
  names: { flexShrink: 1, gap: SPACING.xxs },
});
