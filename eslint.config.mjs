import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

/** Directories of src/, from the top layer down. A directory imports only from lower layers. */
const LAYERS = [
  ['app'],
  ['features'],
  ['session'],
  ['roleRequests', 'demo'],
  ['auth', 'directory', 'audit'],
  ['config', 'navigation', 'ui'],
  ['storage'],
  ['platform'],
  ['lib'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map((directory) => ({
    target: `src/${directory}`,
    from: [
      'src/main.tsx',
      ...LAYERS.slice(0, layerIndex + 1)
        .flat()
        .filter((otherDirectory) => otherDirectory !== directory)
        .map((otherDirectory) => `src/${otherDirectory}`),
      ...(directory === 'platform' ? [] : ['src/platform/ios']),
    ],
  })),
);

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx}'];

export default defineConfig(
  globalIgnores(['build/', 'coverage/', 'ios/', 'vendor/']),
  js.configs.recommended,
  { rules: { eqeqeq: 'error', curly: 'error', 'no-nested-ternary': 'error' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: { project: ['tsconfig.app.json', 'tsconfig.tools.json'] },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Services are closures that never use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'tsconfig.app.json' })],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: 'src', from: ['dev', 'test', 'scripts', 'bench'] }] },
      ],
      'no-console': 'error',
      // Node provides these in tests. On the phone they are missing, misparse, or bypass the pins.
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'URL', 'URLSearchParams', 'structuredClone', 'process'],
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'window', 'document'],
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks toSorted. Use lodash/sortBy.' },
        { object: 'Platform', property: 'OS', message: 'The app runs only on iOS.' },
      ],
      'no-restricted-imports': ['error', { name: 'lodash', message: 'Import lodash/<function>.' }],
    },
  },
  { files: TEST_FILES, extends: [tseslint.configs.recommended] },
);
