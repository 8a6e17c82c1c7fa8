import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

/** A layer of the app may import only the layers after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'services', 'store', 'lib'];
const layerZones = LAYERS.map((layer, index) => ({
  target: `./mobile/${layer}`,
  from: ['providers', ...LAYERS.slice(0, index)].map((above) => `./mobile/${above}`),
  message: 'Imports run one way: see docs/architecture.md.',
}));

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'mobile/android', 'mobile/ios', 'test-results']),
  expo,
  {
    settings: {
      'import/resolver': {
        typescript: { project: `${import.meta.dirname}/mobile/tsconfig.json` },
      },
    },
    rules: { 'import/no-named-as-default': 'off', 'import/no-named-as-default-member': 'off' },
  },
  { files: ['**/*.js', '**/*.cjs'], languageOptions: { globals: globals.node } },
  { files: ['mobile/test/**/*.js'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: 'Its index runs every function’s module: import date-fns/NAME.',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...layerZones,
            { target: './domain', from: ['./mobile', './server'] },
            { target: './server', from: './mobile' },
            { target: './mobile', from: './server' },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'mobile/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
]);
