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
