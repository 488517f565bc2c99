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
  const label = endTimeMs === undefined ? 'Permanent' : `Until ${formatDate(endTimeMs)}`;
  return (
    <Card style={cardStyles.card}>
      <RoleHeading
        role={role}
        caption={joinCaptions([describeScope(card), isInherited && 'via a group'])}
        trailing={<Badge label={label} tone="neutral" />}
      />
    </Card>
  );
});
