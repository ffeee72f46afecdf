const { COST_WRITE_TOKEN } = require('../../testLogins');

const CURRENCY = 'EUR';
const AMOUNT_PATTERN = /^(0|[1-9]\d{0,5})(\.\d\d?)?$/;
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

class CostError extends Error {
  constructor(status, code, message, extraFields) {
    super(message);
    this.status = status;
    this.body = { error: message, code, ...extraFields };
  }
}

function assertWriteToken(request) {
  const token = /^Bearer +(\S+)/i.exec(request.get('Authorization'))?.[1];
  if (!token) {
    throw new CostError(401, 'unauthorized', 'bearer token is missing');
  }
  if (token !== COST_WRITE_TOKEN) {
    throw new CostError(
      403,
      'forbidden',
      'bearer token is not the write token',
    );
  }
}

function parseAmount(name, value) {
  if (typeof value !== 'string' || !AMOUNT_PATTERN.test(value)) {
    throw new CostError(
      422,
      'invalid_amount',
      `${name} must be a decimal string from 0 to 999999.99`,
    );
  }
  return Number(value).toFixed(2);
}

function parseWriteRequest(request) {
  if (!request.is('application/json')) {
    throw new CostError(
      415,
      'unsupported_media_type',
      'body must be application/json',
    );
  }
  const { body } = request;
  const allowedKeys = ['request_id', 'expected_cost', 'cost', 'currency'];
  if (
    Array.isArray(body) ||
    Object.keys(body).some(key => !allowedKeys.includes(key))
  ) {
    throw new CostError(
      400,
      'invalid_request',
      `body may hold only ${allowedKeys.join(', ')}`,
    );
  }
  if (
    typeof body.request_id !== 'string' ||
    !UUID_PATTERN.test(body.request_id)
  ) {
    throw new CostError(422, 'invalid_request_id', 'request_id must be a UUID');
  }
  if (body.expected_cost === undefined) {
    throw new CostError(422, 'invalid_request', 'expected_cost is missing');
  }
  const oldCost =
    body.expected_cost === null
      ? null
      : parseAmount('expected_cost', body.expected_cost);
  const newCost = parseAmount('cost', body.cost);
  if (body.currency !== CURRENCY) {
    throw new CostError(
      422,
      'invalid_currency',
      `currency must be ${CURRENCY}`,
    );
  }
  return {
    request_id: body.request_id.toLowerCase(),
    old_cost: oldCost,
    new_cost: newCost,
  };
}

module.exports = {
  CURRENCY,
  CostError,
  assertWriteToken,
  parseWriteRequest,
};
