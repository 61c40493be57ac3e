const { transform } = require('jest-expo/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';
const NATIVE_PACKAGES = '[^/]*(react-native|expo|navigation|gifted-charts)';
const ES_MODULE_PACKAGES =
  '(three|arktype|flatbush|flatqueue|p-limit|p-timeout|yocto-queue|react-error-boundary)/';

function createTransformOptions(platform) {
  const [babelTransformer, babelOptions] = transform[SOURCE_PATTERN];
  const caller = { ...babelOptions.caller, platform };
  return {
    transform: {
      [`/node_modules/${ES_MODULE_PACKAGES}.*\\.js$|\\.mjs$`]: './test/esbuildTransformer.js',
      [SOURCE_PATTERN]: [babelTransformer, { ...babelOptions, caller }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${NATIVE_PACKAGES}|${ES_MODULE_PACKAGES})`],
  };
}

function createScreenProject(platform) {
  return {
    ...createTransformOptions(platform),
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns:
      platform === 'ios' ? ['/node_modules/', 'android\\.test'] : ['/node_modules/'],
    // The chart's timers crash Jest after teardown.
    fakeTimers: { enableGlobally: true },
    clearMocks: true,
    // Metro takes this component's source. Its compiled form has lost its worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.ts'],
  };
}

module.exports = {
  // The first test of a screen project also transforms React Native.
  testTimeout: 300_000,
  maxWorkers: '100%',
  projects: [
    {
      ...createTransformOptions('ios'),
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      // A global lookup is slow in Jest's sandbox, and the simulation calls Math in every tick.
      sandboxInjectedGlobals: ['Math'],
      setupFiles: ['./src/root/configureRuntime.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
