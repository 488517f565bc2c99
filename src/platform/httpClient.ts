export interface HttpRequest {
  method: 'GET' | 'POST';
  url: string;
  headers: Readonly<Record<string, string>>;
  body?: string;
  /** Covers the whole exchange, the response body included. */
  timeoutMs: number;
}

export interface HttpResponse {
  status: number;
  /** Header names are lowercase. */
  headers: Readonly<Record<string, string | undefined>>;
  body: string;
}

/** Sends HTTPS requests to pinned hosts, without cache, cookies or redirects. */
export interface HttpClient {
  /** Resolves for every HTTP status. Rejects with HttpError when there is no complete response. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}

export const REQUEST_TIMEOUT_MS = 20_000;
export const MAX_RESPONSE_BYTES = 20_000_000;

/** After `offline` and `untrustedNetwork`, the server cannot have received the request. */
export type HttpErrorCode =
  'offline' | 'untrustedNetwork' | 'timeout' | 'connectionLost' | 'responseTooLarge';

export class HttpError extends Error {
  override readonly name = 'HttpError';
  readonly code: HttpErrorCode;

  constructor(code: HttpErrorCode, options?: ErrorOptions) {
    super(`HTTP request failed: code=${code}`, options);
    this.code = code;
  }
}
