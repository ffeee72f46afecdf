const { createDetailDriver } = require('./detailDriver');
const { expect, test: baseTest } = require('./fixtures');

const test = baseTest.extend({
  detail: ({ page, app }, provide) => provide(createDetailDriver(page, app)),
  logger: async ({ startLogger }, provide) =>
    provide(await startLogger({ driveCount: 0 })),
});

module.exports = { expect, test };
