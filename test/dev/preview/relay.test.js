import axios from 'axios';
import { startLogger } from '../../../dev/logger/startLogger';
import { startPreview } from '../../../dev/preview/startPreview';

let logger;
let preview;

beforeEach(async () => {
  logger = await startLogger({ driveCount: 10 });
  preview = await startPreview({ port: 0, middlewares: [] });
});

afterEach(async () => {
  preview.server.close().closeAllConnections();
  await logger.close();
});

function postToRelay(path, browserHeaders) {
  const body = {
    method: 'get',
    url: logger.url + path,
    headers: { 'X-Api-Key': 'key' },
  };
  return axios.post(`${preview.url}/relay`, body, {
    headers: { Origin: preview.url, ...browserHeaders },
    proxy: false,
    validateStatus: null,
  });
}

test('a same-origin redirect is followed with its headers', async () => {
  await postToRelay('/api/v1/cars/');
  expect(logger.requests.at(-1)).toMatchObject({
    url: '/api/v1/cars',
    headers: { 'x-api-key': 'key' },
  });
});

test('a redirect to another origin is returned, not followed', async () => {
  logger.updateSettings({ fault: 'loginRedirect' });
  const response = await postToRelay('/api/v1/cars');
  expect(response.headers['relay-status']).toBe('302');
  expect(logger.loginRequests).toEqual([]);
});

test.each([
  ['another origin', { Origin: 'http://other.example' }],
  [
    'a rebound host name',
    { Origin: 'http://other.example', Host: 'other.example' },
  ],
])('a page on %s is refused', async (name, browserHeaders) => {
  expect((await postToRelay('/api/v1/cars', browserHeaders)).status).toBe(403);
  expect(logger.requests).toEqual([]);
});
