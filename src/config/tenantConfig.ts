import Joi from 'joi';
import type { ParseResult } from '../lib/parseResult';
import type { CloudId } from './clouds';

/** Identifies an app registration. Both IDs are lowercase. */
export interface TenantConfig {
  cloudId: CloudId;
  clientId: string;
  /** A GUID or a verified domain. */
  tenantId: string;
  /** Requests Graph's `.default` scope instead of named scopes. */
  usesRegisteredPermissions: boolean;
}

const GUID_LENGTH = 36;
const GUID_SCHEMA = Joi.string().guid({ separator: '-', wrapper: false });
const DOMAIN_SCHEMA = Joi.string().domain({ tlds: false, allowUnicode: false });

const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const TYPOGRAPHIC_DASHES = /[\u2010-\u2015\u2212]/g;

/** Removes what copying from a portal, a script or an email adds to an ID. */
function normalizeId(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(TYPOGRAPHIC_DASHES, '-')
    .trim()
    .replace(/^\{(.*)\}$/, '$1')
    .trim()
    .toLowerCase();
}

export function isGuid(text: string): boolean {
  return GUID_SCHEMA.validate(text).error === undefined;
}

function parseGuid(id: string, idName: string): ParseResult<string> {
  const invalidCharacter = /[^0-9a-f-]/u.exec(id)?.[0];
  if (invalidCharacter !== undefined) {
    const characterName = /\s/.test(invalidCharacter) ? 'a space' : `“${invalidCharacter}”`;
    return {
      error: `This ID contains ${characterName}. A ${idName} has only 0–9, a–f and hyphens.`,
    };
  }
  if (id.length !== GUID_LENGTH) {
    const problem = id.length < GUID_LENGTH ? 'short' : 'long';
    return { error: `This ID is too ${problem}. A ${idName} has ${GUID_LENGTH} characters.` };
  }
  return isGuid(id)
    ? { value: id }
    : { error: `The hyphens are misplaced. A ${idName} has groups of 8, 4, 4, 4 and 12.` };
}

export function parseClientId(text: string): ParseResult<string> {
  const id = normalizeId(text);
  return id === '' ? { error: 'Enter the client ID.' } : parseGuid(id, 'client ID');
}

export function parseTenantId(text: string): ParseResult<string> {
  const id = normalizeId(text);
  if (id === '') {
    return { error: 'Enter the tenant ID or domain.' };
  }
  if (id.includes('@')) {
    return { error: 'This is an email address. Enter only the domain after the @.' };
  }
  if (id.includes('/')) {
    return { error: 'This is a web address. Enter only the tenant ID or domain.' };
  }
  if (/^[0-9a-f]{8}[^.]*$/.test(id)) {
    return parseGuid(id, 'tenant ID');
  }
  return DOMAIN_SCHEMA.validate(id).error === undefined
    ? { value: id }
    : { error: 'This isn’t a tenant ID or a full domain, such as contoso.onmicrosoft.com.' };
}
