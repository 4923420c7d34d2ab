import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

export default defineConfig([
  globalIgnores(['.local', '**/dist', '**/.expo', 'mobile/ios', 'mobile/android']),
  { files: ['mobile/**'], extends: [expo] },
  { files: ['**/*.{ts,js,mjs}'], ignores: ['mobile/**'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      eqeqeq: ['error', 'smart'],
    },
  },
]);
