import type { Role } from '../../directory/roles';
import type { AccountServices } from '../../session/accountServices';
import { useToaster } from '../../ui';
import { formatTime, roundUpToMinute } from '../../ui/format';
import { useReminderService } from './reminderService';

type SetReminder = (
  roles: readonly { account: AccountServices; role: Role }[],
  earliestTimeMs: number,
) => void;

export function useDeactivationReminder(): SetReminder {
  const { addDeactivationReminder, requestPermission } = useReminderService();
  const { showToast } = useToaster();

  return (roles, earliestTimeMs) => {
    const timeMs = roundUpToMinute(earliestTimeMs);
    roles.forEach(({ account, role }) => addDeactivationReminder(account, role.key, timeMs));
    void requestPermission().then((permission) =>
      showToast(
        permission === 'granted'
          ? {
              tone: 'brand',
              icon: 'alertFilled',
              title: `We’ll remind you at ${formatTime(timeMs)}`,
            }
          : {
              tone: 'warning',
              icon: 'alertOff',
              title: 'Notifications are off',
              message: 'Allow them in the Settings app to get this reminder.',
            },
      ),
    );
  };
}
