const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of src/, outermost first. A layer imports only from the layers after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['app'],
  ['sync'],
  ['database', 'api'],
  ['services'],
  ['domain', 'lib', 'styles'],
];

const layerZones = LAYERS.slice(1).flatMap((directories, index) =>
  LAYERS.slice(0, index + 1)
    .flat()
    .map((outerDirectory) => ({
      target: directories.map((directory) => `./src/${directory}`),
      from: `./src/${outerDirectory}`,
      except: outerDirectory === 'navigation' ? ['./routes.ts'] : [],
    })),
);

const screenZones = readdirSync(`${__dirname}/src/screens`).map((name) => ({
  target: `./src/screens/${name}`,
  from: './src/screens',
  except: [`./${name}`],
}));

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.venv/',
    'server/',
    'dev/public/',
    'storybook-static/',
    'playwright-report/',
    'src/api/generated/',
    'src/database/migrations/',
  ]),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript checks imported names; these rules would parse every dependency again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['src/**', 'App.tsx', 'index.ts'],
    ignores: [...TEST_FILES, '**/*.stories.tsx'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import lucide-react-native/icons/<name>; the root adds every icon.',
            },
            { name: 'date-fns', message: 'Import date-fns/<name>; the root adds every function.' },
          ],
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...screenZones,
            { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './test'] },
          ],
        },
      ],
    },
  },
]);
