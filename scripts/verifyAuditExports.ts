/** Prints one line for each file. Exits with 1 if any is broken or refused, and 2 without a file. */
import { createHash } from 'node:crypto';
import { resolve } from 'node:path';
import { createEntryHasher } from '../src/audit/hashChain';
import { formatVerdict } from './auditVerifier/formatVerdict';
import { verifyFile } from './auditVerifier/verifyFile';

async function verifyFiles(fileNames: readonly string[]): Promise<void> {
  const { default: canonicalize } = await import('canonicalize');
  const hashEntry = createEntryHasher(canonicalize, (text) =>
    createHash('sha256').update(text).digest('hex'),
  );
  // npm runs a script in the project's root, and passes the caller's directory in INIT_CWD.
  const baseDirectory = process.env.INIT_CWD ?? process.cwd();

  for (const fileName of fileNames) {
    const verdict = verifyFile(resolve(baseDirectory, fileName), hashEntry);
    console.log(formatVerdict(fileName, verdict));
    if ('refusal' in verdict || verdict.firstBreak) {
      process.exitCode = 1;
    }
  }
}

const fileNames = process.argv.slice(2);
if (fileNames.length === 0) {
  console.error('Usage: npm run audit:verify -- FILE...');
  process.exitCode = 2;
} else {
  void verifyFiles(fileNames);
}
