const { once } = require('events');
const http = require('http');
const { readRecordingText, recordingIndex } = require('./recordings');

/** Starts a loopback server. Assign `server.handleRequest` to change its behaviour. */
async function startHttpServer(handleRequest) {
  const httpServer = http.createServer(
    { keepAliveTimeout: 0 },
    (request, response) => {
      server.requests.push(request);
      server.handleRequest(request, response);
    },
  );
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  const server = {
    handleRequest,
    requests: [],
    url: `http://127.0.0.1:${httpServer.address().port}`,
    close: () => httpServer.close().closeAllConnections(),
  };
  return server;
}

/** Returns a handler that replays a recording with its status and headers. */
function replayRecording(fileName) {
  const { status, headers, contentType } = recordingIndex.find(
    entry => entry.file === fileName,
  );
  return (request, response) => {
    response.statusCode = status;
    Object.entries({ ...headers, 'Content-Type': contentType })
      // Bodies are stored decoded.
      .filter(([name, value]) => value && name !== 'Content-Encoding')
      .forEach(([name, value]) => response.setHeader(name, value));
    response.end(readRecordingText(fileName));
  };
}

module.exports = { replayRecording, startHttpServer };
