import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../navigation/stack';
import {
  Card,
  Icon,
  IconTile,
  SPACING,
  Text,
  Touchable,
  useAnnouncement,
  useTheme,
} from '../../../ui';
import { useIntegrity } from './useIntegrity';

export function IntegrityBadge(): ReactElement {
  const navigation = useAppNavigation();
  const { colors } = useTheme();
  const { title, summary, icon, tone } = useIntegrity();
  const isVerifying = tone === 'neutral';
  const label = `${title}. ${summary}`;
  useAnnouncement(isVerifying ? undefined : label);

  return (
    <Card>
      <Touchable
        aria-label={label}
        style={styles.badge}
        pressedStyle={{ backgroundColor: colors.surfacePressed }}
        onPress={() => navigation.navigate('AuditIntegrity')}
      >
        <IconTile icon={icon} tint={tone} />
        <View style={styles.text}>
          <Text variant="body1Strong" color={isVerifying ? 'text' : tone}>
            {title}
          </Text>
          <Text variant="caption1" color="textSecondary">
            {summary}
          </Text>
        </View>
        {isVerifying ? (
          <ActivityIndicator aria-hidden color={colors.textSecondary} />
        ) : (
          <Icon name="chevronRight" size={18} color={colors.textSecondary} />
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.m,
    paddingHorizontal: SPACING.l,
    paddingVertical: SPACING.m,
  },
  text: { flex: 1, gap: SPACING.xxs },
});
