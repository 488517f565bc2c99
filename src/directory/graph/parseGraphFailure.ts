import get from 'lodash/get';
import isPlainObject from 'lodash/isPlainObject';
import queryString from 'query-string';
import { parseJson } from '../../lib/parseJson';
import type { HttpResponse } from '../../platform/httpClient';
import type { DirectoryFailure, DirectoryFailureCause } from '../directoryError';
import { MFA_CLAIMS } from '../policyClaims';

interface ServiceError {
  code: string;
  message: string;
}

const CAUSES_BY_SERVICE_CODE = new Map<string, DirectoryFailureCause>([
  ['aadpremiumlicenserequired', { code: 'missingLicence' }],
  ['activedurationtooshort', { code: 'activeDurationTooShort' }],
  ['overlapspendingroleassignmentrequests', { code: 'alreadyRequested' }],
  ['pendingroleassignmentrequest', { code: 'alreadyRequested' }],
  ['roleassignmentdoesnotexist', { code: 'notActive' }],
  ['roleassignmentexists', { code: 'alreadyActive' }],
]);

const POLICY_VIOLATION_CODE = 'roleassignmentrequestpolicyvalidationfailed';
const MAX_MESSAGE_LENGTH = 600;

function findText(source: unknown, paths: readonly string[]): string | undefined {
  return paths.map((path): unknown => get(source, path)).find((value) => typeof value === 'string');
}

/** PIM's own errors, in either casing, come bare or as JSON text inside an `UnknownError`. */
function parseServiceError(body: unknown): ServiceError {
  const outerMessage = findText(body, ['error.message']) ?? '';
  const pimError = parseJson(outerMessage) ?? body;
  return {
    code: findText(pimError, ['errorCode', 'ErrorCode']) ?? findText(body, ['error.code']) ?? '',
    message: findText(pimError, ['message', 'Message']) ?? outerMessage,
  };
}

function decodeHeaderClaims(challengeHeader: string): string | undefined {
  const base64Claims = /\bclaims="([^"]+)"/.exec(challengeHeader)?.[1];
  try {
    return base64Claims && atob(base64Claims);
  } catch {
    return undefined;
  }
}

/** Claims arrive as base64 in WWW-Authenticate, or percent-encoded in the error message. */
function findClaims({ headers }: HttpResponse, message: string): string | undefined {
  const claimsParameter = /claims=.*(%7D|\})/i.exec(message)?.[0] ?? '';
  const claimsText =
    decodeHeaderClaims(headers['www-authenticate'] ?? '') ??
    String(queryString.parse(claimsParameter).claims);
  const claims = parseJson(claimsText);
  // Serializing again makes equal challenges equal as text.
  return isPlainObject(claims) ? JSON.stringify(claims) : undefined;
}

function classifyPolicyViolation(message: string): DirectoryFailureCause {
  const ruleNames: string[] = message.match(/\b[A-Z]\w*Rule\b/g) ?? [];
  // Signing in again helps only when no other rule failed.
  return ruleNames.length > 0 && ruleNames.every((ruleName) => ruleName === 'MfaRule')
    ? { code: 'claimsChallenge', claims: MFA_CLAIMS }
    : { code: 'policyViolation', ruleNames };
}

/** Graph has no stable codes for these causes of a 403, so the text decides. */
function classifyForbidden({ code, message }: ServiceError): DirectoryFailureCause {
  const text = `${code} ${message}`;
  if (/licen[sc]e/i.test(text)) {
    return { code: 'missingLicence' };
  }
  return /conditional ?access|insufficient_claims/i.test(text)
    ? { code: 'conditionalAccess' }
    : { code: 'missingConsent' };
}

function classifyResponse(response: HttpResponse, error: ServiceError): DirectoryFailureCause {
  const { status } = response;
  if (status === 408 || status >= 500) {
    return { code: 'serviceUnavailable' };
  }
  if (status === 429) {
    return { code: 'throttled', retryAfterSeconds: parseRetryAfterSeconds(response) ?? 30 };
  }
  const claims = findClaims(response, error.message);
  if (claims !== undefined) {
    return { code: 'claimsChallenge', claims };
  }
  const serviceCode = error.code.toLowerCase();
  if (serviceCode === POLICY_VIOLATION_CODE) {
    return classifyPolicyViolation(error.message);
  }
  const knownCause = CAUSES_BY_SERVICE_CODE.get(serviceCode);
  if (knownCause) {
    return knownCause;
  }
  if (status === 401) {
    return { code: 'signInRequired' };
  }
  return status === 403 ? classifyForbidden(error) : { code: 'rejected' };
}

export function parseRetryAfterSeconds({ headers }: HttpResponse): number | undefined {
  const seconds = Number(headers['retry-after']);
  return seconds > 0 ? seconds : undefined;
}

/** Maps a response whose status is not 2xx to a typed failure. */
export function parseGraphFailure(response: HttpResponse): DirectoryFailure {
  const body = parseJson(response.body);
  const error = parseServiceError(body);
  const serviceMessage = error.message
    .replace(/&?claims=.*/, '')
    .slice(0, MAX_MESSAGE_LENGTH)
    .trim();

  return {
    ...classifyResponse(response, error),
    serviceMessage: serviceMessage === '' ? undefined : serviceMessage,
    serviceCode: error.code === '' ? undefined : error.code,
    httpStatus: response.status,
    correlationId:
      response.headers['request-id'] ?? findText(body, ['error.innerError.request-id']),
  };
}
