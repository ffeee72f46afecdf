const express = require('express');
const { MINUTE_MS } = require('../numbers');
const {
  formatCharge,
  formatChargeDetail,
  formatCurrentCharge,
  isChargeUnreadable,
} = require('../replies/charges');
const {
  formatDrive,
  formatDriveDetail,
  isDriveUnreadable,
} = require('../replies/drives');
const { requireDatabase, requireFeature } = require('./guards');
const {
  createDateFilter,
  createDistanceFilter,
  createLocationFilter,
  parseInteger,
  selectPage,
} = require('./query');
const {
  COST_MODEL,
  sendCarData,
  sendJson,
  sendJsonText,
  sendLoadError,
} = require('./send');

const CURRENT_CHARGE_RETENTION_MS = 15 * MINUTE_MS;
const EMPTY_UNITS = { unit_of_length: '', unit_of_temperature: '' };

const RESOURCES = [
  {
    listName: 'drives',
    rowName: 'drive',
    formatRow: formatDrive,
    formatDetail: formatDriveDetail,
    isUnreadable: isDriveUnreadable,
    createFilters: (query, format) => [
      createLocationFilter(query, format, ['startAddress', 'endAddress']),
      createDistanceFilter(query, format),
    ],
  },
  {
    listName: 'charges',
    rowName: 'charge',
    formatRow: formatCharge,
    formatDetail: formatChargeDetail,
    isUnreadable: isChargeUnreadable,
    createFilters: (query, format) => [
      createLocationFilter(query, format, ['address']),
    ],
  },
];

function createListHandler(
  database,
  { listName, formatRow, isUnreadable, createFilters },
) {
  return ({ params, query }, response) => {
    const { format } = response.locals;
    const carId = parseInteger(params.carId);
    const dateFilter = createDateFilter(query, response.locals);
    if (!dateFilter) {
      return sendJson(response, { error: 'Invalid date format.' });
    }
    const rowsInRange = database[listName].getRows(carId).filter(dateFilter);
    const matches = createFilters(query, format).reduce(
      (rows, filter) => rows.filter(filter),
      rowsInRange,
    );
    const page = selectPage(matches, query);
    if (!page || page.some(row => isUnreadable(row, format))) {
      return sendLoadError(response, listName);
    }
    // The real server reads the car's name and the units from the rows.
    const isEmpty = page.length === 0;
    const car = JSON.stringify({
      car_id: carId,
      car_name: isEmpty ? '' : database.findCar(carId).name,
    });
    const units = JSON.stringify(isEmpty ? EMPTY_UNITS : format.units);
    const list = isEmpty
      ? 'null'
      : `[${page.map(row => format.serializeRow(row, formatRow)).join(',')}]`;
    return sendJsonText(
      response,
      `{"data":{"car":${car},"${listName}":${list},"units":${units}}}`,
      COST_MODEL[listName](rowsInRange.length, page.length),
    );
  };
}

function createDetailHandler(
  database,
  { listName, rowName, formatDetail, isUnreadable },
) {
  return ({ params }, response) => {
    const { format } = response.locals;
    const carId = parseInteger(params.carId);
    const row = database[listName].findRow(carId, parseInteger(params.id));
    if (!row) {
      return sendJson(response, { error: 'No rows were returned!' });
    }
    if (isUnreadable(row, format)) {
      return sendLoadError(response, rowName);
    }
    const detail = formatDetail(row, format, database.seed);
    const costMs = COST_MODEL[rowName](
      detail[`${rowName}_details`]?.length ?? 0,
    );
    return sendCarData(
      response,
      database.findCar(carId),
      { [rowName]: detail },
      costMs,
    );
  };
}

function createCurrentChargeHandler(database) {
  return ({ params }, response) => {
    const carId = parseInteger(params.carId);
    const car = database.findCar(carId);
    const openCharge = car?.live.getOpenCharge();
    const charge = openCharge ?? database.charges.getRows(carId).at(-1);
    const time = database.getTime();
    if (!charge) {
      return sendJson(response, { error: 'No current charge found.' });
    }
    if (time - charge.endAt > CURRENT_CHARGE_RETENTION_MS) {
      return sendJson(response, { error: 'No active charging in progress.' });
    }
    const detail = formatCurrentCharge(charge, response.locals.format, {
      isCharging: charge === openCharge,
      time,
    });
    return sendCarData(
      response,
      car,
      { charge: detail },
      COST_MODEL.charge(detail.charge_details.length),
    );
  };
}

function createHistoryRoutes(database) {
  const router = express.Router();
  // An older server falls through and reads "current" as charge id 0.
  router.get(
    '/cars/:carId/charges/current',
    requireFeature('currentCharge'),
    requireDatabase('current charge'),
    createCurrentChargeHandler(database),
  );
  RESOURCES.forEach(resource => {
    const { listName, rowName } = resource;
    router.get(
      `/cars/:carId/${listName}`,
      requireDatabase(listName),
      createListHandler(database, resource),
    );
    router.get(
      `/cars/:carId/${listName}/:id`,
      requireDatabase(rowName),
      createDetailHandler(database, resource),
    );
  });
  return router;
}

module.exports = { createHistoryRoutes };
