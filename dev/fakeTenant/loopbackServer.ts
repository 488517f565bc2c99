import { getRequestListener } from '@hono/node-server';
import memoize from 'lodash/memoize';
import type { Connect } from 'vite';
import { createFakeCloud, type FakeCloud, type FakeCloudControls } from './fakeCloud';
import { CLOUD_ID_HEADER, CONTROL_PATH, LOOPBACK_PREFIX } from './loopbackProtocol';

interface ControlCall {
  methodName: keyof FakeCloudControls;
  args: unknown[];
}

/** Serves `https://HOST/PATH` at `/fake-tenant/HOST/PATH`, and the controls at CONTROL_PATH. */
export function createLoopbackMiddleware(): Connect.NextHandleFunction {
  const getCloud = memoize<(cloudId: string | null) => FakeCloud>(() =>
    createFakeCloud({ acceptsAnyRegistration: true }),
  );

  async function handleRequest(request: Request): Promise<Response> {
    const cloud = getCloud(request.headers.get(CLOUD_ID_HEADER));
    const { pathname, search } = new URL(request.url);
    if (pathname === CONTROL_PATH) {
      const { methodName, args } = (await request.json()) as ControlCall;
      Reflect.apply(cloud[methodName], cloud, args);
      return new Response(null, { status: 204 });
    }
    const { method, headers } = request;
    const body = method === 'POST' ? await request.text() : undefined;
    const url = `https://${pathname.slice(LOOPBACK_PREFIX.length)}${search}`;
    return cloud.handleRequest(new Request(url, { method, headers, body }));
  }

  const listener = getRequestListener(handleRequest, { overrideGlobalObjects: false });
  return (request, response, next) =>
    request.url?.startsWith(LOOPBACK_PREFIX) ? void listener(request, response) : next();
}
