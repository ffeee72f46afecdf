const { expect } = require('@playwright/test');
const { TEST_LOGINS } = require('../../../dev/testLogins');

const AUTH_FORMS = {
  none: { option: 'None', labels: {} },
  basic: {
    option: 'Basic',
    labels: { username: 'Username', secret: 'Password' },
  },
  accessProxy: {
    option: 'Access proxy',
    labels: { clientId: 'Client ID', secret: 'Client secret' },
  },
  bearer: { option: 'Bearer token', labels: { secret: 'Token' } },
  header: {
    option: 'Custom header',
    labels: { headerName: 'Header name', secret: 'Header value' },
  },
};

/** Operates the app in `page` by accessible names, as an owner would. */
function createAppDriver(page) {
  const getByRole = (role, name) => page.getByRole(role, { name, exact: true });
  const getButton = name => getByRole('button', name);
  const getField = label =>
    page.getByLabel(label, { exact: true }).filter({ visible: true });
  const pressButton = name => getButton(name).click();
  const chooseOption = name => getByRole('radio', name).click();
  const readGlance = () =>
    page.evaluate(
      () => window.standIn.device.extensions.state.getState().glance,
    );

  async function fillServerForm(
    logger,
    { name = 'Garage', url = logger.url, login } = {},
  ) {
    const { auth } = logger.getSettings();
    await getField('Name').fill(name);
    await getField('Server URL').fill(url);
    await chooseOption(AUTH_FORMS[auth].option);
    for (const [field, label] of Object.entries(AUTH_FORMS[auth].labels)) {
      await getField(label).fill(login?.[field] ?? TEST_LOGINS[auth][field]);
    }
  }

  async function saveNewServer(logger, options = {}) {
    await pressButton('Add server');
    await fillServerForm(logger, options);
    await pressButton('Save');
    await expect(getButton('Switch server')).toContainText(
      options.name ?? 'Garage',
    );
  }

  return {
    chooseOption,
    fillServerForm,
    getButton,
    getByRole,
    getField,
    pressButton,
    readGlance,
    // Screens lower in the stack stay mounted but hidden.
    getText: text =>
      page.getByText(text, { exact: true }).filter({ visible: true }),

    /** Launches a fresh install and adds `logger`, ending on the dashboard. */
    async launchWithServer(logger, options) {
      await page.goto('/');
      await saveNewServer(logger, options);
    },

    /** Adds and activates another server, from the dashboard. */
    async addServer(logger, options) {
      await pressButton('Switch server');
      await saveNewServer(logger, options);
    },

    async switchServer(name) {
      await pressButton('Switch server');
      await page.getByRole('radio', { name }).click();
    },

    /** Resolves with the link that the widget opens, once it shows a car. */
    async readWidgetLink() {
      await expect.poll(readGlance).not.toBeNull();
      return (await readGlance()).deepLink;
    },

    openUrl: url => page.evaluate(value => window.standIn.openUrl(value), url),

    setSwitches: switches =>
      page.evaluate(values => window.standIn.setSwitches(values), switches),

    leaveApp: () => page.evaluate(() => window.standIn.leaveApp()),

    /** Resolves with every stored text by key. */
    readStorage: () =>
      page.evaluate(async () => {
        const { storage } = window.standIn.device;
        return storage.getMany(await storage.getAllKeys());
      }),

    /** Waits until every car opened so far has completed a sync. */
    async waitForSync() {
      const isSynced = () =>
        page.evaluate(async () => {
          const { storage } = window.standIn.device;
          const keys = (await storage.getAllKeys()).filter(key =>
            key.endsWith('/index'),
          );
          const texts = Object.values(await storage.getMany(keys));
          return (
            keys.length > 0 &&
            texts.every(text => JSON.parse(text).data.syncedAt !== null)
          );
        });
      await expect
        .poll(isSynced, { timeout: 60000, intervals: [100] })
        .toBe(true);
    },
  };
}

module.exports = { createAppDriver };
