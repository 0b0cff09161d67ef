import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const MISSING_GLOBALS = ['crypto', 'Buffer', 'Worker', 'WebAssembly', 'Blob', 'Iterator'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'localStorage', 'indexedDB'];
const MISSING_METHODS = [
  'toSorted',
  'union',
  'intersection',
  'difference',
  'symmetricDifference',
  'isSubsetOf',
  'isSupersetOf',
  'isDisjointFrom',
  'toArray',
];
const MISSING_STATIC_MEMBERS = [
  ['Object', 'groupBy'],
  ['Map', 'groupBy'],
  ['Array', 'fromAsync'],
  ['Promise', 'try'],
  ['Promise', 'withResolvers'],
  ['RegExp', 'escape'],
];

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[...MISSING_GLOBALS, ...BROWSER_GLOBALS].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({
      property,
      allowObjects: ['z'],
      message: HERMES_MESSAGE,
    })),
    ...MISSING_STATIC_MEMBERS.map(([object, property]) => ({
      object,
      property,
      message: HERMES_MESSAGE,
    })),
    {
      object: 'Intl',
      allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
      message: HERMES_MESSAGE,
    },
    { object: 'Date', property: 'parse', message: 'Hermes parses few formats. Use date-fns.' },
  ],
  'no-restricted-syntax': [
    'error',
    { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the v flag.' },
    {
      selector:
        'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/][property.name!="next"]',
      message: 'Hermes does not implement iterator helpers. Spread the iterator into an array.',
    },
  ],
};

const LAYERS = ['domain', 'db', 'ui', 'screens', 'phone'];
const ALLOWED_IMPORTS = {
  domain: [],
  ui: [],
  db: ['domain'],
  screens: ['db', 'domain', 'ui'],
  phone: ['db', 'domain'],
};

const layerZones = LAYERS.map((layer) => ({
  target: `./src/${layer}`,
  from: LAYERS.filter((other) => other !== layer && !ALLOWED_IMPORTS[layer].includes(other)).map(
    (other) => `./src/${other}`,
  ),
}));

function restrictPackages(files, packages) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: packages }] } };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      // The compiler checks this, and the rule reparses every imported package.
      'import/namespace': 'off',
    },
  },
  {
    files: ['index.tsx', 'src/**'],
    rules: {
      ...hermesRules,
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/*.{ts,tsx}', from: './src/phone' },
            { target: ['./src', './index.tsx'], from: ['./dev', './test'] },
          ],
        },
      ],
    },
  },
  restrictPackages(['src/domain/**'], ['react', 'react-native*', 'expo', 'expo-*', '@nozbe/*']),
  restrictPackages(['src/db/**'], ['react', 'react-native*', 'expo', 'expo-*']),
  {
    files: ['src/screens/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: ['@nozbe/*'],
          paths: [
            {
              name: 'react-native',
              importNames: ['Text', 'Pressable', 'Modal', 'Alert'],
              message: 'Use the component from src/ui.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
);
