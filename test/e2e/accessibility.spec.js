const { expect, test } = require('./support/fixtures');
const { launchScenario } = require('./support/logbookScenario');
const {
  findAxeViolations,
  findChartsWithoutSummary,
  findOverflowingTexts,
  findSmallTargets,
  findUnfocusableControls,
} = require('./support/screenAudit');
const { VISITORS_BY_AREA } = require('./support/screenVisitors');

// One theme for each project covers both themes and both layouts in two passes.
const DISPLAYS = {
  phone: { colorScheme: 'light', viewport: { width: 320, height: 640 } },
  desktop: { colorScheme: 'dark', viewport: { width: 1280, height: 800 } },
};

for (const [area, visitScreens] of Object.entries(VISITORS_BY_AREA)) {
  test(`the screens of ${area} are accessible`, async ({
    app,
    page,
    startLogger,
  }, testInfo) => {
    test.slow();
    const { colorScheme, viewport } = DISPLAYS[testInfo.project.name];
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);

    async function inspectScreen(name) {
      expect
        .soft(
          {
            axeViolations: await findAxeViolations(page),
            chartsWithoutSummary: await findChartsWithoutSummary(page),
            overflowingTexts: await findOverflowingTexts(page),
            smallTargets: await findSmallTargets(page),
            unfocusableControls: await findUnfocusableControls(page),
          },
          name,
        )
        .toEqual({
          axeViolations: [],
          chartsWithoutSummary: [],
          overflowingTexts: [],
          smallTargets: [],
          unfocusableControls: [],
        });
    }

    await visitScreens({ app, page, startLogger, inspectScreen });
  });
}

test.describe('keyboard', () => {
  const getFocusedInDialog = page => page.getByRole('dialog').locator(':focus');

  async function openClearCacheDialog({ app, page }) {
    await app.getButton('Settings').press('Enter');
    await expect(app.getButton('Clear cache')).toBeEnabled();
    await app.getButton('Clear cache').press('Enter');
    await expect(getFocusedInDialog(page)).toHaveText('Cancel');
  }

  test.beforeEach(({ app, page, startLogger }) =>
    launchScenario({ app, page, startLogger }),
  );

  test('Tab moves a visible focus through the header', async ({
    app,
    page,
  }) => {
    await app.getButton('Edit').focus();
    for (const name of ['Refresh', 'Settings', 'Switch server', 'Drives']) {
      await page.keyboard.press('Tab');
      await expect(app.getButton(name)).toBeFocused();
      await expect(app.getButton(name)).not.toHaveCSS('outline-style', 'none');
    }
  });

  test('Tab stays inside an open dialog', async ({ app, page }) => {
    await openClearCacheDialog({ app, page });
    for (const name of ['Clear', 'Cancel']) {
      await page.keyboard.press('Tab');
      await expect(app.getButton(name)).toBeFocused();
    }
  });

  test('Escape closes a dialog and restores the focus', async ({
    app,
    page,
  }) => {
    await openClearCacheDialog({ app, page });
    await page.keyboard.press('Escape');

    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(app.getButton('Clear cache')).toBeFocused();
  });

  test('the server switcher takes the focus', async ({ app, page }) => {
    await app.getButton('Switch server').press('Enter');

    await expect(getFocusedInDialog(page)).toHaveCount(1);
  });

  test('a date range can be typed in either order', async ({ app }) => {
    for (const name of ['Drives', 'All dates', 'Choose from a calendar']) {
      await app.getButton(name).press('Enter');
    }
    await app.getField('First day').pressSequentially('16062026');
    await app.getField('Last day').pressSequentially('13062026');
    await app.getButton('Apply').press('Enter');

    await expect(app.getText('4 drives shown')).toBeVisible();
  });
});
