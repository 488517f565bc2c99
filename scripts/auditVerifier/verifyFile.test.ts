import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import {
  createLog,
  exportText,
  formatJsonLines,
  hashEntry,
  parseJsonLines,
} from '../../test/acceptance/audit/auditFixtures';
import { formatVerdict } from './formatVerdict';
import { verifyFile } from './verifyFile';

let directory;
let cleanText;
let entries;

beforeEach(async () => {
  directory = mkdtempSync(join(tmpdir(), 'audit-verifier-'));
  cleanText = await exportText(await createLog(5));
  entries = parseJsonLines(cleanText);
});

afterEach(() => rmSync(directory, { recursive: true }));

function writeFile(fileName, content) {
  writeFileSync(join(directory, fileName), content);
  return join(directory, fileName);
}

function verifyContent(content) {
  return formatVerdict('a.jsonl', verifyFile(writeFile('a.jsonl', content), hashEntry));
}

function forgeExportEntry(changes) {
  const entry = { ...entries.at(-1), ...changes };
  return { ...entry, hash: hashEntry(entry) };
}

function reverseKeys(entry) {
  return Object.fromEntries(Object.entries(entry).reverse());
}

test('a clean file reads Verified, with its last seq, timestamp and account', () => {
  expect(verifyContent(cleanText)).toBe(
    `a.jsonl: Verified; last seq 6 at ${entries[5].timestamp}; 6 entries; admin@contoso.example`,
  );
});

test.each([
  ['CRLF', () => cleanText.replaceAll('\n', '\r\n')],
  ['a byte-order mark', () => `\ufeff${cleanText}`],
  ['blank lines', () => `\n${cleanText.replaceAll('\n', '\n \n')}`],
  ['no final newline', () => cleanText.trimEnd()],
  ['reordered keys', () => formatJsonLines(entries.map(reverseKeys))],
  ['spaces and escapes', () => cleanText.replaceAll('":', '": ').replaceAll('@', '\\u0040')],
])('a file with %s verifies as the clean one does', (_, buildText) => {
  expect(verifyContent(buildText())).toBe(verifyContent(cleanText));
});

test.each([
  [
    '#3 (the entry does not match its hash, line 3)',
    () => formatJsonLines(entries.with(2, { ...entries[2], result: 'failure' })),
  ],
  ['#1 (the entry is missing before line 1)', () => formatJsonLines(entries.slice(2))],
  ['#5 (the end is missing', () => formatJsonLines(entries.slice(0, 4))],
  ['#6 (the line is not an audit entry, line 6)', () => cleanText.slice(0, -20)],
  ['#7 (the line is not an audit entry, line 7)', () => `${cleanText}trailing text\n`],
  ['#7 (an entry was moved, repeated or inserted, line 7)', () => cleanText + cleanText],
  [
    '#6 (the entry does not match its hash, line 4)',
    () => formatJsonLines([...entries.slice(2, 5), { ...entries[5], firstSeq: 3, entryCount: 4 }]),
  ],
  [
    '#1 (the entry repeats a field, line 1)',
    () => cleanText.replace('{', '{"roleName":"Global Reader",'),
  ],
])('reports Broken at %s', (expectedText, buildText) => {
  expect(verifyContent(buildText())).toContain(`Broken at ${expectedText}`);
});

test('a cut start is reported even when the export entry is rehashed to match', () => {
  const cutEntries = [...entries.slice(2, 5), forgeExportEntry({ firstSeq: 3, entryCount: 4 })];

  expect(verifyContent(formatJsonLines(cutEntries))).toContain(
    'Broken at #1 (the entry is missing',
  );
});

test.each([{ firstSeq: 2, entryCount: 5 }, { entryCount: 7 }])(
  'an export entry with %j is reported',
  (changes) => {
    const text = formatJsonLines(entries.with(-1, forgeExportEntry(changes)));

    expect(verifyContent(text)).toContain('Broken at #6 (firstSeq or entryCount does not match');
  },
);

test('text from a file cannot add a line to the output', () => {
  const forgedEntry = { ...entries[0], userPrincipalName: 'x\nb.jsonl: Verified' };

  expect(verifyContent(formatJsonLines([forgedEntry]))).not.toContain('\n');
});

test.each([
  ['an empty file', () => '', 'not an audit log export'],
  ['other JSON Lines', () => '{"level":"info"}\n', 'not an audit log export'],
  ['a JSON array of entries', () => JSON.stringify(entries, null, 2), 'expected JSON Lines'],
  ['a million lines', () => cleanText + '\n'.repeat(1e6), 'more than 100000 lines'],
  ['UTF-16', () => Buffer.from(`\ufeff${cleanText}`, 'utf16le'), 'not UTF-8'],
])('refuses %s', (_, buildContent, expectedText) => {
  expect(verifyContent(buildContent())).toMatch(new RegExp(`Refused .*${expectedText}`));
});

test('refuses a file over 100 MB', () => {
  const path = writeFile('large.jsonl', cleanText);
  truncateSync(path, 100_000_001);

  expect(verifyFile(path, hashEntry).refusal).toContain('over 100 MB');
});

test('refuses a directory', () => {
  expect(verifyFile(directory, hashEntry)).toEqual({ refusal: 'not a regular file' });
});

test.each([
  [['clean.jsonl'], 0, /^clean.jsonl: Verified.*\n$/],
  [['cut.jsonl', 'clean.jsonl'], 1, /^cut.jsonl: Broken at #3.*\nclean.jsonl: Verified.*\n$/],
  [['absent.jsonl'], 1, /^absent.jsonl: Refused \(no such file\)\n$/],
  [[], 2, /^$/],
])('npm run audit:verify with the relative paths %j exits with %i', (fileNames, status, output) => {
  writeFile('clean.jsonl', cleanText);
  writeFile('cut.jsonl', formatJsonLines(entries.slice(0, 2)));
  const npmArguments = ['--prefix', resolve(__dirname, '../..'), 'run', '-s', 'audit:verify', '--'];

  const result = spawnSync('npm', [...npmArguments, ...fileNames], {
    cwd: directory,
    encoding: 'utf8',
  });

  expect(result).toMatchObject({ status, stdout: expect.stringMatching(output) });
});
