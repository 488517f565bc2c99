/** Checks what can be checked of the iOS build without Apple's SDK. */
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/ios'],
  transformIgnorePatterns: ['node_modules/(?!plist/)'],
  testTimeout: 600_000,
};
