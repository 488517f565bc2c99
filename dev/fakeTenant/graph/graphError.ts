import { randomUUID } from 'node:crypto';
import { HTTPException } from 'hono/http-exception';

export function createGraphError(
  status: 400 | 401 | 403 | 404,
  code: string,
  message: string,
  headers: Record<string, string> = {},
): HTTPException {
  const body = { error: { code, message, innerError: { 'request-id': randomUUID() } } };
  return new HTTPException(status, { res: Response.json(body, { status, headers }) });
}

/** PIM wraps some errors as JSON text inside an `UnknownError`. */
export function createNestedError(status: 400 | 403, nestedError: object): HTTPException {
  return createGraphError(status, 'UnknownError', JSON.stringify(nestedError));
}
