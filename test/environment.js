const { testEnvironment } = require('jest-expo/jest-preset');

/** Adds the globals `nodeFetch` and `setTimeZone`. */
module.exports = class TimeZoneEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
    // A test's `process.env` is a copy, so it cannot change TZ itself.
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
