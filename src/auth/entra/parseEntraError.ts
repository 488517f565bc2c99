import type { AuthFailure, AuthFailureCode } from '../authError';

export interface EntraErrorFields {
  error: string;
  error_description?: string;
  /** `cancel` when the user presses Back or Cancel on Microsoft's page. */
  error_subcode?: string;
  correlation_id?: string;
}

const TRANSIENT_OAUTH_ERRORS = ['server_error', 'temporarily_unavailable'];

const CODES_BY_OAUTH_ERROR = new Map<string, AuthFailureCode>([
  ['consent_required', 'missingConsent'],
  ['interaction_required', 'sessionExpired'],
  ['invalid_grant', 'sessionExpired'],
  ['login_required', 'sessionExpired'],
  ['invalid_client', 'wrongRegistration'],
  ['unauthorized_client', 'wrongRegistration'],
]);

/** AADSTS numbers can change, so they only select help text among the refusals. */
const AADSTS_NUMBERS_BY_CODE: readonly (readonly [AuthFailureCode, readonly number[]])[] = [
  ['missingConsent', [65001, 65004, 90094, 90095]],
  ['wrongTenant', [50020, 90002]],
  ['wrongRegistration', [50011, 700016, 7000112, 7000218]],
  ['userNotAssigned', [50105]],
  ['conditionalAccess', [50097, 53000, 53001, 53002, 53003, 530003]],
];

function classifyError(fields: EntraErrorFields, aadstsNumber: number): AuthFailureCode {
  if (TRANSIENT_OAUTH_ERRORS.includes(fields.error)) {
    return 'serviceUnavailable';
  }
  const match = AADSTS_NUMBERS_BY_CODE.find(([, numbers]) => numbers.includes(aadstsNumber));
  const defaultCode = fields.error_subcode === 'cancel' ? 'cancelled' : 'rejected';
  return match?.[0] ?? CODES_BY_OAUTH_ERROR.get(fields.error) ?? defaultCode;
}

/** Reads the error fields of an authorize callback or of a token response. */
export function parseEntraError(fields: EntraErrorFields): AuthFailure {
  const description = fields.error_description ?? '';
  const aadstsNumber = /AADSTS(\d+)/.exec(description)?.[1];
  const serviceMessage = description
    .replace(/^AADSTS\d+:/, '')
    .replace(/Trace ID:[\s\S]*/, '')
    .trim();

  return {
    code: classifyError(fields, Number(aadstsNumber)),
    serviceMessage: serviceMessage === '' ? undefined : serviceMessage,
    serviceCode: aadstsNumber === undefined ? fields.error : `AADSTS${aadstsNumber}`,
    correlationId: fields.correlation_id ?? /Correlation ID: (\S+)/.exec(description)?.[1],
  };
}
