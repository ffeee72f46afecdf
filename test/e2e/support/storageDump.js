const { COST_WRITE_TOKEN, TEST_LOGINS } = require('../../../dev/testLogins');

/** A dump names each secret as `{{costToken}}` or `{{<auth method>}}`. */
const substituteSecrets = text =>
  text.replace(/{{(\w+)}}/g, (_, name) =>
    name === 'costToken' ? COST_WRITE_TOKEN : TEST_LOGINS[name].secret,
  );

/** Launches the app in airplane mode with the storage and keychain of `dump`, at its `savedAt`. */
async function launchFromDump({ app, page }, dump) {
  const secrets = Object.entries(dump.keychain).map(([key, text]) => [
    key,
    substituteSecrets(text),
  ]);
  await page.clock.install({ time: new Date(dump.savedAt) });
  await page.goto('/');
  await app.getButton('Add server').waitFor();
  await app.setSwitches({ isAirplaneMode: true });
  await page.evaluate(
    async ([storedItems, secretEntries]) => {
      const { keychain, storage } = window.standIn.device;
      await storage.setMany(storedItems);
      for (const [key, text] of secretEntries) {
        await keychain.writeSecret(key, text);
      }
    },
    [dump.storage, secrets],
  );
  await page.reload();
}

module.exports = { launchFromDump, substituteSecrets };
