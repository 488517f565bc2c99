import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import type { AccountServices } from '../../session/accountServices';
import {
  Badge,
  createThemedStyles,
  IconButton,
  IconTile,
  SPACING,
  Text,
  Touchable,
} from '../../ui';
import { formatDayAndTime } from '../../ui/format';
import type { OrganisationSummary } from './useOrganisationSummaries';

interface OrganisationRowProps {
  summary: OrganisationSummary;
  isCurrent: boolean;
  onSelect: () => void;
  onEdit: () => void;
}

function RefreshStatus({
  account: { catalog, serverClock },
}: {
  account: AccountServices;
}): ReactElement {
  const refreshTimeMs = useStore(catalog.listStore).directoryRole?.readStartTimeMs;
  const failure = useStore(catalog.failureStore).directoryRole;
  return (
    <>
      {failure && failure.code !== 'signInRequired' && (
        <Badge label="Refresh failed" tone="danger" />
      )}
      {refreshTimeMs !== undefined && (
        <Text variant="caption1" color="textSecondary">
          Updated {formatDayAndTime(refreshTimeMs, serverClock.getTimeMs())}
        </Text>
      )}
    </>
  );
}

export function OrganisationRow({
  summary,
  isCurrent,
  onSelect,
  onEdit,
}: OrganisationRowProps): ReactElement {
  const styles = useStyles();
  const { name, status, accountServices, elevatedCount } = summary;
  return (
    <View style={styles.row}>
      <Touchable role="radio" aria-checked={isCurrent} style={styles.choice} onPress={onSelect}>
        <IconTile
          icon={isCurrent ? 'checkmarkCircleFilled' : 'buildingFilled'}
          tint={isCurrent ? 'brand' : 'platinum'}
        />
        <View style={styles.text}>
          <Text variant="body1Strong">{name}</Text>
          {accountServices && (
            <Text variant="caption1" color="textSecondary">
              {accountServices.account.userPrincipalName}
            </Text>
          )}
          <View style={styles.statuses}>
            {accountServices && (
              <Badge
                label={elevatedCount > 0 ? `${elevatedCount} active` : 'None active'}
                tone={elevatedCount > 0 ? 'brand' : 'neutral'}
              />
            )}
            {status === 'signedOut' && <Badge label="Needs sign-in" tone="warning" />}
            {accountServices && <RefreshStatus account={accountServices} />}
          </View>
        </View>
      </Touchable>
      <IconButton icon="moreHorizontal" accessibilityLabel={`Edit ${name}`} onPress={onEdit} />
    </View>
  );
}

const useStyles = createThemedStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  choice: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.m,
    paddingLeft: SPACING.l,
    paddingVertical: SPACING.m,
  },
  text: { flex: 1 },
  statuses: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6, marginTop: 6 },
}));
