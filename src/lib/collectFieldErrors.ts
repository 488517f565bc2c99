import type { ValidationError } from 'joi';

/** Returns one message for each invalid field of a form. */
export function collectFieldErrors({ details }: ValidationError): Record<string, string> {
  return Object.fromEntries(details.map(({ path, message }) => [path.join('.'), message]));
}
