const { transform } = require('jest-expo/jest-preset');

const [transformer, babelOptions] = transform['\\.[jt]sx?$'];
const transformIgnorePatterns = [
  '/node_modules/(?![^/]*(react-native|expo|navigation|gifted-charts)|three|arktype|flatbush|flatqueue|p-limit|p-timeout|yocto-queue|react-error-boundary)',
];

function createTransform(platform) {
  const caller = { ...babelOptions.caller, platform };
  return {
    '\\.[jt]sx?$': [transformer, { ...babelOptions, caller }],
    '\\.mjs$': [transformer, babelOptions],
  };
}

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    // The chart's timers crash Jest after teardown.
    fakeTimers: { enableGlobally: true },
    clearMocks: true,
    // Metro takes this component's source. Its compiled form has lost its worklets.
    moduleNameMapper: { '^react-native-gesture-handler/ReanimatedSwipeable$': 'react-native-gesture-handler/src/components/ReanimatedSwipeable' },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.ts'],
    transform: createTransform(platform),
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      // A global lookup is slow in Jest's sandbox, and the simulation calls Math in every tick.
      sandboxInjectedGlobals: ['Math'],
      setupFiles: ['./src/root/configureRuntime.ts'],
      transform: createTransform('ios'),
      transformIgnorePatterns,
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
