import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { buildRoleCard } from '../../roleRequests/cards/deriveRoleCards';
import { useAccountServices } from '../../session/serviceHooks';
import {
  Badge,
  createThemedStyles,
  Divider,
  RADIUS,
  SPACING,
  Text,
  useIsLargeText,
} from '../../ui';
import { formatDuration } from '../../ui/format';
import { describeRequirements, describeScopeBriefly } from '../roleDisplay/describeRole';
import { RoleHeading } from '../roleDisplay/RoleHeading';
import {
  capDuration,
  type ActivationPlan,
  type ActivationTarget,
  type SkipReason,
} from './planActivation';

interface PlannedRoleListProps {
  plan: ActivationPlan;
  durationMinutes: number;
}

interface PlannedDurationProps {
  target: ActivationTarget;
  durationMinutes: number;
}

const SKIP_LABELS: Record<SkipReason, string> = {
  alreadyActive: 'Already active',
  alreadyRequested: 'Already requested',
  notEligible: 'No longer eligible',
  notRenewable: 'Can’t be renewed safely now',
};

/** Its size is independent of the duration, so the stepper below never moves between presses. */
function PlannedDuration({ target, durationMinutes }: PlannedDurationProps): ReactElement {
  const styles = useStyles();
  const cappedMinutes = capDuration(target, durationMinutes);
  const isCapped = cappedMinutes < durationMinutes;
  const durationText = formatDuration(cappedMinutes);
  return (
    <View
      accessible
      aria-label={`${target.role.displayName}, ${isCapped ? 'limited to' : 'for'} ${durationText}`}
      style={useIsLargeText() ? styles.durationRow : styles.durationColumn}
    >
      <Text variant="body2Strong" color={isCapped ? 'warning' : 'textSecondary'}>
        {durationText}
      </Text>
      {isCapped && (
        <Text variant="caption1" color="warning">
          Maximum
        </Text>
      )}
    </View>
  );
}

export function PlannedRoleList({ plan, durationMinutes }: PlannedRoleListProps): ReactElement {
  const styles = useStyles();
  const metadata = useStore(useAccountServices().metadataStore);
  const rows = [
    ...plan.targets.map((target) => ({
      card: target,
      note: describeRequirements(target.policy),
      trailing: <PlannedDuration target={target} durationMinutes={durationMinutes} />,
    })),
    ...plan.skippedRoles.map(({ role, reason }) => ({
      card: buildRoleCard(role, metadata),
      note: SKIP_LABELS[reason],
      trailing: <Badge label="Skipped" tone="neutral" />,
    })),
  ];
  return (
    <View style={styles.list}>
      {rows.map(({ card, note, trailing }, index) => (
        <Fragment key={card.role.key}>
          {index > 0 && <Divider inset={0} />}
          <RoleHeading
            role={card.role}
            caption={describeScopeBriefly(card)}
            note={note}
            trailing={trailing}
          />
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: {
    gap: SPACING.s,
    paddingHorizontal: SPACING.m,
    paddingVertical: SPACING.s,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.button,
  },
  durationColumn: { minWidth: 80, alignItems: 'flex-end' },
  durationRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.s },
}));
