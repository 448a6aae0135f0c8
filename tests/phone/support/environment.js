const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** The presets replace `fetch` with a silent stub, so Node's own is handed in beside it. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.fromNode = { fetch, AbortController };
  }
};
