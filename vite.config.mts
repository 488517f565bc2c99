import { require as requireTypeScript } from 'tsx/cjs/api';
import { defineConfig, type Connect, type Plugin } from 'vite';
import type * as LoopbackServer from './dev/fakeTenant/loopbackServer.ts';

/** Dependencies such as react-native-svg ship their own `.web` files. The app has none. */
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

function createFakeTenantPlugin(): Plugin {
  // Vite expects its config's imports to be native ES modules, and this project's are not.
  const { createLoopbackMiddleware } = requireTypeScript(
    './dev/fakeTenant/loopbackServer.ts',
    import.meta.url,
  ) as typeof LoopbackServer;

  function addMiddleware({ middlewares }: { middlewares: Connect.Server }): void {
    middlewares.use(createLoopbackMiddleware());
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
