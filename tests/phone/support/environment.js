const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const { setMaxListeners } = require('node:events');

/** The presets replace `fetch` with a silent stub, so Node's own is handed in beside it. */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    // A scan has 60 probes listening to one signal, which Node would take for a leak.
    setMaxListeners(100);
    this.global.fromNode = { fetch, AbortController };
  }
};
