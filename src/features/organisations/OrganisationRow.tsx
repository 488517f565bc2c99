import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { AccountServices } from '../../session/accountServices';
import {
  Badge,
  Icon,
  IconButton,
  IconTile,
  SPACING,
  Text,
  Touchable,
  useIsLargeText,
  useTheme,
} from '../../ui';
import { formatDayAndTime } from '../../ui/format';
import { countPrivileges } from './countPrivileges';
import type { OrganisationSummary } from './useOrganisationSummaries';

interface OrganisationRowProps {
  summary: OrganisationSummary;
  isCurrent: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

interface AccountStatusProps {
  summary: OrganisationSummary;
  account: AccountServices;
}

const NEEDS_SIGN_IN_BADGE = <Badge label="Needs sign-in" tone="warning" />;

function AccountStatus({
  summary,
  account: { catalog, serverClock },
}: AccountStatusProps): ReactElement {
  const refreshTimeMs = useStore(catalog.listStore).directoryRole?.readStartTimeMs;
  const failure = useStore(
    catalog.failureStore,
    ({ directoryRole, group }) => directoryRole ?? group,
  );
  const needsSignIn = summary.status === 'signedOut' || failure?.code === 'claimsChallenge';
  const isReadable = refreshTimeMs !== undefined && !needsSignIn && !failure;

  return (
    <>
      {countPrivileges(summary.elevatedCards).map(({ status, roleCount }) => (
        <Badge
          key={status}
          label={`${roleCount} ${status}`}
          tone={status === 'active' ? 'brand' : 'warning'}
        />
      ))}
      {isReadable && summary.elevatedCards.length === 0 && (
        <Badge label="None active" tone="neutral" />
      )}
      {needsSignIn && NEEDS_SIGN_IN_BADGE}
      {!needsSignIn && failure && <Badge label="Refresh failed" tone="danger" />}
      <Text variant="caption1" color="textSecondary">
        {refreshTimeMs === undefined
          ? 'Not updated yet'
          : `Updated ${formatDayAndTime(refreshTimeMs, serverClock.getTimeMs())}`}
      </Text>
    </>
  );
}

export function OrganisationRow({
  summary,
  isCurrent,
  onSelect,
  onEdit,
}: OrganisationRowProps): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { name, accountServices } = summary;
  const checkmark = isCurrent && (
    <View style={styles.checkmark}>
      <Icon name="checkmark" size={20} color={colors.brandText} />
    </View>
  );
  return (
    <View style={styles.row}>
      <Touchable
        role="radio"
        aria-checked={isCurrent}
        style={[styles.choice, isLargeText && styles.stackedChoice]}
        onPress={onSelect}
      >
        <View style={styles.tileRow}>
          <IconTile icon="buildingFilled" tint={isCurrent ? 'brand' : 'platinum'} />
          {isLargeText && checkmark}
        </View>
        <View style={!isLargeText && styles.text}>
          <Text variant="body1Strong">{name}</Text>
          {accountServices && (
            <Text variant="caption1" color="textSecondary">
              {accountServices.account.userPrincipalName}
            </Text>
          )}
          <View style={styles.statuses}>
            {accountServices ? (
              <AccountStatus summary={summary} account={accountServices} />
            ) : (
              NEEDS_SIGN_IN_BADGE
            )}
          </View>
        </View>
        {!isLargeText && checkmark}
      </Touchable>
      <View style={isLargeText && styles.cornerButton}>
        <IconButton icon="moreHorizontal" accessibilityLabel={`Edit ${name}`} onPress={onEdit} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  choice: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.m,
    paddingLeft: SPACING.l,
    paddingVertical: SPACING.m,
  },
  stackedChoice: { flexDirection: 'column', gap: SPACING.s, paddingRight: SPACING.m },
  tileRow: { flexDirection: 'row', gap: SPACING.m },
  cornerButton: { position: 'absolute', top: 10, right: SPACING.xs },
  text: { flex: 1 },
  checkmark: { alignSelf: 'center' },
  statuses: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 6 },
});
