import max from 'lodash/max';
import noop from 'lodash/noop';
import type { ReactElement, ReactNode } from 'react';
import { useAppNavigation } from '../../navigation/stack';
import {
  Button,
  Dialog,
  Notice,
  StatusMessage,
  useAnnouncement,
  type StatusMessageProps,
} from '../../ui';
import { formatTimeRoundedUp } from '../../ui/format';
import { useDeactivationReminder } from '../reminders/useDeactivationReminder';
import { getRetryTimeMs, isDropped, type DeactivationItem } from './deactivationItems';
import { DeactivationList } from './DeactivationList';
import { describeSentItem, summarizeDeactivation } from './describeDeactivation';
import type { Deactivation } from './useDeactivation';

interface DeactivationDialogProps {
  deactivation: Deactivation;
  confirmation: { heading: StatusMessageProps; body: ReactNode; buttons: ReactNode };
  /** Shown with the results, before Done. */
  resultButtons?: ReactNode;
}

const SENDING_HEADING: StatusMessageProps = {
  icon: 'shieldFilled',
  tint: 'brand',
  title: 'Deactivating…',
  message: 'Waiting for Microsoft to confirm.',
};

function ResultButtons({
  items,
  children,
}: {
  items: readonly DeactivationItem[];
  children: ReactNode;
}): ReactElement {
  const navigation = useAppNavigation();
  const setReminder = useDeactivationReminder();
  const reminderTimeMs = max(items.map(getRetryTimeMs));
  const refusedRoles = items
    .filter(getRetryTimeMs)
    .map(({ account, card: { role } }) => ({ account, role }));
  return (
    <>
      {reminderTimeMs !== undefined && (
        <Button
          label={`Remind me at ${formatTimeRoundedUp(reminderTimeMs)}`}
          onPress={() => {
            setReminder(refusedRoles, reminderTimeMs);
            navigation.goBack();
          }}
        />
      )}
      {children}
      <Button
        label="Done"
        appearance={reminderTimeMs === undefined ? 'primary' : 'plain'}
        onPress={navigation.goBack}
      />
    </>
  );
}

/** One dialog for confirmation, progress and results, so that no modal opens while another closes. */
export function DeactivationDialog({
  deactivation,
  confirmation,
  resultButtons,
}: DeactivationDialogProps): ReactElement {
  const navigation = useAppNavigation();
  const { phase, items } = deactivation;
  const summary = phase === 'finished' ? summarizeDeactivation(items) : undefined;
  const heading = summary ?? SENDING_HEADING;
  const isConfirming = phase === 'confirming' || phase === 'verifying';
  useAnnouncement(isConfirming ? undefined : heading.title);
  useAnnouncement(summary?.message);

  if (isConfirming) {
    return (
      <Dialog
        accessibilityLabel={confirmation.heading.title}
        buttons={
          <>
            {confirmation.buttons}
            <Button
              label="Not now"
              appearance="plain"
              isDisabled={phase === 'verifying'}
              onPress={navigation.goBack}
            />
          </>
        }
        onDismiss={phase === 'verifying' ? noop : navigation.goBack}
      >
        <StatusMessage size="large" {...confirmation.heading} />
        {confirmation.body}
      </Dialog>
    );
  }

  return (
    <Dialog
      accessibilityLabel={heading.title}
      buttons={
        summary ? (
          <ResultButtons items={items}>{resultButtons}</ResultButtons>
        ) : (
          <Button label="Done" isDisabled onPress={noop} />
        )
      }
      onDismiss={summary ? navigation.goBack : noop}
    >
      <StatusMessage size="large" {...heading} />
      <DeactivationList items={items} describeItem={describeSentItem} />
      {items.some((item) => isDropped(item) && !item.outcome?.wasStored) && (
        <Notice
          tone="warning"
          message="This iPhone couldn’t save the request, so its audit log may not show it. Microsoft Entra’s log does."
        />
      )}
    </Dialog>
  );
}
