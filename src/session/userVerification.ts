import type { StepUpResult, VerifyUser } from '../auth/stepUp';
import type { SessionController, SessionDependencies } from './sessionController';

/**
 * Returns the prompt that serves the lock and every step-up. After a cold start, it also reads the
 * tokens. When iOS has deleted the keychain item, it signs every account out.
 */
export function createUserVerification(
  { stepUp, tokenStore }: Pick<SessionDependencies, 'stepUp' | 'tokenStore'>,
  listControllers: () => readonly SessionController[],
): VerifyUser {
  async function unlockTokens(promptReason: string): Promise<StepUpResult> {
    const accountKeys = listControllers().flatMap(
      (controller) => controller.getSession().organisation.account?.key ?? [],
    );
    const result = await tokenStore.unlock(promptReason, accountKeys);
    if (result === 'passed') {
      listControllers().forEach((controller) => controller.restoreTokens());
    }
    return result;
  }

  return async (promptReason) => {
    const result = await (tokenStore.isLocked() ? unlockTokens : stepUp.verifyUser)(promptReason);
    if (result === 'itemMissing') {
      listControllers().forEach((controller) => controller.signOut('credentialsRemoved'));
    }
    return result;
  };
}
