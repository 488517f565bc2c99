import type { StepUpResult } from '../../auth/stepUp';
import { useToaster } from '../../ui';
import { useUnlockMethod } from './useUnlockMethod';

export function useStepUpFailureToast(
  message = 'Nothing was sent.',
): (result: StepUpResult) => void {
  const { showToast } = useToaster();
  const { name, icon } = useUnlockMethod();

  return (result) =>
    showToast({
      tone: 'warning',
      icon,
      title: result === 'cancelled' ? `${name} cancelled` : `${name} check failed`,
      message,
    });
}
