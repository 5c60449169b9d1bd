import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/test/**', 'app/checks/**', 'e2e/**', 'bench/**'];

/** Limits `files` to importing the workspaces in `allowedWorkspaces`, and never test support. */
function restrictImports(files, allowedWorkspaces, extraPatterns = []) {
  const workspacePattern = {
    regex: `^@tracker/(?!(${allowedWorkspaces.join('|')})(/(?!testing)|$))`,
    message: `Allowed workspaces: ${allowedWorkspaces.join(', ') || 'none'}.`,
  };
  const testPattern = { regex: '^\\..*/test/', message: 'Source must not import test code.' };
  return {
    files,
    rules: {
      'import-x/no-relative-packages': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [workspacePattern, testPattern, ...extraPatterns] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/test-results/', '**/playwright-report/']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      // It overflows the stack on React Navigation's recursive types.
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  { files: ['app/src/**'], extends: [reactHooks.configs.flat.recommended] },
  restrictImports(
    ['core/src/**'],
    [],
    [{ regex: '^(node:|react|expo)', message: 'The core is platform-independent.' }],
  ),
  restrictImports(['api/src/**'], ['core']),
  restrictImports(['server/src/**'], ['core', 'api']),
  restrictImports(['app/src/**'], ['core']),
  restrictImports(['app/index.ts'], ['api']),
);
