const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');

const layers = ['app', 'tools', 'components', 'contexts', 'hooks', 'lib', 'data', 'constants'];
const appCode = layers.map((layer) => `${layer}/**/*.{ts,tsx}`);
const tests = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

// prettier-ignore
const stopwatchLayers = [
  'big', 'people', 'ready', 'saved', 'menu', 'face', 'compare', 'tabs', 'controls', 'lock-screen', 'stats',
  'places', 'feedback', 'laps', 'live', 'touch', 'plan', 'picker', 'sharing', 'store', 'text', 'rules',
];

/** Each folder may import only those after it. */
const oneWay = (parent, folders) =>
  folders.slice(1).map((folder, index) => ({
    target: `${parent}/${folder}`,
    from: folders.slice(0, index + 1).map((above) => `${parent}/${above}`),
    message: `Imports run one way: ${folders.join(' → ')}.`,
  }));

const layerZones = [...oneWay('.', layers), ...oneWay('./tools/stopwatch', stopwatchLayers)];

const toolZones = readdirSync(`${__dirname}/tools`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => ({
    target: `./tools/${name}`,
    from: './tools',
    except: [`./${name}`],
    message: 'Tools never import each other. Move shared code to a shared folder.',
  }));

const hermesLacks = 'Hermes lacks this, so it would crash on a phone.';
const missingIntl = [
  'supportedValuesOf',
  'Segmenter',
  'PluralRules',
  'RelativeTimeFormat',
  'DisplayNames',
  'ListFormat',
];
const bannedProperties = [
  ...missingIntl.map((property) => ({ object: 'Intl', property, message: hermesLacks })),
  { property: 'toSorted', message: hermesLacks },
  { property: 'groupBy', message: hermesLacks },
  { property: 'formatToParts', message: 'Missing or wrong on Hermes for iOS.' },
  { object: 'Math', property: 'random', message: 'Use lib/device/random.' },
  { object: 'Alert', property: 'alert', message: 'Silent in a browser. Use ConfirmDialog.' },
];

const colourLiteral = 'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(\\d.*)$/i]';

module.exports = defineConfig([
  { ignores: ['dist/', '.build/', '.expo/', 'ios/', 'android/'] },
  expo,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  { files: ['*.js', 'test/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: appCode,
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...toolZones] }],
      'no-restricted-properties': ['error', ...bannedProperties],
      'no-console': 'error',
    },
  },
  {
    files: appCode,
    ignores: [...tests, 'components/ui/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['react-native-paper'], message: 'Use the kit in components/ui.' }] },
      ],
    },
  },
  {
    files: appCode,
    ignores: [...tests, 'constants/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: colourLiteral, message: 'Colours live in constants/.' },
      ],
    },
  },
  // fast-check is documented, and reads best, as `fc.…`.
  { files: tests, rules: { 'import/no-named-as-default-member': 'off' } },
  {
    // `require` decides when code is evaluated, and lets mocks load lazily.
    files: ['tools/registry.ts', 'app/load-ahead.ts', ...tests],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
