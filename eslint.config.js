const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TYPESCRIPT = ['**/*.{ts,tsx}'];
const TESTS = ['test/**', '**/*.test.{ts,tsx}'];
const RUNS_ON_HERMES = ['index.ts', '{app,data,domain,presentation}/**', 'dev/{*.tsx,standIns/**}'];

const FOLDERS = [
  ...['app', 'domain', 'data', 'presentation', 'functions', 'operator'],
  ...['dev', 'test', 'bench'],
];

const REACT_AND_EXPO = {
  regex: '^(@?(react|expo)([-/]|$)|@[^/]+/react-)',
  message: 'This layer runs without React or Expo.',
};
const FIREBASE = {
  regex: '^@?firebase([-/]|$)',
  message: 'Reach Firebase through a port in domain/.',
};
const SERVER_ONLY = {
  regex: '^(node:|firebase-(admin|functions))',
  message: 'This layer runs on phones and in browsers.',
};

/** The other folders that each layer may import, and the packages that it may not. */
const LAYERS = {
  domain: { uses: [], bans: [REACT_AND_EXPO, FIREBASE, SERVER_ONLY] },
  data: { uses: ['domain'], bans: [SERVER_ONLY] },
  presentation: { uses: ['domain'], bans: [FIREBASE, SERVER_ONLY] },
  app: { uses: ['domain', 'presentation'], bans: [FIREBASE, SERVER_ONLY] },
  functions: { uses: ['domain'], bans: [REACT_AND_EXPO] },
  operator: { uses: ['domain'], bans: [REACT_AND_EXPO] },
};

const layerZones = Object.entries(LAYERS).map(([layer, { uses }]) => ({
  target: layer,
  from: FOLDERS.filter((folder) => folder !== layer && !uses.includes(folder)),
  message: `${layer}/ imports only from ${[layer, ...uses].join('/, ')}/.`,
}));

const productionEntryZone = {
  target: ['index.ts', 'app.config.js'],
  from: ['dev', 'test', 'bench'],
  message: 'A release holds nothing from dev/, test/ or bench/.',
};

const packageBans = Object.entries(LAYERS).map(([layer, { bans }]) => ({
  files: [`${layer}/**`],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: bans }] },
}));

// Browsers have all of these, so no Chromium test can catch their use.
const MISSING_FROM_HERMES = [
  ...['DisplayNames', 'RelativeTimeFormat', 'ListFormat', 'PluralRules', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { property: 'toSorted' },
].map((ban) => ({ ...ban, message: 'Hermes, the engine on phones, lacks it.' }));

const PLATFORM_BRANCH = {
  object: 'Platform',
  property: 'OS',
  message: 'Put a platform difference in a .web.ts twin.',
};

const LITERAL_FONT_SIZE = {
  selector: [
    'Property[key.name="fontSize"] > Literal.value',
    'Property[key.name="fontSize"] > ConditionalExpression > Literal',
    'JSXAttribute[name.name="fontSize"] > Literal',
    'JSXAttribute[name.name="fontSize"] > JSXExpressionContainer > Literal',
  ].join(', '),
  message: 'Take font sizes from presentation/constants.',
};

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'dev/.state', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, productionEntryZone] },
      ],
      // These parse every imported package, to find what the type checker finds faster.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: TYPESCRIPT,
    // Only the rules: Expo's config has already registered the plugin and the parser.
    extends: typescript.configs.recommended.map(({ rules = {} }) => ({ rules })),
    rules: { '@typescript-eslint/no-import-type-side-effects': 'error' },
  },
  {
    files: TYPESCRIPT,
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  packageBans,
  {
    files: RUNS_ON_HERMES,
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...MISSING_FROM_HERMES] },
  },
  {
    files: ['{app,presentation}/**'],
    ignores: TESTS,
    rules: { 'no-restricted-properties': ['error', ...MISSING_FROM_HERMES, PLATFORM_BRANCH] },
  },
  {
    files: RUNS_ON_HERMES,
    ignores: [...TESTS, 'presentation/{constants,covers}/**'],
    rules: { 'no-restricted-syntax': ['error', LITERAL_FONT_SIZE] },
  },
);
