import pickBy from 'lodash/pickBy';
import type { ParseResult } from '../lib/parseResult';
import type { ManagedKeyReport, ManagedPolicy } from './managedPolicy';
import {
  createTextParser,
  parseBoolean,
  parseBrandColor,
  parseClassification,
  parseCloud,
  parseLoginHint,
  parseMinutes,
  type ValueParser,
} from './managedValues';
import { parseClientId, parseTenantId } from './tenantConfig';

const MAX_TITLE_LENGTH = 40;
const MAX_TAGLINE_LENGTH = 120;
const STRICTEST_TIMEOUT_MINUTES = 1;

/** Intune's `{{name}}` and Jamf's `$NAME`. */
const UNEXPANDED_VARIABLE = /\{\{.*\}\}|^\$[A-Z_]+/;

function parseText<Value>(text: string, parseValue: ValueParser<Value>): ParseResult<Value> {
  return UNEXPANDED_VARIABLE.test(text)
    ? { error: 'The device management service didn’t replace this variable with a value.' }
    : parseValue(text);
}

/** Validates each key alone, so that a rejected value disables no other key. */
export function parseManagedPolicy(config: Readonly<Record<string, unknown>>): ManagedPolicy {
  const keyReports: ManagedKeyReport[] = [];

  /** Returns undefined for an absent or empty value, and rejectedValue for an invalid one. */
  function readKey<Value>(
    key: string,
    parseValue: ValueParser<Value>,
    rejectedValue?: Value,
  ): Value | undefined {
    const rawValue = config[key] ?? '';
    const rawText = typeof rawValue === 'string' ? rawValue.trim() : JSON.stringify(rawValue);
    if (rawText === '') {
      return undefined;
    }
    const { value, error } = parseText(rawText, parseValue);
    keyReports.push({ key, rawText, rejectionCause: error });
    return error === undefined ? value : rejectedValue;
  }

  const tenantConfig = {
    clientId: readKey('ClientId', parseClientId),
    tenantId: readKey('TenantId', parseTenantId),
    cloudId: readKey('Cloud', parseCloud),
    usesRegisteredPermissions: readKey('UseRegisteredPermissions', parseBoolean),
  };
  const isLoginLocked = readKey('LockLogin', parseBoolean, true) ?? false;
  const blockingKeys = ['ClientId', 'TenantId', 'Cloud', ...(isLoginLocked ? ['LoginHint'] : [])];

  return {
    tenantConfig: pickBy(tenantConfig, (value) => value !== undefined),
    isLoginLocked,
    loginHint: readKey('LoginHint', parseLoginHint),
    isLockEnforced: readKey('EnforceAppLock', parseBoolean, true) ?? false,
    maxTimeoutMinutes: readKey('MaxInactivityMinutes', parseMinutes, STRICTEST_TIMEOUT_MINUTES),
    appTitle: readKey('AppTitle', createTextParser(MAX_TITLE_LENGTH)),
    tagline: readKey('Tagline', createTextParser(MAX_TAGLINE_LENGTH)),
    brandColor: readKey('BrandColor', parseBrandColor),
    classification: readKey('Classification', parseClassification) ?? undefined,
    keyReports,
    signInBlockers: keyReports.filter(
      (report) => report.rejectionCause !== undefined && blockingKeys.includes(report.key),
    ),
  };
}
