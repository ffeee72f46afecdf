const { test: baseTest, expect } = require('@playwright/test');
const { startLogger } = require('../../../dev/logger/startLogger');
const { createAppDriver } = require('./createAppDriver');
const { startLeakAudit } = require('./leakAudit');

const test = baseTest.extend({
  // The servers the app may contact. Each started logger adds itself.
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  loggersByOrigin: ({}, provide) => provide(new Map()),

  /** `startLogger(options)`, closed when the test ends. */
  async startLogger({ loggersByOrigin }, provide) {
    const loggers = [];
    await provide(async options => {
      const logger = await startLogger({ driveCount: 200, ...options });
      loggers.push(logger);
      loggersByOrigin.set(logger.url, logger);
      return logger;
    });
    await Promise.all(loggers.map(logger => logger.close()));
  },

  /** The app's driver. Every flow that uses it is audited for leaks and crashes. */
  async app({ page, baseURL, loggersByOrigin }, provide) {
    const app = createAppDriver(page);
    const assertNothingLeaked = await startLeakAudit({
      page,
      app,
      baseURL,
      loggersByOrigin,
    });
    await provide(app);
    await assertNothingLeaked();
  },
});

module.exports = { expect, test };
