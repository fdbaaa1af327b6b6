const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const initCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');
const initSqlJs = require('sql.js');

const canvasKitPromise = initCanvasKit();

/** Hands real Skia, SQLite and Node's HTTP client to the tests. */
module.exports = class WaypostEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.sqlJs = await initSqlJs();
    this.global.nodeFetch = fetch;
  }
};
