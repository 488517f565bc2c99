import pickBy from 'lodash/pickBy';
import type { ParseResult } from '../lib/parseResult';
import {
  MANAGED_KEY_RULES,
  MANAGED_KEYS,
  type ManagedKey,
  type ManagedValues,
} from './managedKeys';
import type { ManagedKeyReport, ManagedPolicy } from './managedPolicy';
import { normalizeName, type ValueParser } from './managedValues';

/** Matches `{{name}}`, `{Name}` and `$NAME`. A GUID in braces has hyphens, so it does not match. */
const UNEXPANDED_VARIABLE = /\{\{.*\}\}|\{[A-Za-z]+\}|\$[A-Z_]{4,}/;

function formatRawValue(rawValue: unknown): string {
  const value = rawValue ?? '';
  return typeof value === 'string' ? value.trim() : JSON.stringify(value);
}

function parseRawValue<Value>(
  rawValue: unknown,
  parseValue: ValueParser<Value>,
): ParseResult<Value> {
  const text = formatRawValue(rawValue);
  if (text === '') {
    return { error: 'The value is empty.' };
  }
  if (typeof rawValue === 'object') {
    return { error: 'Use a single value, not an array or a dictionary.' };
  }
  return UNEXPANDED_VARIABLE.test(text)
    ? { error: 'The device management service didn’t replace this variable with a value.' }
    : parseValue(text);
}

function findManagedKey(sentKey: string): ManagedKey | undefined {
  return MANAGED_KEYS.find((key) => normalizeName(key) === normalizeName(sentKey));
}

function reportUnusedKey(sentKey: string, rawValue: unknown): ManagedKeyReport {
  const key = findManagedKey(sentKey);
  const cause = key ? `Another key already sets ${key}.` : 'The app has no key with this name.';
  return { key: sentKey, rawText: formatRawValue(rawValue), status: 'ignored', cause };
}

/** Validates each key alone, so that a rejected value disables no other key. */
export function parseManagedPolicy(config: Readonly<Record<string, unknown>>): ManagedPolicy {
  // The native dictionary has no stable order.
  const sentKeys = Object.keys(config).sort();
  const keyReports: ManagedKeyReport[] = [];

  /** Prefers the exact spelling of key. An empty value counts as absent unless rejectsEmpty. */
  function readKey<Key extends ManagedKey>(
    key: Key,
    { rejectsEmpty = false } = {},
  ): ManagedValues[Key] | undefined {
    const sentKey = key in config ? key : sentKeys.find((name) => findManagedKey(name) === key);
    if (sentKey === undefined) {
      return undefined;
    }
    const { parseValue, fallback } = MANAGED_KEY_RULES[key];
    const { value, error: cause } = parseRawValue(config[sentKey], parseValue);
    const report = { key: sentKey, rawText: formatRawValue(config[sentKey]) };

    if (cause === undefined) {
      keyReports.push({ ...report, status: 'applied' });
      return value;
    }
    if (report.rawText === '' && !rejectsEmpty) {
      keyReports.push({ ...report, status: 'ignored', cause });
      return undefined;
    }
    keyReports.push({ ...report, status: 'rejected', cause, effectText: fallback?.effectText });
    return fallback?.value;
  }

  const tenantConfig = {
    clientId: readKey('ClientId'),
    tenantId: readKey('TenantId'),
    cloudId: readKey('Cloud'),
    usesRegisteredPermissions: readKey('UseRegisteredPermissions'),
  };
  const isLoginLocked = readKey('LockLogin') ?? false;
  const settings = {
    // A user variable is empty on a phone without an assigned user. That must not admit everyone.
    loginHint: readKey('LoginHint', { rejectsEmpty: isLoginLocked }),
    isLockEnforced: readKey('EnforceAppLock') ?? false,
    maxTimeoutMinutes: readKey('MaxInactivityMinutes'),
    appTitle: readKey('AppTitle'),
    tagline: readKey('Tagline'),
    brandColor: readKey('BrandColor'),
    classification: readKey('Classification') ?? undefined,
  };
  const unusedKeys = sentKeys.filter((sentKey) => !keyReports.some(({ key }) => key === sentKey));
  const blockingKeys = ['ClientId', 'TenantId', 'Cloud', ...(isLoginLocked ? ['LoginHint'] : [])];

  return {
    ...settings,
    tenantConfig: pickBy(tenantConfig, (value) => value !== undefined),
    isLoginLocked,
    keyReports: [...keyReports, ...unusedKeys.map((key) => reportUnusedKey(key, config[key]))],
    signInBlockers: keyReports.filter(
      ({ key, status }) =>
        status === 'rejected' && blockingKeys.includes(findManagedKey(key) ?? key),
    ),
  };
}
