const { sendLoadError } = require('./send');

/** Middleware that fails a route with `subject` while the database is down. */
function requireDatabase(subject) {
  return (request, response, next) =>
    response.locals.settings.fault === 'databaseDown'
      ? sendLoadError(response, subject)
      : next();
}

/** Middleware that skips a route on a version without `feature`. */
function requireFeature(feature) {
  return (request, response, next) =>
    response.locals.format.hasFeature(feature) ? next() : next('route');
}

module.exports = { requireDatabase, requireFeature };
