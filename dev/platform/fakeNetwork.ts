import type { Clock } from '../../src/platform/clock';
import type { WebAuthSession } from '../../src/platform/device';
import {
  HttpError,
  MAX_RESPONSE_BYTES,
  type HttpClient,
  type HttpRequest,
  type HttpResponse,
} from '../../src/platform/httpClient';
import type { AppProcess } from './appProcess';

export function createFakeHttpClient({ device, callNative }: AppProcess, clock: Clock): HttpClient {
  async function fetchResponse(request: HttpRequest, signal: AbortSignal): Promise<HttpResponse> {
    const { url, method, headers, body } = request;
    const response = await device.fetchUrl(url, { method, headers, body, signal });
    return {
      status: response.status,
      headers: Object.fromEntries(response.headers),
      body: await response.text(),
    };
  }

  function fetchWithTimeout(request: HttpRequest): Promise<HttpResponse> {
    return new Promise((resolve, reject) => {
      const abortController = new AbortController();
      const cancelTimer = clock.startTimer(request.timeoutMs, () => {
        reject(new HttpError('timeout'));
        abortController.abort();
      });
      fetchResponse(request, abortController.signal)
        .finally(cancelTimer)
        .then(resolve, (cause: unknown) => reject(new HttpError('connectionLost', { cause })));
    });
  }

  async function sendRequest(request: HttpRequest): Promise<HttpResponse> {
    const { isOnline, isNetworkUntrusted } = device.getState();
    if (!isOnline || isNetworkUntrusted) {
      throw new HttpError(isOnline ? 'untrustedNetwork' : 'offline');
    }
    const response = await fetchWithTimeout(request);
    if (response.body.length > MAX_RESPONSE_BYTES) {
      throw new HttpError('responseTooLarge');
    }
    return response;
  }

  return { sendRequest: (request) => callNative(() => sendRequest(request)) };
}

export function createFakeWebAuthSession(appProcess: AppProcess): WebAuthSession {
  const { device, callNative, waitUntil } = appProcess;

  async function openUrl(url: string): Promise<string | undefined> {
    device.webSignInUrls.push(url);
    await waitUntil(({ webSignInResult }) => webSignInResult !== 'wait');
    if (device.getState().webSignInResult === 'cancel') {
      return undefined;
    }
    // An error page has no redirect, so all that the user can do is close it.
    const response = await device.fetchUrl(url, {});
    return ((await response.json()) as { redirectUrl?: string }).redirectUrl;
  }

  return { openUrl: (url) => callNative(() => openUrl(url)) };
}
