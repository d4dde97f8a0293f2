const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**', 'e2e/**'];
const REACT_FILES = ['index.ts', 'src/**', 'portal/**', 'dev/app/**', 'test/**'];

const devImports = { regex: '(^|/)dev/', message: 'Production code must not import from dev/.' };
const serverImports = { regex: '(^|/)server/', message: 'Use the generated API types.' };
const portalImports = { regex: '(^|/)portal/', message: 'src/ must not import from portal/.' };
const appImports = { regex: '^@/', message: 'The server must not import from the app.' };
const iconBarrelImports = {
  regex: '^@fortawesome/free-[a-z]+-svg-icons$',
  message: 'Import each icon from its own module, or the bundle contains all of them.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', '**/*.generated.ts', 'ios/', 'android/']),
  {
    files: REACT_FILES.map((pattern) => pattern.replace('**', '**/*.{ts,tsx}')),
    extends: [expoConfig],
    // tsc resolves these imports; the import plugin would parse every dependency again.
    rules: {
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|wav|ttf)$'] }],
    },
  },
  {
    files: ['server/src/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: TEST_FILES.map((pattern) => pattern.replace(/\*\*$/, '**/*.{ts,tsx}')),
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  restrictImports(
    ['index.ts', 'src/**/*.{ts,tsx}'],
    [devImports, serverImports, portalImports, iconBarrelImports],
  ),
  restrictImports(['portal/**/*.{ts,tsx}'], [devImports, serverImports, iconBarrelImports]),
  restrictImports(['server/src/**/*.ts'], [devImports, appImports]),
);
