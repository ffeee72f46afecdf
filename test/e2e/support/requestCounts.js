const countRequests = (logger, urlPattern) =>
  logger.requests.filter(request => urlPattern.test(request.url)).length;

const countStatusRequests = logger => countRequests(logger, /\/status$/);

module.exports = { countRequests, countStatusRequests };
