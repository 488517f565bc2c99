import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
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

export function LockTimeoutSection({ title }: { title?: string }): ReactElement {
  const { choiceStore } = useLockService();
  const settings = useLockSettings();
  const { maxTimeoutMinutes = Infinity } = useManagedPolicy();
  const isCapped = TIMEOUT_CHOICES_MINUTES.some((minutes) => minutes > maxTimeoutMinutes);
  const choices = sortBy(union(TIMEOUT_CHOICES_MINUTES, isCapped ? [maxTimeoutMinutes] : []));

  return (
    <ListSection
      title={title}
      footer={
        isCapped
          ? `Your organisation allows at most ${formatCount(maxTimeoutMinutes, 'minute')}.`
          : undefined
      }
    >
      {choices.map((timeoutMinutes) => (
        <ChoiceRow
          key={timeoutMinutes}
          title={formatCount(timeoutMinutes, 'minute')}
          isSelected={timeoutMinutes === settings.timeoutMinutes}
          isDisabled={!settings.isLockEnabled || timeoutMinutes > maxTimeoutMinutes}
          onPress={() => choiceStore.setState({ timeoutMinutes })}
        />
      ))}
    </ListSection>
  );
}
