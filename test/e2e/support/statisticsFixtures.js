const { expect, test: appTest } = require('./fixtures');

const NOW = Date.UTC(2026, 5, 15, 12);

const test = appTest.extend({
  /** `openStatistics(loggerOptions)` opens Statistics on 15 June 2026 after a full sync, and returns the logger. */
  async openStatistics({ app, page, startLogger }, provide) {
    await provide(async loggerOptions => {
      const logger = await startLogger({ now: NOW, ...loggerOptions });
      await page.clock.install({ time: NOW });
      await app.launchWithServer(logger);
      await app.waitForSync();
      await app.pressButton('Statistics');
      return logger;
    });
  },
});

const sumField = (rows, field) =>
  rows.reduce((total, row) => total + (row[field] ?? 0), 0);

const formatWholeNumber = value => Math.round(value).toLocaleString('en-GB');

module.exports = { expect, formatWholeNumber, sumField, test };
