import { v4 as createUuid } from 'uuid';
import { MINUTE_MS, isYoungerThan } from '../utils/time';
import { readServerSecret, writeServerSecret } from './credentials';

const TOKEN_SECRET_NAME = 'costToken';
const TOKEN_ERROR_KINDS = ['costTokenRejected', 'costTokenBlocked'];
const MISSING_ROUTE_TTL_MS = 10 * MINUTE_MS;

// Avoids one 404 for every opened charge on a server without the route.
const missingRouteTimeBySession = new WeakMap();

const readToken = ({ session, keychain }) =>
  readServerSecret(keychain, session.server, TOKEN_SECRET_NAME);

/**
 * Finds out, without writing, whether the cost of `charge` can be edited. Resolves with
 * `{ access }`, which is 'readOnly', 'needsToken', or 'writable' with `amount` and `currency`.
 */
export async function probeCostAccess(context, charge, signal) {
  const { session } = context;
  if (
    isYoungerThan(missingRouteTimeBySession.get(session), MISSING_ROUTE_TTL_MS)
  ) {
    return { access: 'readOnly' };
  }
  const token = await readToken(context);
  try {
    const cost = await session.client.getChargeCost(charge, { token, signal });
    return { access: 'writable', ...cost };
  } catch (error) {
    if (TOKEN_ERROR_KINDS.includes(error.kind)) {
      return { access: 'needsToken' };
    }
    if (error.kind === 'notFound') {
      missingRouteTimeBySession.set(session, Date.now());
      return { access: 'readOnly' };
    }
    throw error;
  }
}

/** Stores `token` once the server has accepted it for a read. Resolves like probeCostAccess. */
export async function saveCostToken({ session, keychain }, charge, token) {
  const cost = await session.client.getChargeCost(charge, { token });
  await writeServerSecret(keychain, session.server, TOKEN_SECRET_NAME, token);
  return { access: 'writable', ...cost };
}

/**
 * Returns `writeCost({ expectedAmount, amount, currency })` for `charge`. Retrying a failed
 * change repeats its request id, so a write whose response was lost is not applied twice.
 */
export function createCostWriter(context, charge) {
  let unconfirmedRequest = null;

  return async function writeCost(change) {
    const isRetry =
      unconfirmedRequest?.amount === change.amount &&
      unconfirmedRequest.expectedAmount === change.expectedAmount;
    const request = isRetry
      ? unconfirmedRequest
      : { ...change, requestId: createUuid() };
    unconfirmedRequest = request;
    const token = await readToken(context);
    await context.session.client.setChargeCost(charge, request, { token });
    unconfirmedRequest = null;
  };
}
