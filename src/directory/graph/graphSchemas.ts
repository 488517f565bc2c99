/** Building blocks for validating Graph bodies. Every optional field turns null into undefined. */
import Joi from 'joi';
import { parse as parseIsoDuration } from 'tinyduration';
import { MINUTES_PER_HOUR } from '../../lib/time';
import { DirectoryError, requireDirectoryError } from '../directoryError';

interface Page {
  value: unknown[];
  '@odata.nextLink'?: string;
}

const TIMESTAMP_PATTERN = /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)(?:\.(\d+))?(Z|[+-]\d\d:\d\d)?$/;

/** Graph sends up to seven fractional digits; ECMAScript defines parsing for exactly three. */
function parseTimestampMs(timestamp: string): number {
  const [, dateTime = '', fraction = '', offset = 'Z'] = TIMESTAMP_PATTERN.exec(timestamp) ?? [];
  const timeMs = Date.parse(`${dateTime}.${fraction.padEnd(3, '0').slice(0, 3)}${offset}`);
  if (dateTime === '' || Number.isNaN(timeMs)) {
    throw new RangeError(`Invalid ISO 8601 timestamp: timestamp=${timestamp}`);
  }
  return timeMs;
}

/** OData durations have no year, month or week component. */
function parseDurationMinutes(duration: string): number {
  const { days = 0, hours = 0, minutes = 0, seconds = 0 } = parseIsoDuration(duration);
  return Math.floor((days * 24 + hours) * MINUTES_PER_HOUR + minutes + seconds / 60);
}

export const REQUIRED_TEXT = Joi.string().required();
export const OPTIONAL_TEXT = Joi.string().empty(Joi.valid(null, ''));
/** Converts to Unix milliseconds. */
export const OPTIONAL_TIMESTAMP = OPTIONAL_TEXT.custom(parseTimestampMs);
/** Converts to whole minutes. */
export const OPTIONAL_DURATION = OPTIONAL_TEXT.custom(parseDurationMinutes);

export const NAMED_OBJECT = Joi.object<{ displayName?: string }>({
  displayName: OPTIONAL_TEXT,
}).empty(null);

/** Returns a function that validates and converts a body, or throws DirectoryError. */
export function createParser<Value>(schema: Joi.ObjectSchema<Value>): (body: unknown) => Value {
  const bodySchema = schema.required().prefs({ allowUnknown: true });

  return (body) => {
    const result = bodySchema.validate(body);
    if (result.error) {
      // An unreadable 2xx body may describe a write that succeeded.
      const options = { isOutcomeUnknown: true, cause: result.error };
      throw new DirectoryError({ code: 'malformedResponse' }, options);
    }
    return result.value;
  };
}

/** Omits each row for which parseRow throws DirectoryError. */
export function parseValidRows<Value>(
  rows: readonly unknown[],
  parseRow: (row: unknown) => Value,
): Value[] {
  return rows.flatMap((row) => {
    try {
      return [parseRow(row)];
    } catch (error) {
      requireDirectoryError(error);
      return [];
    }
  });
}

export const parsePage = createParser(
  Joi.object<Page>({ value: Joi.array().required(), '@odata.nextLink': OPTIONAL_TEXT }),
);
