const { readFile } = require('fs/promises');
const { expect } = require('@playwright/test');
const { COST_WRITE_TOKEN, TEST_LOGINS } = require('../../../dev/testLogins');
const { installStateProbe } = require('./installStateProbe');

const { basic, accessProxy, bearer, header } = TEST_LOGINS;
const SECRETS_BY_AUTH = {
  none: [],
  basic: [basic.secret, btoa(`${basic.username}:${basic.secret}`)],
  accessProxy: [accessProxy.secret],
  bearer: [bearer.secret],
  header: [header.secret],
};
const SECRETS = [...Object.values(SECRETS_BY_AUTH).flat(), COST_WRITE_TOKEN];

const isCostWrite = ({ method, url }) =>
  method === 'put' && url.endsWith('/cost');

const containsSecret = text => SECRETS.some(secret => text.includes(secret));

/** Loggers with the same `auth` share a login, so a leak between them is not detected. */
function hasForeignSecret(request, logger) {
  const { auth, costWrite } = logger.getSettings();
  const ownSecrets = [
    ...SECRETS_BY_AUTH[auth],
    ...(costWrite ? [COST_WRITE_TOKEN] : []),
  ];
  const sentText = JSON.stringify([request.headers, request.data]);
  return SECRETS.some(
    secret => !ownSecrets.includes(secret) && sentText.includes(secret),
  );
}

const readDownload = async download =>
  download.suggestedFilename() +
  (await readFile(await download.path(), 'utf8'));

/**
 * Records what `page` sends, logs, shares and holds in memory. Resolves with a
 * function that asserts the privacy rules.
 */
async function startLeakAudit({ page, app, baseURL, loggersByOrigin }) {
  const serverRequests = [];
  const externalUrls = [];
  const logLines = [];
  const uncaughtErrors = [];
  const downloads = [];
  const probedTexts = {
    reduxStates: [],
    queryKeys: [],
    queryErrors: [],
    glances: [],
  };

  await page.exposeFunction('recordAuditedText', (source, text) => {
    probedTexts[source].push(text);
  });
  await page.addInitScript(installStateProbe);
  page.on('download', download => downloads.push(download));
  page.on('request', request => {
    if (request.url() === `${baseURL}/relay`) {
      serverRequests.push(request.postDataJSON());
    } else if (
      /^http/.test(request.url()) &&
      !request.url().startsWith(baseURL)
    ) {
      externalUrls.push(request.url());
    }
  });
  page.on('console', message => logLines.push(message.text()));
  page.on('pageerror', error => uncaughtErrors.push(error.stack));

  return async function assertNothingLeaked() {
    const urls = serverRequests.map(request => request.url);
    const screenText = await page.locator('body').innerText();
    const textsBySource = {
      ...probedTexts,
      exportedFiles: await Promise.all(downloads.map(readDownload)),
      storage: Object.entries(await app.readStorage()).flat(),
      urls,
      logLines,
      screen: [screenText],
    };
    const leakingSources = Object.keys(textsBySource).filter(source =>
      textsBySource[source].some(containsSecret),
    );

    expect(uncaughtErrors).toEqual([]);
    expect(screenText).not.toMatch(/\bNaN\b|\bundefined\b|Invalid Date/);
    expect(externalUrls).toEqual([]);
    expect(
      urls.filter(url => !loggersByOrigin.has(new URL(url).origin)),
    ).toEqual([]);
    expect(
      serverRequests.filter(request =>
        hasForeignSecret(
          request,
          loggersByOrigin.get(new URL(request.url).origin),
        ),
      ),
      "A logger received another logger's secret",
    ).toEqual([]);
    expect(urls.filter(url => /command|wake_up|logging/.test(url))).toEqual([]);
    expect(
      serverRequests.filter(
        request => request.method !== 'get' && !isCostWrite(request),
      ),
    ).toEqual([]);
    expect(
      probedTexts.reduxStates,
      'installStateProbe must find the runtime',
    ).not.toEqual([]);
    expect(leakingSources, `Secret found in: ${leakingSources}`).toEqual([]);
  };
}

module.exports = { SECRETS, startLeakAudit };
