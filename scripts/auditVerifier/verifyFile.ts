import { readFileSync, statSync } from 'node:fs';
import type { HashEntry } from '../../src/audit/hashChain';
import { verifyExport, type Verdict } from './verifyExport';

const MAX_FILE_MEGABYTES = 100;
const BYTES_PER_MEGABYTE = 1_000_000;

const REFUSALS_BY_ERROR_CODE: Partial<Record<string, string>> = {
  ENOENT: 'no such file',
  EACCES: 'no permission to read the file',
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'not UTF-8 text: use the original export, or save this copy as UTF-8',
};

export function verifyFile(path: string, hashEntry: HashEntry): Verdict {
  let fileText: string;
  try {
    const stats = statSync(path);
    if (!stats.isFile()) {
      return { refusal: 'not a regular file' };
    }
    if (stats.size > MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE) {
      return { refusal: `over ${MAX_FILE_MEGABYTES} MB, which is larger than any export` };
    }
    // TextDecoder drops a byte-order mark.
    fileText = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));
  } catch (error) {
    const { code = '', message } = error as NodeJS.ErrnoException;
    return { refusal: REFUSALS_BY_ERROR_CODE[code] ?? message };
  }
  return verifyExport(fileText, hashEntry);
}
