const path = require('path');
const express = require('express');
const { assertOneOf } = require('../logger/settings');
const { isOwnOrigin } = require('../preview/relay');

const PAGE_DIRECTORY = path.join(__dirname, 'page');

/** Serves /controls and its API over `logger`, the result of startControlledLogger. */
function createControlsRouter(logger) {
  async function handleCommand(request, response) {
    if (!isOwnOrigin(request)) {
      response.sendStatus(403);
      return;
    }
    const { command } = request.params;
    try {
      assertOneOf('command', command, logger.commandNames);
      response.json(await logger.runCommand(command, request.body));
    } catch (error) {
      response.status(400).json({ error: error.message });
    }
  }

  const router = express.Router();
  router.get('/controls', (request, response) =>
    response.sendFile('index.html', { root: PAGE_DIRECTORY }),
  );
  // Reads use POST too, because a same-origin GET carries no Origin header.
  router.post('/controls/api/:command', express.json(), handleCommand);
  router.use('/controls', express.static(PAGE_DIRECTORY));
  return router;
}

module.exports = { createControlsRouter };
