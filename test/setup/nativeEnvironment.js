const { testEnvironment } = require('@react-native/jest-preset');
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

const ReactNativeEnvironment = require(testEnvironment);

/** Provides the CanvasKit instance that Skia's Jest mock draws with. */
module.exports = class NativeEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await initializeCanvasKit();
  }
};
