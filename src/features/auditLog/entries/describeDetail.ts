import type { ExportFailure } from '../../../audit/auditExport';
import type { AuthFailureCode } from '../../../auth/authError';
import type { RequestFailure } from '../../../roleRequests/requestFailure';
import type { SignOutReason } from '../../../session/sessionController';

type DetailCode = AuthFailureCode | RequestFailure['code'] | ExportFailure | SignOutReason;

/** A code that is absent here reads well enough as words, such as `alreadyActive`. */
const TEXTS_BY_CODE = new Map<string, string>([
  ['activeDurationTooShort', 'Active for under five minutes'],
  ['busy', 'Another request was in progress'],
  ['claimsChallenge', 'Extra sign-in needed'],
  ['conditionalAccess', 'Blocked by Conditional Access'],
  ['configurationChanged', 'Organisation settings changed'],
  ['credentialsRemoved', 'Saved sign-in removed'],
  ['deviceError', 'Problem on this iPhone'],
  ['fileNotWritten', 'File couldn’t be saved'],
  ['interrupted', 'App closed before the answer'],
  ['malformedResponse', 'Unreadable answer'],
  ['missingConsent', 'Missing permission or consent'],
  ['notReceived', 'Never reached Microsoft Entra'],
  ['notShared', 'Share sheet didn’t open'],
  ['notStored', 'Request couldn’t be saved'],
  ['policyViolation', 'Refused by the role’s policy'],
  ['rejected', 'Refused by Microsoft Entra'],
  ['signInFailed', 'Sign-in failed'],
  ['signInRequired', 'Sign-in needed'],
  ['throttled', 'Too many requests'],
  ['timeout', 'Request timed out'],
  ['untrustedNetwork', 'Untrusted network connection'],
  ['userNotAssigned', 'Not assigned to the app'],
  ['wrongRegistration', 'Wrong app registration'],
] satisfies [DetailCode, string][]);

/** Splits `cancelled: activate` into its code and its qualifier. */
export function parseDetail(detail: string): { code: string; qualifier?: string } {
  const [code = '', qualifier] = detail.split(': ');
  return { code, qualifier };
}

/** Turns `alreadyActive` or `AuditLog` into `Already active` or `Audit log`. */
export function formatIdentifier(identifier: string): string {
  const words = identifier.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  return words.charAt(0).toUpperCase() + words.slice(1);
}

/** Returns the failure or sign-out reason in detail as a short phrase. */
export function describeReason(detail: string): string {
  const { code } = parseDetail(detail);
  return TEXTS_BY_CODE.get(code) ?? formatIdentifier(code);
}
