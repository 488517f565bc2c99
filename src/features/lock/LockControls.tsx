import type { ReactElement } from 'react';
import { useManagedPolicy } from '../../session/serviceHooks';
import { ChoiceRow, ListSection, SwitchRow } from '../../ui';
import { formatCount } from '../../ui/format';
import { MANAGED_ROW_PROPS } from '../branding/managedLabel';
import { useLockService, useLockSettings } from './lockHooks';
import { TIMEOUT_CHOICES_MINUTES } from './lockSettings';

export function LockSwitchRow(): ReactElement {
  const { choiceStore } = useLockService();
  const { isLockEnforced } = useManagedPolicy();
  return (
    <SwitchRow
      title="App lock"
      {...(isLockEnforced && MANAGED_ROW_PROPS)}
      isOn={useLockSettings().isLockEnabled}
      isDisabled={isLockEnforced}
      onChange={(isLockEnabled) => choiceStore.setState({ isLockEnabled })}
    />
  );
}

interface LockTimeoutSectionProps {
  title?: string;
  onSelect?: () => void;
}

/** A managed cap replaces the choices above it. */
export function LockTimeoutSection({ title, onSelect }: LockTimeoutSectionProps): ReactElement {
  const { choiceStore } = useLockService();
  const settings = useLockSettings();
  const { maxTimeoutMinutes = Infinity } = useManagedPolicy();
  const isCapped = TIMEOUT_CHOICES_MINUTES.some((minutes) => minutes > maxTimeoutMinutes);
  const choices = new Set(
    TIMEOUT_CHOICES_MINUTES.map((minutes) => Math.min(minutes, maxTimeoutMinutes)),
  );

  return (
    <ListSection
      title={title}
      footer={
        isCapped
          ? `Your organisation allows at most ${formatCount(maxTimeoutMinutes, 'minute')}.`
          : undefined
      }
    >
      {[...choices].map((timeoutMinutes) => (
        <ChoiceRow
          key={timeoutMinutes}
          title={formatCount(timeoutMinutes, 'minute')}
          isSelected={timeoutMinutes === settings.timeoutMinutes}
          isDisabled={!settings.isLockEnabled}
          onPress={() => {
            choiceStore.setState({ timeoutMinutes });
            onSelect?.();
          }}
        />
      ))}
    </ListSection>
  );
}
