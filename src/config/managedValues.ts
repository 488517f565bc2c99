/** Parsers for MDM values. Each takes the trimmed, non-empty text of one value. */
import Joi from 'joi';
import type { ParseResult } from '../lib/parseResult';
import type { CloudId } from './clouds';
import type { Classification } from './managedPolicy';

export type ValueParser<Value> = (text: string) => ParseResult<Value>;

function createSchemaParser<Value>(schema: Joi.Schema<Value>, error: string): ValueParser<Value> {
  return (text) => {
    const result = schema.validate(text);
    return result.error ? { error } : { value: result.value };
  };
}

/** Removes the differences of case, spacing and punctuation between spellings of one name. */
export function normalizeName(text: string): string {
  return text.toUpperCase().replace(/[\s_/()\u2010-\u2015-]/g, '');
}

/** The keys of choices are normalized names. */
function createChoiceParser<Value>(
  choices: Readonly<Record<string, Value>>,
  error: string,
): ValueParser<Value> {
  return (text) => {
    const value = choices[normalizeName(text)];
    return value === undefined ? { error } : { value };
  };
}

export function createTextParser(maxLength: number): ValueParser<string> {
  return createSchemaParser(Joi.string().max(maxLength), `Use at most ${maxLength} characters.`);
}

export const parseBoolean = createSchemaParser(
  Joi.boolean().truthy('1', 'yes').falsy('0', 'no'),
  'Use true or false.',
);

export const parseMinutes = createSchemaParser(
  Joi.number().integer().min(1),
  'Use a whole number of minutes, 1 or more.',
);

export const parseLoginHint = createSchemaParser(
  Joi.string().email({ tlds: false }).lowercase(),
  'Use a user principal name, such as admin@contoso.com.',
);

export function parseBrandColor(text: string): ParseResult<string> {
  const digits = /^#?([0-9a-f]{3}|[0-9a-f]{6})$/.exec(text.toLowerCase())?.[1];
  if (digits === undefined) {
    return { error: 'Use a hexadecimal colour, such as #0F6CBD.' };
  }
  return { value: `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}` };
}

export const parseClassification = createChoiceParser<Classification | null>(
  {
    NONE: null,
    CUI: 'CUI',
    SECRET: 'SECRET',
    TOPSECRET: 'TOP_SECRET',
    TSSCI: 'TS_SCI',
    TOPSECRETSCI: 'TS_SCI',
  },
  'Use None, CUI, SECRET, TOP_SECRET or TS_SCI.',
);

export const parseCloud = createChoiceParser<CloudId>(
  {
    GLOBAL: 'global',
    GCC: 'global',
    GCCHIGH: 'usGovernment',
    USGOVERNMENTGCCHIGH: 'usGovernment',
    DOD: 'usGovernmentDod',
    USGOVERNMENTDOD: 'usGovernmentDod',
  },
  'Use Global, GCCHigh or DoD.',
);
