import js from '@eslint/js';
import prettier from 'eslint-config-prettier/flat';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const features = [
  'pitch',
  'capture',
  'ideas',
  'play',
  'sound',
  'midi',
  'pro',
  'settings',
  'storage',
];
const views = [
  'navigation',
  'screens',
  'components',
  'context',
  'theme',
  'i18n',
];

const noReact = {
  regex: '^(react|react-native.*|react-i18next|zustand|@react-.*)$',
  message: 'Features are plain TypeScript without React.',
  allowTypeImports: true,
};

/** Imports run one way: `files` may not reach the folders above them. */
function layer(files, foldersAbove, ...morePatterns) {
  const folders = [...foldersAbove, 'phone', 'dev', 'test'];
  const upwards = {
    regex: `^(\\.\\.?/)+(src/)?(${folders.join('|')})/`,
    message: 'Imports run one way; see docs/architecture.md.',
  };
  const patterns = [upwards, ...morePatterns];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'coverage']),
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: { ...globals.node, ...globals.jest },
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [
      tseslint.configs.recommended,
      reactHooks.configs.flat.recommended,
    ],
  },
  {
    files: ['App.tsx', '{src,dev,bench}/**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      // Features are closures and never use `this`, so their methods travel safely.
      '@typescript-eslint/unbound-method': 'off',
      // React Navigation learns our routes from such an interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  layer(['App.tsx', 'src/{navigation,phone}/**'], []),
  layer(['src/screens/**'], ['navigation']),
  layer(['src/components/**'], ['navigation', 'screens']),
  layer(['src/context/**'], ['navigation', 'screens', 'components']),
  layer(
    ['src/{theme,i18n}/**'],
    ['navigation', 'screens', 'components', 'context'],
  ),
  layer([`src/{${features}}/**`], views, noReact),
  layer(['src/{music,services}/**'], [...views, ...features], noReact),
  prettier,
);
