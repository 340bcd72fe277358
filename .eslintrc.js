const HERMES_MESSAGE = 'Hermes does not implement this API.';

const missingHermesApis = [
  {property: 'toSorted'},
  {object: 'crypto', property: 'randomUUID'},
  {object: 'AbortSignal', property: 'timeout'},
  {object: 'AbortSignal', property: 'any'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Intl', property: 'supportedValuesOf'},
].map(api => ({...api, message: HERMES_MESSAGE}));

const iconPackageRoots = ['solid', 'regular'].map(style => ({
  name: `@fortawesome/free-${style}-svg-icons`,
  message: 'Import each icon from its own file; the package root adds 1 MB.',
}));

// A layer imports only from the layers after it.
const layers = [
  'components',
  'lib/Hooks',
  'lib/Services',
  'lib/Apis',
  'lib/Helpers',
];

function restrictImports(files, forbiddenDirectories) {
  const patterns = forbiddenDirectories.map(
    directory => `**/${directory.replace('lib/', '')}/**`,
  );
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', {paths: iconPackageRoots, patterns}],
    },
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['server/', 'build/', 'types/ApiSchema.ts'],
  overrides: [
    {
      files: ['App.tsx', 'index.js', 'components/**', 'lib/**', 'styles/**'],
      rules: {
        'no-restricted-properties': ['error', ...missingHermesApis],
        'no-restricted-globals': [
          'error',
          {name: 'TextDecoder', message: HERMES_MESSAGE},
          {name: 'structuredClone', message: HERMES_MESSAGE},
        ],
      },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    restrictImports(['index.js', 'lib/Adapters/**'], ['dev']),
    restrictImports(['App.tsx'], ['dev', 'lib/Adapters']),
    ...layers.map((layer, index) =>
      restrictImports(
        [`${layer}/**`],
        ['dev', 'lib/Adapters', ...layers.slice(0, index)],
      ),
    ),
  ],
};
