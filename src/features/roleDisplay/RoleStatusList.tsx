import { Fragment, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { RoleCard } from '../../roleRequests/cards/roleCards';
import {
  Divider,
  ErrorDetails,
  Icon,
  SPACING,
  Text,
  TILE_SIZES,
  useIsLargeText,
  useTheme,
} from '../../ui';
import { describeScope } from './describeRole';
import { memoByValue } from './memoByValue';
import { RoleHeading } from './RoleHeading';

const MARKS = {
  success: { icon: 'checkmarkCircleFilled', color: 'success' },
  waiting: { icon: 'clockFilled', color: 'warning' },
  unknown: { icon: 'questionCircleFilled', color: 'warning' },
  failure: { icon: 'dismissCircleFilled', color: 'danger' },
} as const;

export interface RoleStatus {
  mark?: keyof typeof MARKS | 'busy';
  label?: string;
  /** What to do next. */
  message?: string;
  details?: string;
}

export interface RoleStatusRow extends RoleStatus {
  card: RoleCard;
}

const StatusRow = memoByValue(function StatusRow({
  card,
  mark,
  label,
  message,
  details,
}: RoleStatusRow): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const appearance = mark === undefined || mark === 'busy' ? undefined : MARKS[mark];
  return (
    <View style={styles.row}>
      <RoleHeading
        role={card.role}
        caption={describeScope(card)}
        note={label}
        noteColor={appearance?.color}
        mark={
          mark === 'busy' ? (
            <ActivityIndicator aria-hidden color={colors.textSecondary} />
          ) : (
            appearance && <Icon name={appearance.icon} color={colors[appearance.color]} />
          )
        }
      />
      {message !== undefined && (
        <View style={!isLargeText && styles.indented}>
          <Text variant="caption1">{message}</Text>
          <ErrorDetails details={details} />
        </View>
      )}
    </View>
  );
});

/** One row for each role of a request: what will happen to it, or what did. */
export function RoleStatusList({ rows }: { rows: readonly RoleStatusRow[] }): ReactElement {
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={`${index}:${row.card.role.key}`}>
          {index > 0 && <Divider inset={0} />}
          <StatusRow {...row} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.s, paddingVertical: 10 },
  /** Aligns with the role's name. */
  indented: { marginLeft: TILE_SIZES.medium.width + SPACING.m },
});
