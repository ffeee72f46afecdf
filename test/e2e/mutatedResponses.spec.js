const { mutateJson } = require('../support/mutateJson');
const { expect, test: baseTest } = require('./support/detailFixtures');
const { expectValidScreen, trackRequests } = require('./support/validScreen');

const SEED_COUNT = Number(process.env.MUTATION_SEEDS ?? 3);
const MUTATIONS_PER_RESPONSE = 4;
const BYPASS_HEADER = 'x-original-response';
const INSIGHT_TITLES = [
  'Battery health',
  'Efficiency and range',
  'Parked drain',
  'Charging',
  'Places and records',
  'Software history',
];

function applyMutations(original, { seed, mutationCount }) {
  let body = original;
  // The loop ends early once a mutation has replaced the whole envelope.
  for (let index = 0; index < mutationCount && body.data; index++) {
    [{ body }] = mutateJson(body, {
      count: 1,
      seed: seed * mutationCount + index,
    });
  }
  return body;
}

const test = baseTest.extend({
  logger: async ({ startLogger }, provide) =>
    provide(await startLogger({ driveCount: 60 })),

  /**
   * For each seed, launches with an empty cache while the responses that match `pathPattern`
   * are mutated, and runs `visitScreens(assertValidScreen)`.
   */
  async runMutations({ app, page, logger }, provide) {
    test.setTimeout(SEED_COUNT * test.info().timeout);
    const waitForIdle = trackRequests(page);
    await app.launchWithServer(logger);
    await app.waitForSync();

    async function deleteCache() {
      await waitForIdle();
      await page.evaluate(async () => {
        const { storage } = window.standIn.device;
        const keys = await storage.getAllKeys();
        await storage.removeMany(keys.filter(key => key.startsWith('cache/')));
      });
    }

    await provide(
      async ({
        pathPattern,
        mutationCount = MUTATIONS_PER_RESPONSE,
        visitScreens,
      }) => {
        for (let seed = 1; seed <= SEED_COUNT; seed++) {
          let isServed = false;
          await deleteCache();
          logger.setInterceptor(async (request, response, next) => {
            if (request.get(BYPASS_HEADER) || !pathPattern.test(request.path)) {
              return next();
            }
            const original = await fetch(logger.url + request.url, {
              headers: { [BYPASS_HEADER]: 'true' },
            });
            const body = applyMutations(await original.json(), {
              seed,
              mutationCount,
            });
            isServed = true;
            return response.json(body);
          });
          await page.reload();
          await visitScreens(async () => {
            await expect.poll(() => isServed, { intervals: [20] }).toBe(true);
            await waitForIdle();
            await expectValidScreen(page, `seed=${seed}`);
          });
        }
      },
    );
  },
});

test('mutated lists give valid history screens', ({ app, runMutations }) =>
  runMutations({
    pathPattern: /\/(drives|charges)$/,
    mutationCount: 2,
    async visitScreens(assertValidScreen) {
      async function visitScreen(buttonName) {
        await app.pressButton(buttonName);
        await assertValidScreen();
        await app.pressButton('Back');
      }
      for (const name of ['Drives', 'Charges', 'Logbook']) {
        await visitScreen(name);
      }
      await app.pressButton('Statistics');
      for (const title of INSIGHT_TITLES) {
        await visitScreen(new RegExp(`^${title}`));
      }
    },
  }));

for (const listName of ['Drives', 'Charges']) {
  test(`a mutated detail of ${listName} gives a valid screen`, ({
    detail,
    runMutations,
  }) =>
    runMutations({
      pathPattern: new RegExp(`/${listName.toLowerCase()}/\\d+$`),
      async visitScreens(assertValidScreen) {
        await detail.openRow(listName, 'Home');
        await assertValidScreen();
      },
    }));
}

test('a mutated running charge gives a valid list and detail', async ({
  app,
  detail,
  logger,
  runMutations,
}) => {
  logger.setCarState(1, 'charging', { chargeType: 'DC' });
  await runMutations({
    pathPattern: /\/charges\/current$/,
    async visitScreens(assertValidScreen) {
      await app.pressButton('Charges');
      await assertValidScreen();
      // A response without a required field has no row to open.
      for (const row of await detail.getRow('.*In progress').all()) {
        await row.click();
        await assertValidScreen();
      }
    },
  });
});

for (const [title, pathPattern] of [
  ['Battery health', /\/battery-health$/],
  ['Software history', /\/updates$/],
]) {
  test(`a mutated response gives a valid ${title}`, ({ app, runMutations }) =>
    runMutations({
      pathPattern,
      mutationCount: 2,
      async visitScreens(assertValidScreen) {
        await app.pressButton('Statistics');
        await app.pressButton(new RegExp(`^${title}`));
        await assertValidScreen();
      },
    }));
}
