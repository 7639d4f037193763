const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const {importX} = require('eslint-plugin-import-x');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js', 'test/**'];

const PACKAGE_ROOTS = ['lucide-react-native', 'date-fns'].map(name => ({
  name,
  message: 'Import the one module that you need: the package root adds megabytes to the bundle.',
}));

const NATIVE_ONLY_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/netinfo',
  'react-native-bootsplash',
  'react-native-config',
  'react-native-device-info',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-print',
  'react-native-share',
  'react-native-view-shot',
].map(name => ({name, message: 'Use the injected service: only its adapter imports this.'}));

const MISSING_IN_HERMES = 'Hermes does not implement this.';

// Imports point one way: screen → hook → slice → service, and anything may import domain/.
const IMPORT_ZONES = [
  {target: ['./src', './index.js'], from: ['./dev', './test', './server']},
  {target: './src/domain', from: './src', except: ['./domain']},
  {
    target: './src/services',
    from: './src',
    except: ['./services', './domain', './theme', './utils'],
  },
  {
    target: './src/redux',
    from: './src',
    except: ['./redux', './services', './domain', './theme', './utils'],
  },
  {target: './src/hooks', from: ['./src/screens', './src/routes']},
  {target: './src/components', from: './src/screens'},
  {target: ['./src/screens', './src/components'], from: ['./src/redux', './src/services']},
  {
    target: ['./src/App.js', './src/hooks', './src/providers', './src/redux', './src/routes'],
    from: './src/services/device',
    message: 'Only an entry point imports a device adapter.',
  },
];

module.exports = [
  // server/ has its own configuration and lint command.
  {ignores: ['android/', 'ios/', 'build/', 'coverage/', 'server/', '**/*.d.ts']},
  js.configs.recommended,
  ...reactNativeConfig,
  {
    plugins: {'import-x': importX},
    // React Native defines this global, but its ESLint configuration omits it.
    languageOptions: {globals: {performance: 'readonly'}},
    settings: {
      'import-x/resolver': {'babel-module': {}},
      'import-x/ignore': ['node_modules'],
      'import-x/internal-regex': '^~',
    },
    rules: {
      curly: 'error',
      'import-x/default': 'error',
      'import-x/named': 'error',
      'import-x/no-duplicates': 'error',
      'import-x/no-unresolved': ['error', {ignore: ['^[^.~]']}],
      'import-x/order': [
        'error',
        {
          alphabetize: {order: 'asc', caseInsensitive: true},
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
        },
      ],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': ['error', {zones: IMPORT_ZONES}],
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'crypto'].map(name => ({name, message: MISSING_IN_HERMES})),
        ...['window', 'document', 'localStorage', '__DEV__'].map(name => ({
          name,
          message: 'An entry point passes in whatever differs between builds.',
        })),
      ],
      'no-restricted-imports': ['error', {paths: [...PACKAGE_ROOTS, ...NATIVE_ONLY_LIBRARIES]}],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'groupBy',
          'ListFormat',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
        ].map(property => ({property, message: MISSING_IN_HERMES})),
      ],
      'react-native/no-color-literals': 'error',
      'react-native/no-raw-text': ['error', {skip: ['ThemedText']}],
    },
  },
  {
    files: ['src/services/device/**'],
    rules: {'no-restricted-imports': ['error', {paths: PACKAGE_ROOTS}]},
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: PACKAGE_ROOTS,
          patterns: [
            {regex: 'react|redux|axios|uuid', message: 'domain/ holds only pure functions.'},
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'bench/**', 'dev/**', 'e2e/**', 'scripts/**', ...TEST_FILES],
    languageOptions: {globals: globals.node},
  },
  {files: ['dev/preview/**', 'e2e/**'], languageOptions: {globals: globals.browser}},
  {files: ['bench/**'], languageOptions: {globals: globals.jest}},
  {
    files: TEST_FILES,
    languageOptions: {globals: globals.jest},
    rules: {'jest/expect-expect': 'error'},
  },
];
