/** Holds each later request to `logger`. Returns the function that resumes them. */
function holdRequests(logger) {
  const continuations = [];
  logger.setInterceptor((_request, _response, next) =>
    continuations.push(next),
  );
  return function resumeRequests() {
    logger.setInterceptor(null);
    continuations.forEach(next => next());
  };
}

module.exports = { holdRequests };
