// A folder may import only from the folders after it.
const UI_LAYERS = ['components', 'hooks', 'stores', 'device'];
const PURE_LAYERS = [
  'services',
  'storage',
  'voice',
  'practice',
  'progress',
  'glossary',
  'questions',
  'curriculum',
  'figures',
  'wording',
  'math',
  'i18n',
  'config',
  'types',
];
const LAYERS = [...UI_LAYERS, ...PURE_LAYERS];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(upperLayer => `./src/${upperLayer}`),
}));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build', 'test-results'],
  settings: {
    'import/ignore': ['node_modules'],
    'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    'import/resolver': {
      node: { extensions: ['.ts', '.tsx', '.js', '.json'] },
    },
  },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...layerZones,
          {
            target: ['./src', './App.tsx', './index.js'],
            from: ['./dev', './test', './scripts'],
          },
          {
            target: [
              './src/components',
              './src/hooks',
              './src/stores',
              './App.tsx',
            ],
            from: './src/device',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true, es2022: true },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['*.tsx'],
      // `memo(function Name() {})` names the function after its constant on purpose.
      rules: { '@typescript-eslint/no-shadow': 'off' },
    },
    {
      files: PURE_LAYERS.map(layer => `src/${layer}/**/*.ts`),
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-native', 'react-native-*', 'zustand'] },
        ],
      },
    },
    {
      files: ['src/**/*.{ts,tsx}', 'App.tsx'],
      rules: {
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'navigator',
          'crypto',
          'structuredClone',
          'fetch',
        ],
      },
    },
  ],
};
