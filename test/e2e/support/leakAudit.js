const { expect } = require('@playwright/test');
const { COST_WRITE_TOKEN, TEST_LOGINS } = require('../../../dev/testLogins');

const SECRETS = [
  ...Object.values(TEST_LOGINS).map(login => login.secret),
  btoa(`${TEST_LOGINS.basic.username}:${TEST_LOGINS.basic.secret}`),
  COST_WRITE_TOKEN,
];

const isCostWrite = ({ method, url }) =>
  method === 'put' && url.endsWith('/cost');

/** Records what `page` sends and logs. Returns a function that asserts the privacy rules. */
function startLeakAudit({ page, app, baseURL, allowedOrigins }) {
  const serverRequests = [];
  const externalUrls = [];
  const logLines = [];
  const uncaughtErrors = [];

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
    const exposedText = JSON.stringify([
      await app.readStorage(),
      urls,
      logLines,
      screenText,
    ]);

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
    expect(SECRETS.filter(secret => exposedText.includes(secret))).toEqual([]);
  };
}

module.exports = { SECRETS, startLeakAudit };
