import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const ROOT_DIRECTORY = join(__dirname, '../..');
const CODE_BLOCK_PATTERN = /```.*?```/gs;
/** Matches the target of `[text](target)`, `src="target"` and `href="target"`. */
const LINK_TARGET_PATTERN = /(?<=\]\()[^)\s]+|(?<=\b(?:src|href)=")[^"]+/g;
const HEADING_PATTERN = /(?<=^#+ ).+/gm;

const pagePaths = [
  ...readdirSync(ROOT_DIRECTORY),
  ...readdirSync(join(ROOT_DIRECTORY, 'docs'), { recursive: true }).map((path) => `docs/${path}`),
].filter((path) => path.endsWith('.md'));

function listMatches(pagePath, pattern) {
  const markdown = readFileSync(join(ROOT_DIRECTORY, pagePath), 'utf8');
  return markdown.replace(CODE_BLOCK_PATTERN, '').match(pattern) ?? [];
}

/** Follows GitHub's rule. */
function toAnchor(heading) {
  return heading
    .toLowerCase()
    .replace(/[^\p{L}\p{N}_ -]/gu, '')
    .replaceAll(' ', '-');
}

function isResolvable(pagePath, target) {
  const [relativePath, anchor] = decodeURI(target).split('#');
  const targetPath = relativePath === '' ? pagePath : join(dirname(pagePath), relativePath);
  return (
    existsSync(join(ROOT_DIRECTORY, targetPath)) &&
    (anchor === undefined ||
      listMatches(targetPath, HEADING_PATTERN).map(toAnchor).includes(anchor))
  );
}

test.each(pagePaths)('every relative link and anchor in %s resolves', (pagePath) => {
  const brokenTargets = listMatches(pagePath, LINK_TARGET_PATTERN).filter(
    (target) => !URL.canParse(target) && !isResolvable(pagePath, target),
  );

  expect(brokenTargets).toEqual([]);
});

test('the check finds the links of a page', () => {
  expect(listMatches('README.md', LINK_TARGET_PATTERN)).toContain('docs/security.md');
});

test.each(['docs/absent.md', 'docs/security.md#absent', '#absent'])(
  'the check rejects %s',
  (target) => {
    expect(isResolvable('README.md', target)).toBe(false);
  },
);
