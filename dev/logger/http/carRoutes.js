const express = require('express');
const {
  formatBatteryHealth,
  formatCar,
  formatUpdate,
} = require('../replies/cars');
const { formatGlobalSettings } = require('../replies/globalSettings');
const { formatStatus } = require('../replies/status');
const { requireDatabase, requireFeature } = require('./guards');
const { parseInteger, selectPage } = require('./query');
const { COST_MODEL, sendCarData, sendJson, sendLoadError } = require('./send');

function createCarRoutes(database) {
  const findCar = request =>
    database.findCar(parseInteger(request.params.carId));

  function sendCars(request, response) {
    const cars = database.cars
      .filter(car => !request.params.carId || car === findCar(request))
      .map(car => formatCar(car, database, response.locals.format));
    return sendJson(response, {
      data: { cars: cars.length > 0 ? cars : null },
    });
  }

  function sendStatus(request, response) {
    const { format, settings } = response.locals;
    const car = findCar(request);
    if (settings.fault === 'brokerDown') {
      return sendJson(response.status(500), {
        error: 'mqtt disconnected.. status not accessible!',
      });
    }
    if (!car || car.state === 'unknown') {
      return sendJson(response, { error: 'no info on this car ID' });
    }
    return sendCarData(response, car, {
      status: formatStatus(car, format),
      units: { ...format.units, unit_of_pressure: settings.pressureUnit },
    });
  }

  function sendBatteryHealth(request, response) {
    const car = findCar(request);
    if (!car) {
      return sendLoadError(response, 'battery health data');
    }
    const health = formatBatteryHealth(car, database, response.locals.format);
    return sendCarData(
      response,
      car,
      { battery_health: health },
      COST_MODEL.batteryHealth(),
    );
  }

  function sendUpdates(request, response) {
    const car = findCar(request);
    const page = selectPage(database.updates.getRows(car?.id), request.query);
    if (!page) {
      return sendLoadError(response, 'updates');
    }
    if (page.length === 0) {
      return sendJson(response, {
        data: { car: { car_id: 0, car_name: '' }, updates: null },
      });
    }
    const updates = page.map(update =>
      formatUpdate(update, response.locals.format),
    );
    return sendJson(response, {
      data: { car: { car_id: car.id, car_name: car.name }, updates },
    });
  }

  function sendGlobalSettings(request, response) {
    const { format, settings } = response.locals;
    if (settings.teslaMateUrl === null) {
      return sendLoadError(response, 'settings');
    }
    return sendJson(response, {
      data: { settings: formatGlobalSettings(settings.teslaMateUrl, format) },
    });
  }

  return express
    .Router()
    .get('/cars{/:carId}', requireDatabase('cars'), sendCars)
    .get('/cars/:carId/status', requireDatabase('cars'), sendStatus)
    .get(
      '/cars/:carId/battery-health',
      requireFeature('batteryHealth'),
      requireDatabase('battery health data'),
      sendBatteryHealth,
    )
    .get('/cars/:carId/updates', requireDatabase('updates'), sendUpdates)
    .get('/globalsettings', requireDatabase('settings'), sendGlobalSettings);
}

module.exports = { createCarRoutes };
