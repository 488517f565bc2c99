import { parseJson } from '../../lib/parseJson';
import { MS_PER_SECOND } from '../../lib/time';
import { waitForDelay, type Clock } from '../../platform/clock';
import {
  HttpError,
  REQUEST_TIMEOUT_MS,
  type HttpClient,
  type HttpResponse,
} from '../../platform/httpClient';
import { DirectoryError } from '../directoryError';
import type { ServerClock } from '../serverClock';
import { parsePage } from './graphSchemas';
import { parseGraphFailure, parseRetryAfterSeconds } from './parseGraphFailure';
import { createReadThrottle } from './readThrottle';

/** Authenticated JSON requests to Graph v1.0. Methods reject with DirectoryError. */
export interface GraphClient {
  getResource(path: string): Promise<unknown>;
  /** Returns the rows of every page. */
  listRows(path: string): Promise<unknown[]>;
  postResource(path: string, body?: object): Promise<unknown>;
}

export interface GraphClientOptions {
  graphHost: string;
  clock: Clock;
  httpClient: HttpClient;
  serverClock: ServerClock;
  /** Returns a token other than rejectedToken. Rejects with DirectoryError. */
  getAccessToken: (rejectedToken?: string) => Promise<string>;
  /** Called when Graph also refuses the refreshed token. */
  onUnauthorized: () => void;
}

interface GraphRequest {
  method: 'GET' | 'POST';
  url: string;
  body?: object;
}

export const MAX_PAGE_COUNT = 100;
/** A retry with less time than this would probably time out, and leave its outcome unknown. */
const MIN_ATTEMPT_MS = 3 * MS_PER_SECOND;

/** A 503 may have been processed, so only a read repeats after it. */
function isRetryable({ method }: GraphRequest, { status }: HttpResponse): boolean {
  return status === 429 || (status === 503 && method === 'GET');
}

export function createGraphClient(options: GraphClientOptions): GraphClient {
  const { clock, httpClient, serverClock, getAccessToken, onUnauthorized } = options;
  const originPrefix = `https://${options.graphHost}/`;
  const buildUrl = (path: string): string => `${originPrefix}v1.0${path}`;
  const readThrottle = createReadThrottle(clock);

  async function sendAttempt(
    { method, url, body }: GraphRequest,
    accessToken: string,
    deadlineMs: number,
  ): Promise<HttpResponse> {
    const sentTimeMs = clock.getMonotonicTimeMs();
    if (sentTimeMs >= deadlineMs) {
      throw new DirectoryError({ code: 'timeout' });
    }
    try {
      const response = await httpClient.sendRequest({
        method,
        url,
        headers: {
          Authorization: `Bearer ${accessToken}`,
          Accept: 'application/json',
          // PIM fails with CultureNotFoundException on a language tag that it does not know.
          'Accept-Language': 'en-US',
          ...(body && { 'Content-Type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        timeoutMs: deadlineMs - sentTimeMs,
      });
      serverClock.observeDateHeader(response.headers.date, sentTimeMs);
      return response;
    } catch (error) {
      const code = error instanceof HttpError ? error.code : 'connectionLost';
      const isOutcomeUnknown = code !== 'offline' && code !== 'untrustedNetwork';
      throw new DirectoryError({ code }, { isOutcomeUnknown, cause: error });
    }
  }

  /** Repeats a throttled request for as long as the deadline allows. Returns the last attempt. */
  async function sendWithBackoff(
    request: GraphRequest,
    deadlineMs: number,
    rejectedToken?: string,
  ): Promise<{ response: HttpResponse; accessToken: string }> {
    const latestAttemptTimeMs = deadlineMs - MIN_ATTEMPT_MS;
    for (let retryIndex = 0; ; retryIndex += 1) {
      // A write never waits for another request, so that the app cannot block a deactivation.
      if (request.method === 'GET') {
        await readThrottle.waitUntilUnblocked(latestAttemptTimeMs);
      }
      // The token is requested for each attempt, so that nothing is sent after a sign-out.
      const accessToken = await getAccessToken(rejectedToken);
      const response = await sendAttempt(request, accessToken, deadlineMs);
      const delaySeconds = parseRetryAfterSeconds(response) ?? 2 ** retryIndex;
      if (response.status === 429) {
        readThrottle.blockReads(delaySeconds);
      }
      const delayMs = delaySeconds * MS_PER_SECOND;
      const fitsDeadline = clock.getMonotonicTimeMs() + delayMs <= latestAttemptTimeMs;
      if (!isRetryable(request, response) || !fitsDeadline) {
        return { response, accessToken };
      }
      await waitForDelay(clock, delayMs);
    }
  }

  async function sendWithTokenRefresh(request: GraphRequest): Promise<HttpResponse> {
    const deadlineMs = clock.getMonotonicTimeMs() + REQUEST_TIMEOUT_MS;
    const { response, accessToken } = await sendWithBackoff(request, deadlineMs);
    if (response.status === 401 && parseGraphFailure(response).code === 'signInRequired') {
      return (await sendWithBackoff(request, deadlineMs, accessToken)).response;
    }
    return response;
  }

  async function sendRequest(request: GraphRequest): Promise<unknown> {
    const response = await sendWithTokenRefresh(request);
    if (response.status >= 200 && response.status < 300) {
      return parseJson(response.body);
    }

    const failure = parseGraphFailure(response);
    if (failure.code === 'signInRequired') {
      onUnauthorized();
    } else if (failure.code === 'throttled') {
      readThrottle.blockReads(failure.retryAfterSeconds);
    }
    throw new DirectoryError(failure, { isOutcomeUnknown: failure.code === 'serviceUnavailable' });
  }

  return {
    getResource: (path) => sendRequest({ method: 'GET', url: buildUrl(path) }),

    postResource: (path, body) => sendRequest({ method: 'POST', url: buildUrl(path), body }),

    async listRows(path) {
      const pages: unknown[][] = [];
      let url: string | undefined = buildUrl(path);
      while (url !== undefined) {
        if (pages.length === MAX_PAGE_COUNT) {
          throw new DirectoryError({ code: 'tooManyPages' });
        }
        // The bearer token must never follow a link to another origin.
        if (!url.startsWith(originPrefix)) {
          throw new DirectoryError({ code: 'malformedResponse' });
        }
        const page = parsePage(await sendRequest({ method: 'GET', url }));
        pages.push(page.value);
        url = page['@odata.nextLink'];
      }
      return pages.flat();
    },
  };
}
