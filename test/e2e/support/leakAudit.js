const { readFile } = require('fs/promises');
const { expect } = require('@playwright/test');
const { COST_WRITE_TOKEN, TEST_LOGINS } = require('../../../dev/testLogins');
const { installStateProbe } = require('./installStateProbe');

const SECRETS = [
  ...Object.values(TEST_LOGINS).map(login => login.secret),
  btoa(`${TEST_LOGINS.basic.username}:${TEST_LOGINS.basic.secret}`),
  COST_WRITE_TOKEN,
];

const isCostWrite = ({ method, url }) =>
  method === 'put' && url.endsWith('/cost');

const containsSecret = text => SECRETS.some(secret => text.includes(secret));

const readDownload = async download =>
  download.suggestedFilename() +
  (await readFile(await download.path(), 'utf8'));

/**
 * Records what `page` sends, logs, shares and holds in memory. Resolves with a
 * function that asserts the privacy rules.
 */
async function startLeakAudit({ page, app, baseURL, allowedOrigins }) {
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
      urls.filter(url => !allowedOrigins.has(new URL(url).origin)),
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
