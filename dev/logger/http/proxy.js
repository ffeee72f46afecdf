// Simulates the owner's reverse proxy and its failures.
const { TEST_LOGINS } = require('../../testLogins');

function renderPage(title, body) {
  return `<!DOCTYPE html><html lang="en"><head><title>${title}</title></head><body>${body}</body></html>`;
}

const LOGIN_PAGE = renderPage(
  'Sign in',
  '<form method="post"><input name="email"><button>Sign in</button></form>',
);
const TESLAMATE_PAGE = renderPage(
  'Home · TeslaMate',
  '<main data-phx-main>TeslaMate</main>',
);

function sendErrorPage(response, status, reason) {
  const title = `${status} ${reason}`;
  response.status(status).send(renderPage(title, `<h1>${title}</h1>`));
}

const FAULT_HANDLERS = {
  unauthorized(request, response) {
    const scheme =
      response.locals.settings.auth === 'basic' ? 'Basic' : 'Bearer';
    response.set('WWW-Authenticate', `${scheme} realm="logger"`);
    sendErrorPage(response, 401, 'Authorization Required');
  },
  forbidden: (request, response) => sendErrorPage(response, 403, 'Forbidden'),
  badGateway: (request, response) =>
    sendErrorPage(response, 502, 'Bad Gateway'),
  // The socket stays open until the client or logger.close() ends it.
  stall() {},
  loginPage: (request, response) => response.send(LOGIN_PAGE),
  loginRedirect: (request, response) =>
    response.redirect(request.app.locals.loginUrl),
  emptyBody: (request, response) => response.end(),
  connectionReset: request => request.socket.resetAndDestroy(),
  teslaMateWeb(request, response) {
    if (request.path === '/') {
      response.send(TESLAMATE_PAGE);
    } else {
      response.status(404).send('Not Found');
    }
  },
};

const { basic, accessProxy, bearer, header } = TEST_LOGINS;
const basicCredentials = Buffer.from(
  `${basic.username}:${basic.secret}`,
).toString('base64');

const AUTH_RULES = {
  none: { headers: {} },
  basic: {
    headers: { Authorization: `Basic ${basicCredentials}` },
    rejection: 'unauthorized',
  },
  accessProxy: {
    headers: {
      'CF-Access-Client-Id': accessProxy.clientId,
      'CF-Access-Client-Secret': accessProxy.secret,
    },
    rejection: 'loginRedirect',
  },
  bearer: {
    headers: { Authorization: `Bearer ${bearer.secret}` },
    rejection: 'unauthorized',
  },
  header: {
    headers: { [header.headerName]: header.secret },
    rejection: 'forbidden',
  },
};

function simulateProxy(request, response, next) {
  const { auth, fault } = response.locals.settings;
  if (fault in FAULT_HANDLERS) {
    return FAULT_HANDLERS[fault](request, response);
  }
  const { headers, rejection } = AUTH_RULES[auth];
  const isAuthorized = Object.entries(headers).every(
    ([name, value]) => request.get(name) === value,
  );
  return isAuthorized ? next() : FAULT_HANDLERS[rejection](request, response);
}

module.exports = { LOGIN_PAGE, simulateProxy };
