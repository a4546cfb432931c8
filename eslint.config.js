import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

export default defineConfig([
  { ignores: ['.cache/', '**/.expo/', 'dist/', 'ios/', 'android/'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: ['error', 'always'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'react/prop-types': 'error',
      // Node loads common/ and the pure parts of src/ directly, and it needs extensions.
      'import/extensions': ['error', 'ignorePackages'],
      // These rules parse every imported package; dependency-cruiser checks resolution instead.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Use a colour token from src/theme.',
        },
      ],
    },
  },
  {
    files: ['server/**', 'dev/**', 'tests/**', 'bench/**', '.ci/**', '*.config.*', '.*.cjs'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['tests/src/**'], languageOptions: { globals: globals.jest } },
]);
