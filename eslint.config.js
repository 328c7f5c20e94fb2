const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** A directory imports only from those before it, which rules out a cycle between directories. */
const SOURCE_LAYERS = [
  'quran',
  'theme',
  'services',
  'api',
  'data',
  'components',
  ...[
    'preferences',
    'position',
    'navigation',
    'audio',
    'bookmarks',
    'notes',
    'verseActions',
    'chapters',
    'reader',
    'tafseer',
    'mushaf',
    'search',
    'home',
    'settings',
    'about',
    'shell',
    'startup',
  ].map((feature) => `features/${feature}`),
  'app',
].map((directory) => `./src/${directory}`);

const IMPORT_ZONES = [
  ...SOURCE_LAYERS.slice(0, -1).map((target, index) => ({
    target,
    from: SOURCE_LAYERS.slice(index + 1),
    message: 'See SOURCE_LAYERS in eslint.config.js.',
  })),
  { target: './src/components', from: ['./src/api', './src/data'] },
  {
    target: ['./src', './index.tsx'],
    from: ['./bench', './content', './dev', './e2e', './scripts'],
  },
  { target: ['./content', './scripts'], from: ['./bench', './dev', './e2e'] },
  { target: './content', from: './src', except: ['./quran', './data/contentSchema.ts'] },
];

module.exports = defineConfig([
  globalIgnores([
    '.cache',
    'android',
    'dist',
    'ios',
    'server',
    '**/.expo',
    '**/generated',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // TypeScript checks these, and they would parse every imported library.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // eslint-config-expo has registered the plugin, so only the preset's rules are taken.
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // Playwright's fixtures require an object pattern as their first parameter.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    // Node programs read the real process.env; only the app's is inlined by the bundler.
    files: ['{bench,content,dev,e2e,scripts}/**'],
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['src/**/*.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="keyboardDismissMode"]',
          message:
            'Use onScrollBeginDrag={Keyboard.dismiss}. With keyboardDismissMode, react-native-web ' +
            'blurs the focused field on every scroll event, including a programmatic one.',
        },
      ],
    },
  },
  {
    files: ['src/app/**/*.tsx'],
    ignores: ['**/_layout.tsx'],
    rules: { 'max-lines': ['error', 59] },
  },
]);
