import type { FakeCloudControls } from './fakeCloud';
import { CLOUD_ID_HEADER, CONTROL_PATH, LOOPBACK_PREFIX } from './loopbackProtocol';

export interface LoopbackClient {
  fetchUrl(url: string, init: RequestInit): Promise<Response>;
  callControl<MethodName extends keyof FakeCloudControls>(
    methodName: MethodName,
    ...args: Parameters<FakeCloudControls[MethodName]>
  ): Promise<void>;
}

/** Connects to a new, empty cloud on the loopback server at origin. */
export function createLoopbackClient(origin: string): LoopbackClient {
  const cloudId = crypto.randomUUID();

  function fetchPath(path: string, init: RequestInit): Promise<Response> {
    const headers = new Headers(init.headers);
    headers.set(CLOUD_ID_HEADER, cloudId);
    return fetch(origin + path, { ...init, headers, cache: 'no-store' });
  }

  return {
    fetchUrl: (url, init) => fetchPath(url.replace('https://', LOOPBACK_PREFIX), init),

    async callControl(methodName, ...args) {
      const body = JSON.stringify({ methodName, args });
      const { ok, status } = await fetchPath(CONTROL_PATH, { method: 'POST', body });
      if (!ok) {
        throw new Error(`Control call failed: methodName=${methodName}, status=${status}`);
      }
    },
  };
}
