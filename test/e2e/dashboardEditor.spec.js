const {
  DEFAULT_TITLES,
  editLayout,
  expectTiles,
} = require('./support/dashboard');
const { expect, test } = require('./support/fixtures');

const omitTitles = (...titles) =>
  DEFAULT_TITLES.filter(title => !titles.includes(title));

async function getHandleCenter(page, title) {
  const { x, y, width, height } = await page
    .getByRole('listitem')
    .filter({ hasText: title })
    .getByTestId('drag-handle')
    .boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Presses at `start` and moves to `endY`, by touch or mouse. Returns the release function. */
async function startDrag({ page, hasTouch }, start, endY) {
  const stepCount = 12;
  if (!hasTouch) {
    await page.mouse.move(start.x, start.y);
    await page.mouse.down();
    await page.mouse.move(start.x, endY, { steps: stepCount });
    return () => page.mouse.up();
  }
  const session = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await sendTouch('touchStart', [start]);
  for (let step = 1; step <= stepCount; step++) {
    const y = start.y + ((endY - start.y) * step) / stepCount;
    await sendTouch('touchMove', [{ x: start.x, y }]);
  }
  return () => sendTouch('touchEnd', []);
}

test.beforeEach(async ({ app, startLogger }) => {
  await app.launchWithServer(
    await startLogger({ carNames: ['Pebble', 'Boulder'] }),
  );
});

test('Acceptance check 10: Dashboard editing', async ({ page, app }) => {
  await editLayout(app, ['Hide Map', ...Array(6).fill('Move Battery down')]);
  const expectedTitles = [...omitTitles('Map', 'Battery'), 'Battery'];
  await expectTiles(page, expectedTitles);

  await page.reload();

  await expectTiles(page, expectedTitles);
});

test('dragging a handle moves its tile', async ({ page, app, hasTouch }) => {
  await app.pressButton('Edit');
  const start = await getHandleCenter(page, 'Battery');
  const end = await getHandleCenter(page, 'Climate');
  const releaseDrag = await startDrag({ page, hasTouch }, start, end.y);
  await releaseDrag();
  await expect(page.getByRole('listitem').nth(2)).toContainText('Battery');
});

test('dragging to the bottom edge scrolls to the end of the list', async ({
  page,
  app,
  hasTouch,
}) => {
  await page.setViewportSize({ width: page.viewportSize().width, height: 560 });
  await app.pressButton('Edit');
  const start = await getHandleCenter(page, 'Battery');
  const releaseDrag = await startDrag({ page, hasTouch }, start, 550);
  await expect(app.getButton('Show Software')).toBeInViewport();
  await releaseDrag();
  await expect(page.getByRole('listitem').last()).toContainText('Battery');
});

test('each car has its own layout', async ({ page, app }) => {
  await editLayout(app, ['Hide Map']);
  await app.pressButton('Car');
  await app.pressButton('Boulder');
  await expectTiles(page, DEFAULT_TITLES);

  await editLayout(app, ['Hide Climate']);
  await app.pressButton('Car');
  await app.pressButton('Pebble');
  await expectTiles(page, omitTitles('Map'));
});

test('Reset restores the default layout', async ({ page, app }) => {
  await editLayout(app, ['Hide Map', 'Move Today up', 'Show Tyres']);
  await editLayout(app, ['Reset']);
  await expectTiles(page, DEFAULT_TITLES);
});

test('leaving with unsaved changes asks before discarding them', async ({
  page,
  app,
}) => {
  await app.pressButton('Edit');
  await app.pressButton('Hide Map');
  await app.pressButton('Back');
  await app.pressButton('Discard');
  await expectTiles(page, DEFAULT_TITLES);
});

test('with every tile hidden, the dashboard leads back to the editor', async ({
  app,
}) => {
  await editLayout(
    app,
    DEFAULT_TITLES.map(title => `Hide ${title}`),
  );
  await app.pressButton('Choose tiles');
  await expect(app.getButton('Show Battery')).toBeVisible();
});
