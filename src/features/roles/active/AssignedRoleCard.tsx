import type { ReactElement } from 'react';
import type { AssignedCard } from '../../../roleRequests/cards/roleCards';
import { Badge, Card } from '../../../ui';
import { formatDate, joinCaptions } from '../../../ui/format';
import { describeScope } from '../../roleDisplay/describeRole';
import { memoByValue } from '../../roleDisplay/memoByValue';
import { RoleHeading } from '../../roleDisplay/RoleHeading';
import { cardStyles } from './cardStyles';

export const AssignedRoleCard = memoByValue(function AssignedRoleCard({
  card,
}: {
  card: AssignedCard;
}): ReactElement {
  const { role, endTimeMs, isInherited } = card;
  const note = joinCaptions([
    endTimeMs !== undefined && `Until ${formatDate(endTimeMs)}`,
    isInherited && 'Via a group',
  ]);
  return (
    <Card style={cardStyles.card}>
      <RoleHeading
        role={role}
        caption={describeScope(card)}
        note={note === '' ? undefined : note}
        trailing={endTimeMs === undefined && <Badge label="Permanent" tone="neutral" />}
      />
    </Card>
  );
});
