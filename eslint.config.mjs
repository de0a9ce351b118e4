import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const BARREL_IMPORTS = [
  {
    name: 'lucide-react-native',
    allowTypeImports: true,
    message: "Import 'lucide-react-native/icons/NAME': the barrel bundles every icon.",
  },
  { name: 'date-fns', message: "Import 'date-fns/NAME': the barrel bundles every function." },
];
const NON_PRODUCTION_IMPORTS = [
  { regex: '(^|/)dev(/|$)', message: 'Production code must not import from dev/.' },
  { regex: '(^|/)testing/', message: 'Production code must not import test utilities.' },
];
const TEST_FILES = ['**/*.test.*', '**/*.perf-test.*', '**/testing/**'];

export default defineConfig([
  globalIgnores([
    'apps/api',
    '**/dist',
    '**/.expo',
    '**/generated',
    'docs',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    rules: {
      // tsc resolves and checks imports; these rules would parse every dependency a second time.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['apps/mobile/{app,src}/**', 'apps/mobile/index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass what differs from the entry point.' },
      ],
      'no-restricted-imports': [
        'error',
        { paths: BARREL_IMPORTS, patterns: NON_PRODUCTION_IMPORTS },
      ],
    },
  },
  {
    // jest.mock factories are hoisted above imports, so they have to use require.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright's fixtures take a callback named `use` and a destructuring pattern that may be empty.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
