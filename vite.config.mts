import { defineConfig, type Connect, type Plugin } from 'vite';
import { LOOPBACK_PREFIX } from './dev/fakeTenant/loopbackProtocol.ts';
import { createLoopbackListener } from './dev/fakeTenant/loopbackServer.ts';

/** Dependencies such as react-native-svg ship their own `.web` files. The app has none. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

function createFakeTenantPlugin(): Plugin {
  const handleRequest = createLoopbackListener();
  function addMiddleware({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use((request, response, next) =>
      request.url?.startsWith(LOOPBACK_PREFIX) ? handleRequest(request, response) : next(),
    );
  }
  return {
    name: 'fake-tenant',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}

export default defineConfig({
  root: 'dev',
  plugins: [createFakeTenantPlugin()],
  server: { host: '127.0.0.1' },
  define: { global: 'globalThis', __DEV__: 'true' },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
});
