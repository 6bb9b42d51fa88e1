import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

/** Each directory of src/ imports only from those before it. */
const DIRECTORY_ORDER = [
  'assets',
  'utils',
  'theme',
  'color',
  'shader',
  'effects',
  'motion',
  'document',
  'composition',
  'render',
  'services',
  'renderThread',
  'edits',
  'photo',
  'legibility',
  'export',
  'storage',
  'presets',
  'providers',
  'hooks',
  'components',
  'screens',
  'navigation',
];

const toolingImports = {
  regex: '^(\\.\\.?/)+(dev|test)/',
  message: 'App source must not import from dev/ or test/.',
};
const nativeAdapterImports = {
  regex: '^(\\.\\.?/)+(src/)?native/',
  message: 'Only index.js imports src/native/. Use the Services interfaces.',
};
const nativeLibraryImports = {
  group: [
    '@react-native-clipboard/*',
    '@react-native-documents/*',
    'huefold-native',
    'react-native-fs',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-linear-gradient',
    'react-native-mmkv',
    'react-native-nitro-*',
    'react-native-share',
  ],
  message: 'Phone-only libraries are imported in src/native/ alone.',
};
const wrappedComponentImports = {
  name: 'react-native',
  importNames: ['Modal', 'Pressable', 'StatusBar', 'TouchableOpacity'],
  message: "Use AppModal, GuardedPressable or the stack's status bar options.",
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

const createDirectoryConfig = (directory, index) => ({
  files: [`src/${directory}/**/*.{ts,tsx}`],
  rules: restrictImports(
    toolingImports,
    nativeAdapterImports,
    nativeLibraryImports,
    ...DIRECTORY_ORDER.slice(index + 1).map(laterDirectory => ({
      regex: `^(\\.\\./)+${laterDirectory}/`,
      message: `src/${laterDirectory}/ comes after src/${directory}/ in DIRECTORY_ORDER.`,
    })),
  ),
});

export default defineConfig(
  {
    ignores: [
      'android',
      'ios',
      'build',
      'test-results',
      'modules/*/nitrogen/generated',
    ],
  },
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    rules: restrictImports(
      toolingImports,
      nativeAdapterImports,
      nativeLibraryImports,
    ),
  },
  DIRECTORY_ORDER.map(createDirectoryConfig),
  {
    files: ['index.js', 'src/native/**/*.{ts,tsx}'],
    rules: restrictImports(toolingImports),
  },
  {
    files: ['src/{components,navigation,screens}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*\\))$/i]',
          message: 'Colour literals belong in src/theme/.',
        },
      ],
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/components/doubleTap/GuardedPressable.tsx'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        wrappedComponentImports,
      ],
    },
  },
  {
    files: ['**/*.config.js', 'test/**/*.{js,ts,tsx}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
