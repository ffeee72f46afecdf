const { performance } = require('perf_hooks');
const { setTimeout: sleep } = require('timers/promises');
const express = require('express');
const { createCarRoutes } = require('./carRoutes');
const { createCostRoutes } = require('./costRoutes');
const { createHistoryRoutes } = require('./historyRoutes');
const { LOGIN_PAGE, simulateProxy } = require('./proxy');
const { sendJson } = require('./send');

const MAX_RECORDED_REQUESTS = 10000;
const API_ROOT = '/api/v1';

function createRequestRecorder(requests) {
  return ({ method, url, headers }, response, next) => {
    const record = { method, url, headers, responseBytes: 0 };
    response.locals.requestRecord = record;
    // sendJsonText records its own size; other replies are not compressed.
    response.on('finish', () => {
      record.responseBytes ||= Number(response.get('Content-Length') ?? 0);
    });
    requests.push(record);
    if (requests.length > MAX_RECORDED_REQUESTS) {
      requests.shift();
    }
    next();
  };
}

function sendNotFound(request, response) {
  return sendJson(response.status(404), {
    code: 'PAGE_NOT_FOUND',
    message: 'Page not found',
  });
}

/** The real router's redirects, version header and refusal of HEAD and OPTIONS. */
function applyRouterRules(request, response, next) {
  const { format, settings } = response.locals;
  const { method, path, url } = request;
  if (path === API_ROOT) {
    return response.redirect(301, `${API_ROOT}/`);
  }
  if (/^\/api\/v1\/.+\/$/.test(path)) {
    return response.redirect(301, path.slice(0, -1) + url.slice(path.length));
  }
  if (format.hasFeature('versionHeader')) {
    response.set('API-Version', settings.version);
  }
  if (['HEAD', 'OPTIONS'].includes(method)) {
    return sendNotFound(request, response);
  }
  if (/^\/(cars|globalsettings)(\/|$)/.test(path)) {
    return response.redirect(301, API_ROOT + url);
  }
  return next();
}

function createServiceRoutes() {
  const router = express.Router();
  Object.entries({
    '/': { message: 'TeslaMateApi container running..', path: '/' },
    '/api': { message: 'TeslaMateApi container running..', path: '/api' },
    [API_ROOT]: { message: 'TeslaMateApi v1 running..', path: API_ROOT },
    '/api/ping': { message: 'pong' },
    '/api/healthz': { status: 'OK' },
  }).forEach(([path, body]) =>
    router.get(path, (request, response) => sendJson(response, body)),
  );
  return router.get('/api/readyz', (request, response) =>
    response.locals.settings.fault === 'brokerDown'
      ? sendJson(response.status(503), { error: 'Service Unavailable' })
      : sendJson(response, { status: 'OK' }),
  );
}

function createBaseApp(requests) {
  return express()
    .disable('etag')
    .disable('x-powered-by')
    .use(createRequestRecorder(requests));
}

/** `state` holds the current `settings`, `format` and `interceptor`. */
function createLoggerApp({ database, state, requests, loginUrl }) {
  function runInterceptor(request, response, next) {
    return state.interceptor
      ? state.interceptor(request, response, next)
      : next();
  }

  async function prepareRequest(request, response, next) {
    const { settings, format } = state;
    if (settings.latencyMs > 0) {
      await sleep(settings.latencyMs, undefined, { ref: false });
    }
    Object.assign(response.locals, {
      settings,
      format,
      startedAt: performance.now(),
    });
    database.closeFinishedCharges();
    next();
  }

  const app = createBaseApp(requests);
  app.locals.loginUrl = loginUrl;
  return app
    .use(
      runInterceptor,
      prepareRequest,
      simulateProxy,
      applyRouterRules,
      createServiceRoutes(),
    )
    .use(
      API_ROOT,
      createCarRoutes(database),
      createHistoryRoutes(database),
      createCostRoutes(database),
    )
    .use(sendNotFound);
}

function createLoginApp(requests) {
  return createBaseApp(requests).use((request, response) =>
    response.send(LOGIN_PAGE),
  );
}

module.exports = { createLoggerApp, createLoginApp };
