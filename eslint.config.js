import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import imports from 'eslint-plugin-import';
import typescript from 'typescript-eslint';

/** The folders of _shared above schemas and time. Each may import only from those before it. */
const LAYERS = [
  'http',
  'recurrence',
  'places',
  'memory',
  'weather',
  'planning',
  'interpreter',
  'alerts',
  'repositories',
  'assistant',
];
const shared = (folder) => `supabase/functions/_shared/${folder}`;

const forbiddenImports = [
  { target: ['mobile', 'supabase'], from: ['dev', 'test', 'bench'] },
  { target: ['mobile', shared('schemas'), shared('time')], from: LAYERS.map(shared) },
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    target: shared(layer),
    from: LAYERS.slice(index + 1).map(shared),
  })),
];

export default defineConfig([
  globalIgnores(['.local', '**/dist', '**/.expo', 'mobile/ios', 'mobile/android']),
  { files: ['mobile/**'], extends: [expo] },
  {
    files: ['**/*.{ts,js,mjs}'],
    ignores: ['mobile/**'],
    extends: [typescript.configs.recommended],
    plugins: { import: imports },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      eqeqeq: ['error', 'smart'],
    },
  },
  {
    files: ['{mobile,supabase}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { 'import/no-restricted-paths': ['error', { zones: forbiddenImports }] },
  },
]);
