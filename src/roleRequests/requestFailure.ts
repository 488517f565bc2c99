import type { AuthFailure } from '../auth/authError';
import type { DirectoryFailure } from '../directory/directoryError';

export type RequestFailure =
  | DirectoryFailure
  /** The interactive sign-in for a claims challenge failed. */
  | { code: 'signInFailed'; authFailure: AuthFailure }
  | {
      code:
        // The app refused to send it.
        | 'busy'
        | 'notEligible'
        | 'invalidDetails'
        | 'notStored'
        // The app stopped before the response arrived.
        | 'interrupted'
        // The previous activation did not clear in time.
        | 'renewalTimedOut'
        // A later read found no trace of it.
        | 'notReceived'
        | 'noLongerListed'
        // The service accepted it, and then ended it.
        | 'denied'
        | 'cancelled'
        | 'provisioningFailed';
    };
