const path = require('node:path');

const SUPPORT = path.join(__dirname, 'test/native/support');

/** Packages that ship code which Node cannot run as it is, beyond those that the preset knows. */
const UNCOMPILED = ['@gorhom', '@shopify/flash-list', 'firebase', '@firebase', '@sentry'];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babel = [
    'babel-jest',
    {
      presets: ['expo/internal/babel-preset'],
      plugins: [path.join(SUPPORT, 'metroSyntaxPlugin.js')],
      caller: { name: 'metro', bundler: 'metro', platform },
    },
  ];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/native/**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/dev/.state/'],
    transform: { '\\.[jt]sx?$': babel, '\\.mjs$': babel },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNCOMPILED.join('|')}|`),
    ),
    moduleNameMapper: {
      '\\.svg$': path.join(SUPPORT, 'SvgFile.tsx'),
      // Their source, as Metro takes it: a worklet made from compiled code captures whole modules.
      '^(@gorhom/bottom-sheet|react-native-reorderable-list)$': '<rootDir>/node_modules/$1/src',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [path.join(SUPPORT, 'setup.ts')],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  // A first render compiles much of React Native.
  testTimeout: 180_000,
  // A started app never shuts down, so its timers would keep Jest waiting.
  forceExit: true,
};
