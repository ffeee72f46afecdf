const { expect } = require('@playwright/test');

const INVALID_TEXT_PATTERN =
  /NaN|undefined|null|Infinity|∞|Invalid Date|\[object|Something went wrong/;

/** Returns `waitForIdle()`, which resolves one frame after `page` has no request in flight. */
function trackRequests(page) {
  const pendingRequests = new Set();
  page.on('request', request => pendingRequests.add(request));
  page.on('requestfinished', request => pendingRequests.delete(request));
  page.on('requestfailed', request => pendingRequests.delete(request));

  async function isIdleForOneFrame() {
    const wasIdle = pendingRequests.size === 0;
    await page.evaluate(() => new Promise(requestAnimationFrame));
    return wasIdle && pendingRequests.size === 0;
  }

  return () => expect.poll(isIdleForOneFrame, { intervals: [20] }).toBe(true);
}

/** Asserts on the text, the accessible names and the drawn paths. */
async function expectValidScreen(page, description) {
  const content = await page
    .locator('#root')
    .evaluate(root =>
      [
        root.textContent,
        ...[...root.querySelectorAll('[aria-label], path')].map(
          element => element.ariaLabel ?? element.getAttribute('d'),
        ),
      ].join('\n'),
    );
  expect(content, description).not.toMatch(INVALID_TEXT_PATTERN);
}

module.exports = { expectValidScreen, trackRequests };
