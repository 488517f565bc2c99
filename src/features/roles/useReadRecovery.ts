import { useState } from 'react';
import { toAuthFailure } from '../../auth/authError';
import type { DirectoryFailure } from '../../directory/directoryError';
import { useAccountServices } from '../../session/serviceHooks';
import { useToaster, type ButtonProps } from '../../ui';
import { describeAuthFailure } from '../errors/describeAuthFailure';

/** Failures that last as long as the access token, even after their cause has been fixed. */
const TOKEN_FAILURE_CODES: readonly DirectoryFailure['code'][] = [
  'claimsChallenge',
  'conditionalAccess',
  'missingConsent',
];

/** Returns the action that can get past a failed read. */
export function useReadRecovery(
  failure: DirectoryFailure,
): Pick<ButtonProps, 'label' | 'isBusy' | 'onPress'> {
  const { refresher, writer } = useAccountServices();
  const { showToast } = useToaster();
  const [isBusy, setIsBusy] = useState(false);
  const needsSignIn = TOKEN_FAILURE_CODES.includes(failure.code);

  async function recoverRead(): Promise<void> {
    setIsBusy(true);
    try {
      if (needsSignIn) {
        await writer.signInWithClaims(failure.code === 'claimsChallenge' ? failure.claims : '{}');
      }
      await refresher.refreshAll();
    } catch (error) {
      const { title, message } = describeAuthFailure({
        ...toAuthFailure(error),
        serviceMessage: undefined,
      });
      showToast({ tone: 'danger', icon: 'errorCircleFilled', title, message });
    } finally {
      setIsBusy(false);
    }
  }

  return {
    label: needsSignIn ? 'Sign in again' : 'Try again',
    isBusy,
    onPress: () => void recoverRead(),
  };
}
