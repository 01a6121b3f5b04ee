const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** The directories of `src/` that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  domain: [],
  theme: [],
  i18n: ['domain'],
  content: ['domain'],
  services: ['domain'],
  storage: ['domain', 'services'],
  adapters: ['domain', 'services', 'theme'],
  components: ['domain', 'i18n', 'services', 'theme'],
  store: ['content', 'domain', 'i18n', 'services', 'storage'],
  hooks: ['content', 'domain', 'i18n', 'services', 'store', 'theme'],
  screens: ['components', 'content', 'domain', 'hooks', 'i18n', 'services', 'store', 'theme'],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  })),
  { target: './app', from: './src', except: ['./screens'] },
  { target: './src/*.tsx', from: './src/adapters' },
  { target: ['./app', './src', './index.ts'], from: ['./dev', './test'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const HERMES_MISSING_MEMBERS = {
  Intl: ['PluralRules', 'Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'],
  Object: ['groupBy'],
  Map: ['groupBy'],
  Array: ['fromAsync'],
  Uint8Array: ['fromBase64'],
};

const barrelImports = ['lucide-react-native', 'date-fns', 'date-fns/locale'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import by path: the barrel file adds every export to the bundle.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: barrelImports }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc performs these checks.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['index.ts', '{app,src}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'Iterator', 'Temporal'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...Object.entries(HERMES_MISSING_MEMBERS).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
        ),
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name="Object"])[property.name!="next"]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*'] }] },
  },
  {
    // `require` defers evaluation of a JSON file until its first use.
    files: ['src/content/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
