import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { buildRoleCard } from '../../roleRequests/cards/deriveRoleCards';
import { useAccountServices } from '../../session/serviceHooks';
import { formatDuration, joinCaptions } from '../../ui/format';
import { describeRequirements } from '../roleDisplay/describeRole';
import { RoleStatusList, type RoleStatusRow } from '../roleDisplay/RoleStatusList';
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

const SKIP_LABELS: Record<SkipReason, string> = {
  alreadyActive: 'Skipped · already active',
  alreadyRequested: 'Skipped · already requested',
  notEligible: 'Skipped · no longer eligible',
  notRenewable: 'Skipped · can’t be renewed safely now',
};

function buildTargetRow(card: ActivationTarget, durationMinutes: number): RoleStatusRow {
  const cappedMinutes = capDuration(card, durationMinutes);
  const isCapped = cappedMinutes < durationMinutes;
  const label = joinCaptions([
    isCapped && `Limited to ${formatDuration(cappedMinutes)}`,
    describeRequirements(card.policy),
  ]);
  return { card, label: label === '' ? undefined : label, mark: isCapped ? 'waiting' : undefined };
}

export function PlannedRoleList({ plan, durationMinutes }: PlannedRoleListProps): ReactElement {
  const metadata = useStore(useAccountServices().metadataStore);
  const skippedRows = plan.skippedRoles.map(({ role, reason }): RoleStatusRow => ({
    card: buildRoleCard(role, metadata),
    label: SKIP_LABELS[reason],
    mark: 'skipped',
  }));
  return (
    <RoleStatusList
      rows={[
        ...plan.targets.map((target) => buildTargetRow(target, durationMinutes)),
        ...skippedRows,
      ]}
    />
  );
}
