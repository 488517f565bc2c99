import fc from 'fast-check';
import {
  computeSha256Hex,
  hashEntry,
  SAMPLE_EVENT,
} from '../../test/acceptance/audit/auditFixtures';
import { buildNextEntry, createEmptyCheckpoint } from './checkpoint';
import { getHashIfUnchanged, serializeEntry } from './entryJson';
import { GENESIS_HASH } from './hashChain';

const TEXT_FRAGMENTS = [...'a"\\}\n\0\u2028é🔑', '\ud83d', ',"hash":"'];

const buildEntry = (fields) =>
  buildNextEntry(createEmptyCheckpoint('chain'), { ...SAMPLE_EVENT, ...fields }, 0, hashEntry);

const checkJson = (json, prevHash = GENESIS_HASH) =>
  getHashIfUnchanged(json, prevHash, computeSha256Hex);

test('the stored text of any entry yields its RFC 8785 hash', () => {
  const fields = fc.record({
    justification: fc.string({ unit: fc.constantFrom(...TEXT_FRAGMENTS) }),
    durationMinutes: fc.option(fc.nat(), { nil: undefined }),
  });

  fc.assert(
    fc.property(fields.map(buildEntry), (entry) => {
      expect(checkJson(serializeEntry(entry))).toBe(hashEntry(entry));
    }),
    { seed: 1 },
  );
});

test('replacing any one character of the stored text fails the check', () => {
  const characters = [...serializeEntry(buildEntry())];

  const editedTexts = characters.map((_, index) => characters.with(index, '~').join(''));

  expect(editedTexts.filter((json) => checkJson(json) !== undefined)).toEqual([]);
});

test('an unchanged entry fails the check after another prevHash', () => {
  expect(checkJson(serializeEntry(buildEntry()), 'f'.repeat(64))).toBeUndefined();
});
