import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getHashIfUnchanged, serializeEntry } from '../../../src/audit/entryJson';
import { computeSha256Hex, hashEntry } from './auditFixtures';

const page = readFileSync(join(__dirname, '../../../docs/audit-log.md'), 'utf8');
const [entryJson] = /^\{.*\}$/m.exec(page);
const [, commandInput] = /^printf %s '(.*)'/m.exec(page);
const entry = JSON.parse(entryJson);

test('the documented entry has the hash that the app computes', () => {
  expect(hashEntry(entry)).toBe(entry.hash);
});

test('the documented command prints that hash', () => {
  expect(computeSha256Hex(commandInput)).toBe(entry.hash);
});

test('the app stores the entry exactly as documented', () => {
  expect(serializeEntry({ hash: entry.hash, seq: entry.seq, ...entry })).toBe(entryJson);
});

test('the stored form is verified without the full check', () => {
  expect(getHashIfUnchanged(entryJson, entry.prevHash, computeSha256Hex)).toBe(entry.hash);
});
