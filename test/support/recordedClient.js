/* eslint-env jest */
import createLoggerClient from '../../src/api/loggerClient';
import { replayRecording, startHttpServer } from './httpServer';
import { createTestDevice } from './testDevice';

export const RECORDED_CAR = { id: 1, efficiencyKwhPerKm: 0.16 };

export function createClient(baseUrl, options) {
  return createLoggerClient({
    baseUrl,
    adapter: createTestDevice().httpAdapter,
    loadAuthHeaders: () => ({}),
    ...options,
  });
}

/** Runs one server for the test file. Each method sets its response and returns a client. */
export function setUpReplayServer() {
  let server;
  beforeAll(async () => {
    server = await startHttpServer();
  });
  afterAll(() => server.close());

  function serveHandler(handleRequest) {
    server.handleRequest = handleRequest;
    return createClient(server.url);
  }

  return {
    serveHandler,
    serveRecording: fileName => serveHandler(replayRecording(fileName)),
    serveJson: body =>
      serveHandler((request, response) => response.end(JSON.stringify(body))),
  };
}
