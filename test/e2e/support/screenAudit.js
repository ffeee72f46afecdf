const AxeBuilder = require('@axe-core/playwright').default;

const MIN_TOUCH_SIZE = 44;
const CONTROL_SELECTOR =
  '[role="button"], [role="radio"], [role="checkbox"], [role="tab"]';
const CHART_SUMMARY_PATTERN = /chart from .+ to .+\. .*highest .*\d/i;

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The app has no frames, and the default mode opens a second page for each run.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Returns each visible text that crosses a side of the window, except in a horizontal scroll view. */
function findOverflowingTexts(page) {
  return page
    .locator('[dir="auto"]')
    .filter({ visible: true })
    .evaluateAll(elements => {
      const isInScrollView = element =>
        element !== null &&
        (getComputedStyle(element).overflow === 'auto hidden' ||
          isInScrollView(element.parentElement));
      return elements
        .filter(element => {
          const { left, right } = element.getBoundingClientRect();
          return left < -1 || right > window.innerWidth + 1;
        })
        .filter(element => !isInScrollView(element))
        .map(element => element.textContent);
    });
}

function findSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(element => element.ariaDisabled !== 'true')
          .filter(
            element =>
              Math.min(element.offsetWidth, element.offsetHeight) < minSize,
          )
          .map(element => element.ariaLabel ?? element.textContent),
      MIN_TOUCH_SIZE,
    );
}

function findUnfocusableControls(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(elements =>
      elements
        .filter(
          element =>
            element.tabIndex < 0 &&
            !element.closest('[aria-hidden="true"], [aria-disabled="true"]'),
        )
        .map(element => element.ariaLabel ?? element.textContent),
    );
}

async function findChartsWithoutSummary(page) {
  const labels = await page
    .getByRole('slider')
    .evaluateAll(charts => charts.map(chart => chart.ariaLabel));
  return labels.filter(label => !CHART_SUMMARY_PATTERN.test(label));
}

module.exports = {
  findAxeViolations,
  findChartsWithoutSummary,
  findOverflowingTexts,
  findSmallTargets,
  findUnfocusableControls,
};
