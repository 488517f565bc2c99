/** The keys that an MDM can set. docs/mdm.md and the files in docs/mdm/ list the same ones. */
import type { CloudId } from './clouds';
import type { Classification } from './managedPolicy';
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

export interface ManagedValues {
  ClientId: string;
  TenantId: string;
  Cloud: CloudId;
  UseRegisteredPermissions: boolean;
  LockLogin: boolean;
  LoginHint: string;
  EnforceAppLock: boolean;
  MaxInactivityMinutes: number;
  AppTitle: string;
  Tagline: string;
  BrandColor: string;
  Classification: Classification | null;
}

export type ManagedKey = keyof ManagedValues;

interface KeyRule<Value> {
  parseValue: ValueParser<Value>;
  /** The strictest value, which replaces a rejected one. effectText is user-facing. */
  fallback?: { value: Value; effectText: string };
}

const MAX_TITLE_LENGTH = 40;
const MAX_TAGLINE_LENGTH = 120;

export const MANAGED_KEY_RULES: { readonly [Key in ManagedKey]: KeyRule<ManagedValues[Key]> } = {
  ClientId: { parseValue: parseClientId },
  TenantId: { parseValue: parseTenantId },
  Cloud: { parseValue: parseCloud },
  UseRegisteredPermissions: {
    parseValue: parseBoolean,
    fallback: { value: true, effectText: 'For now, only registered permissions are requested.' },
  },
  LockLogin: {
    parseValue: parseBoolean,
    fallback: { value: true, effectText: 'For now, sign-in is locked.' },
  },
  LoginHint: { parseValue: parseLoginHint },
  EnforceAppLock: {
    parseValue: parseBoolean,
    fallback: { value: true, effectText: 'For now, the app lock is enforced.' },
  },
  MaxInactivityMinutes: {
    parseValue: parseMinutes,
    fallback: { value: 1, effectText: 'For now, the limit is 1 minute.' },
  },
  AppTitle: { parseValue: createTextParser(MAX_TITLE_LENGTH) },
  Tagline: { parseValue: createTextParser(MAX_TAGLINE_LENGTH) },
  BrandColor: { parseValue: parseBrandColor },
  Classification: { parseValue: parseClassification },
};

export const MANAGED_KEYS = Object.keys(MANAGED_KEY_RULES) as readonly ManagedKey[];
