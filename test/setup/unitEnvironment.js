const { TestEnvironment } = require('jest-environment-node');

/** Exposes `setTimeZone`, because a test only sees a copy of `process.env`. */
module.exports = class UnitEnvironment extends TestEnvironment {
  defaultTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') process.env.TZ = this.defaultTimeZone;
  }
};
