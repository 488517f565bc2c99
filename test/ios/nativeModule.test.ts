import { readdirSync, rmSync } from 'node:fs';
import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { runCommand } from '../../scripts/buildReleaseBundle';
import { APP_DIRECTORY, listAppFiles, readText } from './iosFiles';

const CODEGEN_DIRECTORY = 'build/codegen';
const FOUNDATION_SELECTORS = ['new'];

const swiftPaths = listAppFiles(/\.swift$/);
const adapterSource = readText(`${APP_DIRECTORY}/NativeDevice/RCTNativeDevice.mm`);

let generatedHeader;

/** Returns each instance method's signature, with its types, on one line. */
function listSignatures(objectiveCSource) {
  const signatures = objectiveCSource.match(/^- \([^;{]+/gm) ?? [];
  return signatures.map((signature) => signature.replace(/\s+/g, ' ').trim());
}

/** Returns the first capture group of each match in the Swift files. */
function listSwiftMatches(pattern) {
  return swiftPaths.flatMap((filePath) =>
    [...readText(filePath).matchAll(pattern)].map((match) => match[1]),
  );
}

function toSelector(text) {
  return text.match(/\w+:/g)?.join('') ?? text.match(/\w+$/)[0];
}

/** Removes the innermost `[receiver message]` repeatedly, so that nested sends are read apart. */
function listSentSelectors(objectiveCSource) {
  const match = /\[([^[\]]+)\]/.exec(objectiveCSource);
  return match
    ? [toSelector(match[1]), ...listSentSelectors(objectiveCSource.replace(match[0], 'result'))]
    : [];
}

/** The parser marks a missing token with a zero-width node instead of an ERROR node. */
function listSyntaxErrorLines(node) {
  const { start, end } = node.range();
  const isError = node.kind() === 'ERROR' || start.index === end.index;
  return isError ? [start.line + 1] : node.children().flatMap(listSyntaxErrorLines);
}

beforeAll(() => {
  registerDynamicLanguage({ swift: swiftLanguage });
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  const codegenScript = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
  runCommand('node', [codegenScript, '-p', '.', '-t', 'ios', '-o', CODEGEN_DIRECTORY]);
  const headerPath = readdirSync(CODEGEN_DIRECTORY, { recursive: true }).find((filePath) =>
    filePath.endsWith('/RoleActivationSpec.h'),
  );
  generatedHeader = readText(`${CODEGEN_DIRECTORY}/${headerPath}`);
});

test('the adapter implements every method of the generated protocol', () => {
  const protocolSignatures = listSignatures(
    /@protocol NativeDeviceSpec[^@]+/.exec(generatedHeader)[0],
  );

  expect(protocolSignatures).not.toEqual([]);
  expect(listSignatures(adapterSource)).toEqual(expect.arrayContaining(protocolSignatures));
});

test('the adapter sends exactly the selectors that Swift and codegen declare for it', () => {
  const swiftSelectors = listSwiftMatches(/@objc\(([\w:]+)\)\s+[\w ]*\bfunc\b/g);
  const emitterSelectors = listSignatures(generatedHeader)
    .map(toSelector)
    .filter((selector) => selector.startsWith('emit'));

  expect(new Set(listSentSelectors(adapterSource))).toEqual(
    new Set([...swiftSelectors, ...emitterSelectors, ...FOUNDATION_SELECTORS]),
  );
});

test('the adapter calls a @MainActor class only on the main queue', () => {
  const classNames = listSwiftMatches(/@MainActor\s+[\w ]*\bclass (\w+)/g);
  const undispatchedSource = adapterSource.replace(
    /dispatch_async\(dispatch_get_main_queue\(\).+?\n {2}}\);/gs,
    '',
  );

  expect(classNames).not.toEqual([]);
  expect(classNames.filter((className) => undispatchedSource.includes(`[${className}`))).toEqual(
    [],
  );
});

test('every Swift class keeps its module-qualified Objective-C runtime name', () => {
  expect(listSwiftMatches(/@objc\((\w+)\)[@\w\s]*\bclass\b/g)).toEqual([]);
});

test.each(swiftPaths)('%s parses', (filePath) => {
  expect(listSyntaxErrorLines(parse('swift', readText(filePath)).root())).toEqual([]);
});

test('the syntax check notices a missing brace', () => {
  expect(listSyntaxErrorLines(parse('swift', 'class A { func b() { }').root())).not.toEqual([]);
});
