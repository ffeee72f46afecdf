import { startLogger } from '../../dev/logger/startLogger';
import { COST_WRITE_TOKEN, TEST_LOGINS } from '../../dev/testLogins';
import { buildAuthHeaders } from '../../src/api/authHeaders';
import createLoggerClient from '../../src/api/loggerClient';
import {
  createCostWriter,
  probeCostAccess,
  saveCostToken,
} from '../../src/services/chargeCost';
import { buildServer, createTestDevice } from '../support/testDevice';

const CAR_ID = 1;
const CHANGE = { expectedAmount: '12.00', amount: '14.00', currency: 'EUR' };

let logger;

afterEach(() => logger?.close());

async function connectToLogger({
  auth = 'none',
  cost = 12,
  headers = buildAuthHeaders(auth, TEST_LOGINS[auth]),
  ...settings
} = {}) {
  logger = await startLogger({
    driveCount: 0,
    costWrite: true,
    auth,
    ...settings,
  });
  const charge = { carId: CAR_ID, id: logger.addCharge(CAR_ID, { cost }).id };
  const { httpAdapter, keychain } = createTestDevice();
  const onSettled = jest.fn();
  const client = createLoggerClient({
    baseUrl: logger.url,
    adapter: httpAdapter,
    loadAuthHeaders: async () => headers,
    onSettled,
  });
  const context = {
    session: { client, server: buildServer(logger.url) },
    keychain,
  };
  return { charge, context, onSettled, secrets: keychain.secrets };
}

async function connectWithToken(options) {
  const connection = await connectToLogger(options);
  await saveCostToken(connection.context, connection.charge, COST_WRITE_TOKEN);
  return {
    ...connection,
    writeCost: createCostWriter(connection.context, connection.charge),
  };
}

describe('probeCostAccess', () => {
  test('remembers that the server has no cost route', async () => {
    const { context, charge } = await connectToLogger({ costWrite: false });
    await probeCostAccess(context, charge);

    expect(await probeCostAccess(context, charge)).toEqual({
      access: 'readOnly',
    });
    expect(logger.requests).toHaveLength(1);
  });

  test('does not report a missing token as a connection error', async () => {
    const { context, charge, onSettled } = await connectToLogger();

    expect(await probeCostAccess(context, charge)).toEqual({
      access: 'needsToken',
    });
    expect(onSettled).not.toHaveBeenCalled();
  });

  test.each(['badGateway', 'loginPage'])(
    'asks again after the fault %s',
    async fault => {
      const { context, charge } = await connectToLogger({ fault });
      await expect(probeCostAccess(context, charge)).rejects.toThrow();
      logger.updateSettings({ fault: null });

      expect(await probeCostAccess(context, charge)).toEqual({
        access: 'needsToken',
      });
    },
  );

  test.each([
    [0, '0.00'],
    [null, null],
  ])('reads the stored cost %j as %j', async (cost, amount) => {
    const { context, charge } = await connectWithToken({ cost });

    expect(await probeCostAccess(context, charge)).toEqual({
      access: 'writable',
      amount,
      currency: 'EUR',
    });
  });
});

describe('saveCostToken', () => {
  test('does not store a rejected token', async () => {
    const { context, charge, secrets } = await connectToLogger();

    await expect(saveCostToken(context, charge, 'wrong')).rejects.toMatchObject(
      { kind: 'costTokenRejected' },
    );
    expect(secrets.size).toBe(0);
  });

  test('names a proxy that needs the Authorization header', async () => {
    await expect(connectWithToken({ auth: 'basic' })).rejects.toMatchObject({
      kind: 'costTokenBlocked',
    });
  });
});

describe('createCostWriter', () => {
  test('sends the token as the only Authorization header', async () => {
    const { writeCost } = await connectWithToken({
      headers: { authorization: 'Basic abc' },
    });
    let sentValues;
    logger.setInterceptor((request, response, next) => {
      sentValues = request.headersDistinct.authorization;
      next();
    });

    await writeCost(CHANGE);

    expect(sentValues).toEqual([`Bearer ${COST_WRITE_TOKEN}`]);
  });

  test('writes through a proxy that uses another header', async () => {
    const { writeCost } = await connectWithToken({ auth: 'header' });

    await writeCost(CHANGE);

    expect(logger.getCharges(CAR_ID)[0].cost).toBe(14);
  });

  test('reports the stored amount of a conflict', async () => {
    const { writeCost } = await connectWithToken({ cost: 9 });

    await expect(writeCost(CHANGE)).rejects.toMatchObject({
      kind: 'costConflict',
      details: { storedAmount: '9.00' },
    });
  });

  test('a retry after a lost response does not conflict with its own write', async () => {
    const { writeCost } = await connectWithToken();
    logger.setInterceptor((request, response, next) => {
      response.end = () => request.socket.destroy();
      next();
    });
    await expect(writeCost(CHANGE)).rejects.toMatchObject({
      kind: 'unreachable',
    });
    expect(logger.getCharges(CAR_ID)[0].cost).toBe(14);
    logger.setInterceptor(null);

    await expect(writeCost(CHANGE)).resolves.toBeUndefined();
  });

  test('a confirmed change made again is a new request', async () => {
    const { writeCost, charge } = await connectWithToken();
    await writeCost(CHANGE);
    logger.updateCharge(CAR_ID, charge.id, { cost: 12 });

    await writeCost(CHANGE);

    expect(logger.getCharges(CAR_ID)[0].cost).toBe(14);
  });
});
