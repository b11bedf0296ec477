const DEV = { group: ['**/dev/**'], message: 'The app must work with dev/ deleted.' };
const DEVICE = { group: ['**/services/device', '**/services/device/**'], message: 'Only index.js hands these in.' };

/** Imports run one way: screens → store → study → data. */
const layer = (files, above, packages = []) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: packages,
        patterns: [
          DEV,
          DEVICE,
          ...above.map(name => ({
            group: [`../**/${name}/**`, `../**/${name}`],
            message: `This layer is below ${name}.`,
          })),
        ],
      },
    ],
  },
});

const VIEW = ['screens', 'components', 'navigation', 'hooks'];
const NOT_IN_HERMES = 'Node has this, and Hermes does not.';
const hermesGaps = [
  { property: 'toSorted', message: NOT_IN_HERMES },
  { property: 'groupBy', message: NOT_IN_HERMES },
  { object: 'Array', property: 'fromAsync', message: NOT_IN_HERMES },
];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/dist', '/assets', '/coverage', '/test-results', '/vendor', '/ios', '/android', '!.*.js'],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'structuredClone',
          'TextDecoder',
          'Iterator',
          'Intl',
          'window',
          'document',
          'process',
        ],
        'no-restricted-properties': ['error', ...hermesGaps],
        'no-restricted-syntax': [
          'error',
          { selector: 'Literal[regex.flags=/v/]', message: NOT_IN_HERMES },
          { selector: "Literal[value='web']", message: 'The app does not ask whether it runs in a browser.' },
        ],
      },
    },
    layer(['App.tsx', 'src/**'], []),
    layer(['src/components/**'], ['screens', 'store']),
    layer(['src/store/**'], VIEW, ['react-native']),
    layer(['src/study/**'], [...VIEW, 'store', 'services'], ['react', 'react-native']),
    layer(['src/data/**'], [...VIEW, 'store', 'services', 'study'], ['react', 'react-native']),
    {
      files: ['src/study/**'],
      rules: {
        'no-restricted-properties': [
          'error',
          ...hermesGaps,
          { object: 'Date', property: 'now', message: 'Rules take the time as an argument.' },
          { object: 'Math', property: 'random', message: 'Rules take a seed as an argument.' },
        ],
      },
    },
    { files: ['__tests__/**/*.js', 'jest.setup.js'], env: { jest: true, node: true, es2022: true } },
    {
      files: ['dev/**/*.{ts,tsx,js}', 'e2e/**/*.js', 'bench/**/*.{ts,js}', 'scripts/**/*.ts'],
      env: { browser: true, node: true, es2022: true },
    },
  ],
};
