const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const PHONE = ['app', 'components', 'hooks', 'lib', 'constants', 'locales'];
const BACKEND = ['server', 'drizzle'];
const TOOLING = ['dev', 'test', 'bench', 'scripts'];

const heavyOnPhone = [
  { name: 'zod', message: 'zod stays on the server: import types only.', allowTypeImports: true },
  { name: 'react-native-reanimated', message: 'Use hooks/use-cycle: Reanimated is heavy on the web.' },

  { name: '@expo-google-fonts/inter', message: 'Import one weight by its own path.' },
];
const contractValues = {
  regex: '^@/shared/contracts/',
  message: 'Contracts pull in zod: import their types only.',
  allowTypeImports: true,
};
// Every path that leaves a folder starts with "@/", so the layer rules below see all of them.
const parentPaths = { regex: '(^|/)\\.\\.(/|$)', message: 'Use "@/" to import from outside this folder.' };

const inFolders = (folders) => folders.map((folder) => `${folder}/**/*.{ts,tsx}`);

function layer(files, forbidden, { paths = [], patterns = [] } = {}) {
  const message = 'This layer may not import that one: see docs/architecture.md.';
  const layers = { regex: `^@/(${forbidden.join('|')})(/|$)`, message };
  const tooling = { regex: `^(@|\\.)/(${TOOLING.join('|')})(/|$)`, message };
  const restrictions = { paths, patterns: [layers, tooling, parentPaths, ...patterns] };
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', restrictions] } };
}

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.data', '**/.expo', 'test-results'] },
  expo,
  {
    // The type checker already proves these, at a fraction of the cost.
    rules: {
      '@typescript-eslint/no-redeclare': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  layer(inFolders(['shared']), [...PHONE, ...BACKEND, 'content']),
  layer(inFolders(['content']), [...PHONE, ...BACKEND]),
  layer(inFolders(BACKEND), PHONE),
  layer(['index.ts', ...inFolders(PHONE)], [...BACKEND, 'content'], {
    paths: heavyOnPhone,
    patterns: [contractValues],
  }),
]);
