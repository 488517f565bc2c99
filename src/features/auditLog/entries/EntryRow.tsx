import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../navigation/stack';
import { Badge, IconTile, ListRow, SPACING, Text, useIsLargeText } from '../../../ui';
import { formatTime } from '../../../ui/format';
import { useUnlockMethod } from '../../lock/useUnlockMethod';
import { useAuditReader } from '../useAuditReader';
import { describeEntry } from './describeEntry';

interface EntryRowProps {
  seq: number;
  isBroken: boolean;
}

export const EntryRow = memo(function EntryRow(props: EntryRowProps): ReactElement | undefined {
  const { seq, isBroken } = props;
  const navigation = useAppNavigation();
  const unlockMethod = useUnlockMethod();
  const isLargeText = useIsLargeText();
  const entry = useAuditReader().readEntry(seq);
  if (!entry) {
    return undefined;
  }

  const { title, subtitle, icon, tone } = describeEntry(entry, unlockMethod.name);
  const timeText = formatTime(Date.parse(entry.timestamp));
  const status = (
    <View style={[styles.status, !isLargeText && styles.trailingStatus]}>
      <Text variant="caption1" color="textSecondary" style={styles.time}>
        {timeText}
      </Text>
      {isBroken && <Badge label={`#${seq}`} tone="danger" icon="shieldErrorFilled" />}
    </View>
  );

  return (
    <ListRow
      title={title}
      isTitleStrong
      subtitle={subtitle}
      aria-label={[title, subtitle, timeText, isBroken && `#${seq}, the log is broken here`]
        .filter(Boolean)
        .join(', ')}
      leading={<IconTile icon={icon} tint={tone} size="small" />}
      value={isLargeText && status}
      trailing={!isLargeText && status}
      onPress={() => navigation.navigate('AuditEntry', { seq })}
    />
  );
});

const styles = StyleSheet.create({
  status: { alignItems: 'flex-start', gap: SPACING.xxs },
  trailingStatus: { alignItems: 'flex-end' },
  time: { fontVariant: ['tabular-nums'] },
});
