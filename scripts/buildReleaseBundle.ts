import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';

export interface ReleaseBundle {
  bytecodePath: string;
  /** Metro's map, which lists every bundled module. */
  sourceMapPath: string;
}

const OUTPUT_DIRECTORY = 'build/ios';
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';

/** Runs without Jest's NODE_ENV, which would change what Metro and Babel produce. */
export function runCommand(command: string, args: readonly string[]): string {
  const env = { ...process.env, NODE_ENV: 'production' };
  return execFileSync(command, args, { encoding: 'utf8', env, stdio: 'pipe' });
}

/** Bundles and compiles with the options that Xcode's Release build passes. */
export function buildReleaseBundle(): ReleaseBundle {
  const bundlePath = `${OUTPUT_DIRECTORY}/main.jsbundle`;
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/main.hbc`;
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  runCommand('npx', [
    ...['react-native', 'bundle', '--platform', 'ios', '--dev', 'false', '--minify', 'false'],
    ...['--entry-file', 'index.js', '--bundle-output', bundlePath],
    ...['--sourcemap-output', sourceMapPath],
  ]);
  runCommand(`node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`, [
    ...['-emit-binary', '-O', '-output-source-map', '-w'],
    ...['-out', bytecodePath, bundlePath],
  ]);
  return { bytecodePath, sourceMapPath };
}
