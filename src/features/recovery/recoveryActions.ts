import { createRequiredContext } from '../../lib/createRequiredContext';

export interface RecoveryActions {
  /** Replaces the services as a cold start would, so a signed-in app is locked again. */
  restartApp(): void;
  /** Archives the stored files, and then restarts as a new installation. */
  resetApp(): void;
}

export const [RecoveryContext, useRecoveryActions] =
  createRequiredContext<RecoveryActions>('Recovery');
