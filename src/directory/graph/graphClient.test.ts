import { HttpError } from '../../platform/httpClient';
import { createGraphClient, MAX_PAGE_COUNT } from './graphClient';

const NEXT_LINK = 'https://graph.microsoft.com/v1.0/rows?$skiptoken=a%2Bb==';

const clock = {
  getWallTimeMs: () => Date.now(),
  getMonotonicTimeMs: () => Date.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

const buildResponse = (status, body = {}, headers = {}) => ({
  status,
  headers,
  body: JSON.stringify(body),
});
const buildPage = (value, nextLink?) => buildResponse(200, { value, '@odata.nextLink': nextLink });
const buildThrottledResponse = (seconds) => buildResponse(429, {}, { 'retry-after': `${seconds}` });

/** The client receives results in order, and then the last one again. An Error is a rejection. */
function createScriptedClient(...results) {
  const startTimeMs = Date.now();
  const requests = [];
  const onUnauthorized = jest.fn();
  const tokenState = { serialNumber: 1 };
  const client = createGraphClient({
    graphHost: 'graph.microsoft.com',
    clock,
    serverClock: { observeDateHeader: jest.fn() },
    onUnauthorized,
    async getAccessToken(rejectedToken) {
      if (rejectedToken === `token${tokenState.serialNumber}`) {
        tokenState.serialNumber += 1;
      }
      return `token${tokenState.serialNumber}`;
    },
    httpClient: {
      async sendRequest(request) {
        const result = results[requests.length] ?? results.at(-1);
        requests.push({ ...request, elapsedMs: Date.now() - startTimeMs });
        return result instanceof Error ? Promise.reject(result) : result;
      },
    },
  });
  return { client, requests, onUnauthorized, tokenState };
}

/** Returns the value or the error of promise, after running every timer. */
async function settlePromise(promise) {
  const result = promise.catch((error) => error);
  await jest.runAllTimersAsync();
  return result;
}

test('sends a language tag that PIM accepts', async () => {
  const { client, requests } = createScriptedClient(buildPage([]));

  await client.listRows('/rows');

  expect(requests[0].headers['Accept-Language']).toBe('en-US');
});

describe('paging', () => {
  test('joins the pages, also past an empty one', async () => {
    const { client } = createScriptedClient(
      buildPage([1], NEXT_LINK),
      buildPage([], NEXT_LINK),
      buildPage([2]),
    );

    expect(await client.listRows('/rows')).toEqual([1, 2]);
  });

  test('requests nextLink unchanged', async () => {
    const { client, requests } = createScriptedClient(buildPage([], NEXT_LINK), buildPage([]));

    await client.listRows('/rows');

    expect(requests[1].url).toBe(NEXT_LINK);
  });

  test('reads a list of exactly the maximum page count', async () => {
    const linkedPages = Array(MAX_PAGE_COUNT - 1).fill(buildPage([1], NEXT_LINK));
    const { client } = createScriptedClient(...linkedPages, buildPage([1]));

    expect(await client.listRows('/rows')).toHaveLength(100);
  });

  test('stops an endless list at the maximum page count', async () => {
    const { client, requests } = createScriptedClient(buildPage([1], NEXT_LINK));

    await expect(client.listRows('/rows')).rejects.toThrow('code=tooManyPages');
    expect(requests).toHaveLength(100);
  });

  test.each([
    'https://other.example/v1.0/rows',
    'https://graph.microsoft.com.other.example/rows',
    'https://graph.microsoft.com@other.example/rows',
    'https://graph.microsoft.us/v1.0/rows',
    'http://graph.microsoft.com/v1.0/rows',
  ])('does not follow a nextLink to %s', async (nextLink) => {
    const { client, requests } = createScriptedClient(buildPage([1], nextLink));

    await expect(client.listRows('/rows')).rejects.toThrow('code=malformedResponse');
    expect(requests).toHaveLength(1);
  });
});

describe('throttling', () => {
  test('a write is repeated after Retry-After, with the rest of its timeout', async () => {
    const { client, requests } = createScriptedClient(
      buildThrottledResponse(7),
      buildResponse(201),
    );

    await settlePromise(client.postResource('/requests', {}));

    expect(requests).toMatchObject([
      { elapsedMs: 0, timeoutMs: 20_000 },
      { elapsedMs: 7000, timeoutMs: 13_000 },
    ]);
  });

  test('a Retry-After beyond the timeout fails at once, with a known outcome', async () => {
    const { client } = createScriptedClient(buildThrottledResponse(45));

    await expect(client.postResource('/requests', {})).rejects.toMatchObject({
      failure: { code: 'throttled', retryAfterSeconds: 45 },
      isOutcomeUnknown: false,
    });
  });

  describe('during the Retry-After of another request', () => {
    test.each([
      ['a read waits', (client) => client.getResource('/other'), 7000],
      ['a write is sent at once', (client) => client.postResource('/other', {}), 1000],
    ])('%s', async (_, sendRequest, expectedElapsedMs) => {
      const { client, requests } = createScriptedClient(buildThrottledResponse(7), buildPage([]));
      void client.listRows('/rows');
      await jest.advanceTimersByTimeAsync(1000);

      await settlePromise(sendRequest(client));

      expect(requests.find(({ url }) => url.endsWith('/other')).elapsedMs).toBe(expectedElapsedMs);
    });
  });

  test.each([429, 503])('a read backs off exponentially after a bare %i', async (status) => {
    const { client, requests } = createScriptedClient(buildResponse(status));

    await settlePromise(client.listRows('/rows'));

    expect(requests.map(({ elapsedMs }) => elapsedMs)).toEqual([0, 1000, 3000, 7000, 15_000]);
  });
});

describe('status 401', () => {
  test('repeats the request once with a new token', async () => {
    const { client, requests } = createScriptedClient(buildResponse(401));

    await settlePromise(client.listRows('/rows'));

    expect(requests.map(({ headers }) => headers.Authorization)).toEqual([
      'Bearer token1',
      'Bearer token2',
    ]);
  });

  test('a second 401 ends the session', async () => {
    const { client, onUnauthorized } = createScriptedClient(buildResponse(401));

    await settlePromise(client.listRows('/rows'));

    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  test('replaces the token that was refused, if it changed during a backoff', async () => {
    const { client, requests, tokenState } = createScriptedClient(
      buildThrottledResponse(2),
      buildResponse(401),
      buildPage([]),
    );
    const read = client.listRows('/rows');
    await jest.advanceTimersByTimeAsync(1000);

    tokenState.serialNumber = 2;
    await settlePromise(read);

    expect(requests.at(-1).headers.Authorization).toBe('Bearer token3');
  });
});

describe.each([
  ['offline', new HttpError('offline'), false],
  ['an untrusted network', new HttpError('untrustedNetwork'), false],
  ['status 400', buildResponse(400), false],
  ['a timeout', new HttpError('timeout'), true],
  ['a lost connection', new HttpError('connectionLost'), true],
  ['status 500', buildResponse(500), true],
  ['status 503', buildResponse(503), true],
])('a write that fails with %s', (_, result, isOutcomeUnknown) => {
  test(`is sent once and has isOutcomeUnknown=${isOutcomeUnknown}`, async () => {
    const { client, requests } = createScriptedClient(result);

    const error = await settlePromise(client.postResource('/requests', {}));

    expect(error.isOutcomeUnknown).toBe(isOutcomeUnknown);
    expect(requests).toHaveLength(1);
  });
});
