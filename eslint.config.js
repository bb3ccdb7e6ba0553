const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Each folder, and the folders that it must not import from. */
const FORBIDDEN_IMPORTS = {
  domain: ['src', 'functions', 'dev', 'test'],
  functions: ['src', 'dev', 'test'],
  'index.ts': ['functions', 'dev', 'test'],
  src: ['functions', 'dev', 'test'],
  'src/screens': ['src/services'],
  'src/navigation': ['src/services'],
  'src/components': ['src/services', 'src/hooks', 'src/screens', 'src/navigation'],
  'src/hooks': ['src/components', 'src/screens', 'src/navigation'],
  'src/stores': ['src/components', 'src/hooks', 'src/screens', 'src/navigation'],
  'src/services': ['src/components', 'src/hooks', 'src/screens', 'src/navigation', 'src/stores'],
  dev: ['test'],
};

const LITERAL_COLOURS = ['Literal[value', 'TemplateElement[value.raw'].map((node) => ({
  selector: `${node}=/#[0-9a-f]{3,8}\\b|(rgb|hsl)a?\\(/i]`,
  message: 'Colours come from src/theme.',
}));

const CLOCK_READS = [
  "CallExpression[callee.object.name='Date'][callee.property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
].map((selector) => ({
  selector,
  message: 'The time is passed in, or comes from the clock store.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/lib', '**/.expo', '.local', 'android', 'ios']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // The type check covers these, and they parse all of node_modules.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })),
        },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@domain/**', group: 'internal', position: 'before' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['domain/**'], rules: { 'no-restricted-syntax': ['error', ...CLOCK_READS] } },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', 'src/stores/clock.ts'],
    rules: { 'no-restricted-syntax': ['error', ...LITERAL_COLOURS, ...CLOCK_READS] },
  },
  {
    files: ['src/**', 'domain/**'],
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(firebase|@react-native-async-storage/)',
              message: 'Only src/services talks to Firebase and to device storage.',
            },
          ],
        },
      ],
    },
  },
]);
