import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores, includeIgnoreFile } from 'eslint/config';
import globals from 'globals';
import { builtinModules } from 'node:module';
import { fileURLToPath } from 'node:url';
import typescript from 'typescript-eslint';

const tests = ['test/**', '**/*.test.{ts,tsx}'];
const layer = (name) => `^(@/|(\\.\\./)+)${name}(/|$)`;
const node = `^(node:.*|${builtinModules.join('|')})$`;
const frameworks = '^(react|expo|@expo/|@react-native)';

const forbidImports = (folder, message, ...sources) => ({
  files: [`src/${folder}/**`],
  ignores: tests,
  rules: { 'no-restricted-imports': ['error', { patterns: sources.map((regex) => ({ regex, message })) }] },
});

export default defineConfig(
  includeIgnoreFile(fileURLToPath(new URL('.gitignore', import.meta.url))),
  globalIgnores(['.cache']),
  js.configs.recommended,
  typescript.configs.recommended,
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{js,cjs}', ...tests], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['{src,server,tools}/**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  { files: ['src/{app,screens,ui,i18n}/**'], extends: [reactHooks.configs.flat.recommended] },
  forbidImports(
    'core',
    'The engine runs everywhere: reach the platform through a port.',
    ...['app', 'screens', 'ui', 'i18n', 'platform'].map(layer),
    node,
    frameworks,
  ),
  {
    files: ['src/core/**'],
    ignores: tests,
    rules: { 'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'process', 'setInterval'] },
  },
  forbidImports('platform', 'Adapters serve the engine and know no screen.', ...['app', 'screens', 'ui'].map(layer)),
  forbidImports('screens', 'Screens reach the platform through the engine.', ...['app', 'platform'].map(layer), node),
  forbidImports(
    'ui',
    'Shared controls know nothing of dictations.',
    ...['app', 'screens', 'core', 'platform'].map(layer),
  ),
  forbidImports('i18n', 'Messages depend on no screen or adapter.', ...['app', 'screens', 'platform'].map(layer)),
);
