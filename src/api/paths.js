/** Interpolates only integers, so no id can produce a command path. */
function formatId(id) {
  if (!Number.isSafeInteger(id)) {
    throw new TypeError(`id must be an integer, received ${typeof id}`);
  }
  return id;
}

const buildCarPath = carId => `/api/v1/cars/${formatId(carId)}`;

/** Every path the app can request. None of them wakes or commands the car. */
export const PATHS = {
  root: () => '/',
  cars: () => '/api/v1/cars',
  globalSettings: () => '/api/v1/globalsettings',
  status: carId => `${buildCarPath(carId)}/status`,
  batteryHealth: carId => `${buildCarPath(carId)}/battery-health`,
  updates: carId => `${buildCarPath(carId)}/updates`,
  drives: carId => `${buildCarPath(carId)}/drives`,
  drive: (carId, id) => `${buildCarPath(carId)}/drives/${formatId(id)}`,
  charges: carId => `${buildCarPath(carId)}/charges`,
  charge: (carId, id) => `${buildCarPath(carId)}/charges/${formatId(id)}`,
  chargeCost: (carId, id) =>
    `${buildCarPath(carId)}/charges/${formatId(id)}/cost`,
  currentCharge: carId => `${buildCarPath(carId)}/charges/current`,
};
