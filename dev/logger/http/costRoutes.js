// The cost routes of the bastelbert/teslamateapi fork, except undo, which the app does not use.
const express = require('express');
const { DEFAULT_SETTINGS } = require('../settings');
const {
  CURRENCY,
  CostError,
  assertWriteToken,
  parseWriteRequest,
} = require('./costRequest');
const { parseInteger } = require('./query');
const { sendJson } = require('./send');

const COST_PATH = '/cars/:carId/charges/:id/cost';

const formatCost = charge => charge.cost?.toFixed(2) ?? null;

function guardCostRoute(request, response, next) {
  const { costWrite, fault } = response.locals.settings;
  if (!costWrite) {
    return next('router');
  }
  response.set('Cache-Control', 'no-store');
  assertWriteToken(request);
  if (fault === 'databaseDown') {
    throw new CostError(503, 'database_unavailable', 'database is unavailable');
  }
  return next();
}

function sendCostError(error, request, response, next) {
  if (!error.status) {
    return next(error);
  }
  if (error.status === 401) {
    response.set('WWW-Authenticate', 'Bearer realm="teslamateapi"');
  }
  // Any other error with a status comes from the JSON body parser.
  const body =
    error instanceof CostError
      ? error.body
      : {
          error: error.message,
          code: error.status === 413 ? 'body_too_large' : 'invalid_request',
        };
  return sendJson(response.status(error.status), body);
}

function createCostRoutes(database) {
  const changes = [];
  const findChange = requestId =>
    changes.find(change => change.request_id === requestId);
  const findLatestChange = charge =>
    changes.findLast(change => change.charge_id === charge.id);

  function getCharge(carId, chargeId) {
    const openCharge = database.findCar(carId)?.live.getOpenCharge();
    const isCompleted = openCharge?.id !== chargeId;
    const charge = isCompleted
      ? database.charges.findRow(carId, chargeId)
      : openCharge;
    if (!charge) {
      throw new CostError(
        404,
        'charge_not_found',
        `car ${carId} has no charge ${chargeId}`,
      );
    }
    return { charge, isCompleted };
  }

  function applyChange(response, fields) {
    const previous = findChange(fields.request_id);
    if (previous) {
      if (Object.keys(fields).some(key => fields[key] !== previous[key])) {
        throw new CostError(
          409,
          'request_id_reused',
          'request_id belongs to a different request',
        );
      }
      return sendJson(response.set('Idempotent-Replayed', 'true'), {
        data: previous,
      });
    }
    const { charge, isCompleted } = getCharge(fields.car_id, fields.charge_id);
    if (!isCompleted) {
      throw new CostError(422, 'charge_not_completed', 'charge is still open');
    }
    if (formatCost(charge) !== fields.old_cost) {
      throw new CostError(
        409,
        'cost_conflict',
        'expected_cost differs from the stored cost',
        { current_cost: formatCost(charge) },
      );
    }
    database.charges.replaceRow(fields.car_id, charge.id, row => ({
      ...row,
      cost: Number(fields.new_cost),
    }));
    const change = {
      ...fields,
      currency: CURRENCY,
      created_at: `${new Date(database.getTime()).toISOString().slice(0, 19)}Z`,
    };
    changes.push(change);
    return sendJson(response, { data: change });
  }

  function readCost({ params }, response) {
    const carId = parseInteger(params.carId);
    const { charge, isCompleted } = getCharge(carId, parseInteger(params.id));
    const cost = formatCost(charge);
    const latest = findLatestChange(charge);
    return sendJson(response, {
      data: {
        car_id: carId,
        charge_id: charge.id,
        cost,
        currency: CURRENCY,
        completed: isCompleted,
        confirmed: latest?.new_cost === cost ? latest : null,
        teslamate_url:
          response.locals.settings.teslaMateUrl ??
          DEFAULT_SETTINGS.teslaMateUrl,
      },
    });
  }

  function writeCost(request, response) {
    return applyChange(response, {
      ...parseWriteRequest(request),
      kind: 'set',
      car_id: parseInteger(request.params.carId),
      charge_id: parseInteger(request.params.id),
      undo_of: null,
    });
  }

  const parseBody = express.json({ limit: '4kb' });
  return express
    .Router()
    .get(COST_PATH, guardCostRoute, readCost)
    .put(COST_PATH, guardCostRoute, parseBody, writeCost)
    .use(sendCostError);
}

module.exports = { createCostRoutes };
