const { readdirSync } = require('node:fs');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Each layer may import only those after it.
const layers = [
  ['startUp'],
  ['navigation'],
  ['screens'],
  readdirSync(`${__dirname}/src/features`).map((feature) => `features/${feature}`),
  ['sharedFeatures'],
  ['shell'],
  ['components'],
  ['platform'],
  ['lib'],
  ['templates', 'theme'],
  ['types'],
  ['schema'],
];
const pureFolders = ['lib', 'templates', 'types', 'schema'];
const frameworks = ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*', 'zustand', 'zustand/*'];

const importRules = layers.flatMap((folders, depth) =>
  folders.map((folder) => {
    const outOfReach = layers
      .slice(0, depth + 1)
      .flat()
      .filter((name) => name !== folder);
    const patterns = [
      { group: ['../*'], message: 'Reach another folder through @/.' },
      { group: ['@/App', ...outOfReach.map((name) => `@/${name}/*`)], message: 'Imports run one way.' },
    ];
    if (pureFolders.includes(folder)) {
      patterns.push({ group: [...frameworks, '@/theme/*'], message: 'This folder is pure TypeScript.' });
    }
    return {
      files: [`src/${folder}/**`],
      ignores: ['**/*.test.*'],
      rules: { 'no-restricted-imports': ['error', { patterns }] },
    };
  }),
);

const networkGlobals = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const networkProperties = [...networkGlobals, 'sendBeacon'].map((property) => ({ property }));

// The rest of what Hermes lacks is newer than the `lib` in tsconfig.json, so the compiler refuses it.
const missingFromHermes = [
  { property: 'toSorted' },
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'PluralRules', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((builtIn) => ({ ...builtIn, message: 'Hermes, which runs the app on phones, may lack it.' }));

const denseTuples = [
  "VariableDeclarator[id.type='ArrayPattern'][init.type='ArrayExpression']",
  "VariableDeclarator[id.type='ArrayPattern'][init.consequent.type='ArrayExpression']",
  "AssignmentExpression[left.type='ArrayPattern'][right.type='ArrayExpression']",
].map((selector) => ({ selector, message: 'Give each variable its own statement.' }));

const swallowedError = {
  selector:
    "CallExpression[callee.property.name='catch'] > ArrowFunctionExpression:matches([body.type='Identifier'][body.name='undefined'], [body.body.length=0])",
  message: 'Show the failure, retry it or pass it on.',
};

const branchOnFieldType = {
  selector:
    "BinaryExpression:matches([left.name='type'], [left.property.name='type'], [left.expression.property.name='type'])[right.value=/^(text|multiline|date|birthDate|yearMonth|time|number|won|phone|bizNo|email|checkbox|choice|image)$/]",
  message: "Ask the type's definition in lib/fields/fieldTypes.ts.",
};

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'test-results', 'src/templates/generated'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
      'no-restricted-syntax': ['error', ...denseTuples],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@test/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright's fixtures call a `use` that is not React's.
  { files: ['test/browser/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['src/**'],
    rules: {
      // The React Compiler silently skips a component that uses what it does not support yet.
      'react-hooks/todo': 'error',
      // Nothing leaves the device, and no user text reaches a log.
      'no-console': 'error',
      'no-restricted-globals': ['error', ...networkGlobals],
      'no-restricted-properties': ['error', ...networkProperties],
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*', '**/*.web.*'],
    rules: { 'no-restricted-properties': ['error', ...networkProperties, ...missingFromHermes] },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*', 'src/lib/fields/**'],
    rules: { 'no-restricted-syntax': ['error', ...denseTuples, swallowedError, branchOnFieldType] },
  },
  ...importRules,
]);
