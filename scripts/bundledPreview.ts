import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, preview } from 'vite';

export interface BundledPreview {
  baseUrl: string | undefined;
  stopServer(): Promise<void>;
}

/** Serves the preview as one bundle, which loads much faster than the dev server's modules. */
export async function startBundledPreview(): Promise<BundledPreview> {
  const outDir = await mkdtemp(path.join(tmpdir(), 'role-activation-preview-'));
  await build({ logLevel: 'error', build: { outDir } });
  const server = await preview({ logLevel: 'error', build: { outDir }, preview: { port: 0 } });
  return {
    baseUrl: server.resolvedUrls?.local[0],
    async stopServer() {
      await server.close();
      await rm(outDir, { recursive: true });
    },
  };
}
