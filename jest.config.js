const ES_MODULE_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify',
  'culori',
  'plist',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  // Runs Skia's real CPU rasteriser (CanvasKit) behind the library's API.
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx,js}'],
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
    // These are large and already compiled.
    'node_modules/react-native/Libraries/Renderer/implementations/',
    'node_modules/react-native-paper/lib/commonjs/.*\\.js$',
  ],
  // Each global lookup in Jest's context runs an interceptor. These become module parameters.
  sandboxInjectedGlobals: ['Array', 'Math', 'Number', 'Object', 'Symbol'],
  testSequencer: './test/support/testSequencer.js',
  maxWorkers: '100%',
  testTimeout: 60_000,
};
