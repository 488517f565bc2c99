import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const APP_DIRECTORY = 'ios/RoleActivation';

export function listAppFiles(namePattern) {
  return readdirSync(APP_DIRECTORY, { recursive: true })
    .filter((relativePath) => namePattern.test(relativePath))
    .map((relativePath) => path.join(APP_DIRECTORY, relativePath));
}

export function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

/** Runs without Jest's NODE_ENV, which would change what Metro and Babel produce. */
export function runCommand(command, args) {
  const env = { ...process.env, NODE_ENV: 'production' };
  return execFileSync(command, args, { encoding: 'utf8', env, stdio: 'pipe' });
}
