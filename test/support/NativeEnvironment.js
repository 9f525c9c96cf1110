const { TestEnvironment } = require('jest-environment-node');

/** React Native's test environment, plus the parts of Node that reach the emulators. */
module.exports = class NativeEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  async setup() {
    await super.setup();
    this.global.nodeRuntime = { fetch, require };
  }
};
