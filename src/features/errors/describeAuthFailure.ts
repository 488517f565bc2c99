import type { AuthFailure, AuthFailureCode } from '../../auth/authError';
import {
  addServiceText,
  COMMON_TEXTS_BY_CODE,
  SESSION_EXPIRED_TEXT,
  type ErrorText,
} from './errorText';

const TEXTS_BY_CODE: Record<Exclude<AuthFailureCode, 'wrongAccount'>, ErrorText> = {
  ...COMMON_TEXTS_BY_CODE,
  sessionExpired: SESSION_EXPIRED_TEXT,
  wrongTenant: {
    title: 'Wrong tenant',
    message: 'Check the tenant ID and the cloud, and use an account from that organisation.',
  },
  wrongRegistration: {
    title: 'The app registration doesn’t match',
    message: 'Check the client ID, and that the redirect URI is registered for iOS.',
  },
  userNotAssigned: {
    title: 'You aren’t assigned to this app',
    message: 'Ask an administrator to assign you under Enterprise applications.',
  },
  rejected: {
    title: 'Sign-in was refused',
    message: 'Try again, or ask an administrator to check the sign-in log.',
  },
  cancelled: {
    title: 'Sign-in cancelled',
    message: 'If Microsoft’s page showed an error, check the IDs and the app registration.',
  },
  duplicateAccount: {
    title: 'This account is already added',
    message: 'Switch to its organisation, or sign in with another account.',
  },
  passcodeRequired: {
    title: 'Set a passcode first',
    message:
      'Your iPhone’s passcode protects your sign-in. Turn it on in Settings, then come back.',
  },
  configurationChanged: {
    title: 'New settings signed you out',
    message: 'Any role that you activated stays active until it ends.',
  },
  credentialsRemoved: {
    title: 'Sign in again',
    message: 'Your saved sign-in is no longer on this iPhone. Turning the passcode off removes it.',
  },
  deviceError: {
    title: 'Sign-in couldn’t start',
    message: 'Try again. If it keeps happening, restart your iPhone.',
  },
};

export function describeAuthFailure(failure: AuthFailure): ErrorText {
  if (failure.code === 'wrongAccount') {
    const accountName = failure.expectedUserPrincipalName ?? 'the same account';
    return { title: 'Wrong account', message: `Sign in as ${accountName}.` };
  }
  return addServiceText(TEXTS_BY_CODE[failure.code], failure.serviceMessage, {
    Code: failure.serviceCode,
    'Correlation ID': failure.correlationId,
  });
}
