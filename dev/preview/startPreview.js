const { once } = require('events');
const express = require('express');
const { relayRequest } = require('./relay');
const { renderPage } = require('./renderPage');

const APP_ENTRY_NAME = 'dev/entry';
const ICON_FONT_PATH =
  require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');

/** Stops a web page from reaching the relay through DNS rebinding. */
function requireLoopbackHost(request, response, next) {
  if (['127.0.0.1', 'localhost'].includes(request.hostname)) {
    next();
  } else {
    response.sendStatus(403);
  }
}

/** Serves the app's page, the relay and `middlewares` on loopback. */
async function startPreview({ port, middlewares }) {
  const app = express();
  app.use(requireLoopbackHost);
  app.get('/', (request, response) =>
    response.send(renderPage(APP_ENTRY_NAME)),
  );
  app.get('/icons.ttf', (request, response) =>
    response.sendFile(ICON_FONT_PATH, { dotfiles: 'allow' }),
  );
  app.post('/relay', express.json(), relayRequest);
  middlewares.forEach(middleware => app.use(middleware));

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return { server, url: `http://127.0.0.1:${server.address().port}` };
}

module.exports = { APP_ENTRY_NAME, startPreview };
