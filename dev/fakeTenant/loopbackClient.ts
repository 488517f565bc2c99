import type { FakeCloudControls } from './fakeCloud';
import { CLOUD_ID_HEADER, CONTROL_PATH, LOOPBACK_PREFIX } from './loopbackProtocol';

export interface LoopbackClient {
  fetchUrl(url: string, init: RequestInit): Promise<Response>;
  callControl<MethodName extends keyof FakeCloudControls>(
    methodName: MethodName,
    ...args: Parameters<FakeCloudControls[MethodName]>
  ): Promise<void>;
  /** Resolves once every request has its response headers, and no new one follows. */
  waitUntilIdle(): Promise<void>;
}

const IDLE_INTERVAL_MS = 80;

/** Connects to a new, empty cloud on the loopback server at origin. */
export function createLoopbackClient(origin: string): LoopbackClient {
  const cloudId = crypto.randomUUID();
  const recentResponses: Promise<Response>[] = [];

  function fetchPath(path: string, init: RequestInit): Promise<Response> {
    const headers = new Headers(init.headers);
    headers.set(CLOUD_ID_HEADER, cloudId);
    const response = fetch(origin + path, { ...init, headers, cache: 'no-store' });
    recentResponses.push(response);
    return response;
  }

  return {
    fetchUrl: (url, init) => fetchPath(url.replace('https://', LOOPBACK_PREFIX), init),

    async waitUntilIdle() {
      do {
        await Promise.allSettled(recentResponses.splice(0));
        await new Promise((resolve) => setTimeout(resolve, IDLE_INTERVAL_MS));
      } while (recentResponses.length > 0);
    },

    async callControl(methodName, ...args) {
      const body = JSON.stringify({ methodName, args });
      const { ok, status } = await fetchPath(CONTROL_PATH, { method: 'POST', body });
      if (!ok) {
        throw new Error(`Control call failed: methodName=${methodName}, status=${status}`);
      }
    },
  };
}
