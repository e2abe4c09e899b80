const { testEnvironment } = require('jest-expo/jest-preset');

/** Adds a global `setTimeZone`. A test's `process.env` is a copy, so it cannot change TZ itself. */
module.exports = class TimeZoneEnvironment extends require(testEnvironment) {
  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }
};
