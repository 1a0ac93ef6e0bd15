const reactNativeConfig = require('@react-native/eslint-config/flat');
const typescriptEslint = require('typescript-eslint');

const devImports = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'Production code must not import dev/, test/ or e2e/.',
};
const firebaseImports = {
  regex: '^(firebase|@firebase)(/|$)',
  message: 'Only src/services/backend imports firebase.',
};
const deviceLibraryImports = {
  regex:
    '^(@notifee/|@react-native-async-storage/|@react-native-community/|@react-native-documents/|' +
    'react-native-(biometrics|blob-util|device-info|image-picker|incall-manager|nitro-sound|permissions|share|webrtc))',
  message: 'Only src/services/device imports a device library.',
};
const lucideIndexImport = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import each icon from lucide-react-native/icons/<name>: Metro does not tree-shake.',
};
const featureImports = {
  group: ['**/view/**', '**/services/**', '**/shared/**', '**/navigation/**', '**/contracts/**'],
  message: 'The design system must not import a feature.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const appImports = [devImports, lucideIndexImport];
const hermesMessage = 'Hermes does not implement this API.';

module.exports = [
  { ignores: ['build/', 'functions/dist/', 'android/', 'ios/'] },
  ...reactNativeConfig,
  { files: ['**/*.mts'], languageOptions: { parser: typescriptEslint.parser } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-void': ['error', { allowAsStatement: true }],
    },
  },
  restrictImports(['functions/**', 'contracts/**', 'scripts/**'], [devImports]),
  restrictImports(['src/**'], [...appImports, firebaseImports, deviceLibraryImports]),
  restrictImports(['src/services/backend/**'], [...appImports, deviceLibraryImports]),
  restrictImports(['src/services/device/**'], [...appImports, firebaseImports]),
  restrictImports(
    ['src/design-system/**'],
    [...appImports, firebaseImports, deviceLibraryImports, featureImports],
  ),
  {
    files: ['src/**', 'contracts/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'TextDecoder'].map(name => ({ name, message: hermesMessage })),
        ...['window', 'document', 'navigator', 'localStorage'].map(name => ({
          name,
          message: 'A phone has no DOM.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'formatToParts' },
          { property: 'tz' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'Intl', property: 'RelativeTimeFormat' },
          { object: 'Intl', property: 'PluralRules' },
          { object: 'Intl', property: 'ListFormat' },
          { object: 'Intl', property: 'DisplayNames' },
          { object: 'Intl', property: 'Locale' },
          { object: 'Intl', property: 'Segmenter' },
          { object: 'Intl', property: 'supportedValuesOf' },
          { object: 'Array', property: 'fromAsync' },
          { object: 'AbortSignal' },
          { property: 'throwIfAborted' },
          { object: 'crypto', property: 'randomUUID' },
        ].map(api => ({ ...api, message: hermesMessage })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name="signDisplay"]', message: hermesMessage },
        { selector: 'Property[key.name="notation"]', message: hermesMessage },
        {
          selector: 'NewExpression[callee.name="URL"]',
          message: "React Native's URL neither validates nor normalizes its input.",
        },
      ],
    },
  },
];
