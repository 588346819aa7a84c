const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Imports run from the first of these directories towards the last. */
const LAYERS = ['app', 'components', 'hooks', 'stores', 'lib'];

function restrictImports(files, ...groups) {
  const patterns = [
    { group: ['**/dev/**', '**/tests/**', '**/server/**'], message: 'Production code imports no development code.' },
    { regex: '^(date-fns|@expo/vector-icons)$', message: 'Import by path, because Metro bundles the whole index.' },
    ...groups.map((regex) => ({ regex, message: `Imports run one way: ${LAYERS.join(' → ')}.` })),
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const matchLayersAbove = (layer) => `^(@|(\\.\\./)*\\.\\.)/(${LAYERS.slice(0, LAYERS.indexOf(layer)).join('|')})/`;

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', '.cache', 'test-results', 'lib/api/schema.d.ts', 'expo-env.d.ts'] },
  expoConfig,
  // The TypeScript compiler reports these, and much faster.
  {
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/export': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.config.js', '**/*.mjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // A Playwright fixture destructures its first parameter, even to nothing, and has one named `use`.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  restrictImports(['index.tsx', 'app/**', 'services/**', 'constants/**']),
  ...['components', 'hooks', 'stores'].map((layer) => restrictImports([`${layer}/**`], matchLayersAbove(layer))),
  restrictImports(['lib/**'], matchLayersAbove('lib'), '^(react$|react-native|expo|@/services/)'),
]);
