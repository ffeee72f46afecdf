const { randomUUID } = require('crypto');
const { COST_WRITE_TOKEN } = require('../../../dev/testLogins');
const { startTestLogger } = require('./testLogger');

const WRITE_BODY = {
  request_id: randomUUID(),
  expected_cost: null,
  cost: '12.5',
  currency: 'EUR',
};

let logger;

async function sendRequest({
  method = 'GET',
  path = '/cars/1/charges/1/cost',
  headers,
  body,
} = {}) {
  const response = await logger.fetchPath(path, {
    method,
    headers: {
      Authorization: `Bearer ${COST_WRITE_TOKEN}`,
      'Content-Type': 'application/json',
      ...headers,
    },
    body: JSON.stringify(body),
  });
  return {
    status: response.status,
    replayed: response.headers.get('Idempotent-Replayed'),
    ...(await response.json()),
  };
}

function writeCost(fields, options) {
  return sendRequest({
    method: 'PUT',
    body: { ...WRITE_BODY, ...fields },
    ...options,
  });
}

beforeEach(async () => {
  logger = await startTestLogger({ driveCount: 0, costWrite: true });
  logger.addCharge(1);
});

test('the route is absent while costWrite is off', async () => {
  logger.updateSettings({ costWrite: false });
  expect(await sendRequest()).toMatchObject({
    status: 404,
    code: 'PAGE_NOT_FOUND',
  });
});

test.each([
  [null, null],
  [0, '0.00'],
])('a stored cost of %j reads as %j', async (cost, expected) => {
  logger.updateCharge(1, 1, { cost });
  expect((await sendRequest()).data).toMatchObject({
    charge_id: 1,
    cost: expected,
    currency: 'EUR',
    completed: true,
  });
});

test('a write stores the cost', async () => {
  expect((await writeCost()).data).toMatchObject({
    old_cost: null,
    new_cost: '12.50',
  });
  expect(logger.getCharges(1)[0].cost).toBe(12.5);
});

test('an identical request is replayed', async () => {
  const first = await writeCost();
  expect(await writeCost()).toEqual({ ...first, replayed: 'true' });
});

test('a request id cannot be reused with other values', async () => {
  await writeCost();
  expect(await writeCost({ cost: '3' })).toMatchObject({
    status: 409,
    code: 'request_id_reused',
  });
});

test('a stale expected cost is a conflict', async () => {
  logger.updateCharge(1, 1, { cost: 9 });
  expect(await writeCost()).toMatchObject({
    status: 409,
    code: 'cost_conflict',
    current_cost: '9.00',
  });
});

test.each([
  [400, 'invalid_request', { note: '' }, {}],
  [401, 'unauthorized', {}, { headers: { Authorization: '' } }],
  [403, 'forbidden', {}, { headers: { Authorization: 'Bearer wrong' } }],
  [404, 'charge_not_found', {}, { path: '/cars/1/charges/9/cost' }],
  [413, 'body_too_large', { cost: '1'.repeat(5000) }, {}],
  [
    415,
    'unsupported_media_type',
    {},
    { headers: { 'Content-Type': 'text/plain' } },
  ],
  [422, 'invalid_amount', { cost: '12,50' }, {}],
  [422, 'invalid_currency', { currency: 'USD' }, {}],
  [422, 'invalid_request_id', { request_id: '1' }, {}],
])('a write is refused with %d %s', async (status, code, fields, options) => {
  expect(await writeCost(fields, options)).toMatchObject({ status, code });
  expect(logger.getCharges(1)[0].cost).toBeNull();
});

test('an open charge cannot be priced', async () => {
  logger.setCarState(1, 'charging');
  expect(await writeCost({}, { path: '/cars/1/charges/2/cost' })).toMatchObject(
    { status: 422, code: 'charge_not_completed' },
  );
});

test('a write answers 503 while the database is down', async () => {
  logger.updateSettings({ fault: 'databaseDown' });
  expect((await writeCost()).status).toBe(503);
});
