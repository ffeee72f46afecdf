import AppError from '../utils/AppError';
import { isCredentialError } from './errorKinds';
import parseResponse from './parseResponse';
import { PATHS } from './paths';

const TOKEN_ERROR_CODES = ['unauthorized', 'forbidden'];
const AMOUNT_PATTERN = /^-?\d+(\.\d+)?$/;

/** Amounts stay decimal strings, because a write must echo the stored one exactly. */
function requireAmount(amount, field) {
  if (
    amount !== null &&
    !(typeof amount === 'string' && AMOUNT_PATTERN.test(amount))
  ) {
    throw new AppError('invalidResponse', { field });
  }
  return amount;
}

function parseCostResponse(response, token) {
  try {
    return parseResponse(response);
  } catch (error) {
    const { code, status } = error.details;
    if (TOKEN_ERROR_CODES.includes(code)) {
      throw new AppError('costTokenRejected');
    }
    if (token && isCredentialError(error)) {
      throw new AppError('costTokenBlocked');
    }
    if (code === 'cost_conflict') {
      const storedAmount = requireAmount(
        JSON.parse(response.data).current_cost,
        'current_cost',
      );
      throw new AppError('costConflict', { storedAmount });
    }
    if (typeof code === 'string' && code !== 'PAGE_NOT_FOUND') {
      throw new AppError('costRefused', { code, status });
    }
    throw error;
  }
}

/**
 * The cost route of the bastelbert/teslamateapi fork. `sendRequest(config, { token, signal })`
 * resolves with the raw response. Without the route, both methods reject with 'notFound'.
 */
export default function createCostClient(sendRequest) {
  async function requestCost(charge, config, options) {
    const url = PATHS.chargeCost(charge.carId, charge.id);
    const response = await sendRequest({ ...config, url }, options);
    const data = parseCostResponse(response, options.token);
    if (data.charge_id !== charge.id || typeof data.currency !== 'string') {
      throw new AppError('invalidResponse');
    }
    return data;
  }

  return {
    /** Resolves with `{ amount, currency }`. `amount` is null while no cost is recorded. */
    async getChargeCost(charge, options = {}) {
      const { cost, currency } = await requestCost(charge, {}, options);
      return { amount: requireAmount(cost, 'cost'), currency };
    },

    /** Writes only while the server holds `expectedAmount`. Repeating a request is safe. */
    async setChargeCost(
      charge,
      { requestId, expectedAmount, amount, currency },
      options = {},
    ) {
      const data = {
        request_id: requestId,
        expected_cost: expectedAmount,
        cost: amount,
        currency,
      };
      await requestCost(charge, { method: 'put', data }, options);
    },
  };
}
