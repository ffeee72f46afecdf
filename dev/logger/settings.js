const DEFAULT_SETTINGS = {
  auth: 'none',
  lengthUnit: 'km',
  temperatureUnit: 'C',
  pressureUnit: 'bar',
  timeZone: 'Europe/Berlin',
  version: '1.25.0',
  fault: null,
  costWrite: false,
  teslaMateUrl: 'http://teslamate.example:4000',
  latencyMs: 0,
  modelCost: false,
};

const SETTING_CHOICES = {
  auth: ['none', 'basic', 'accessProxy', 'bearer', 'header'],
  lengthUnit: ['km', 'mi'],
  temperatureUnit: ['C', 'F'],
  pressureUnit: ['bar', 'psi'],
  version: ['1.25.0', '1.21.1', '1.18.3'],
  fault: [
    null,
    'unauthorized',
    'forbidden',
    'stall',
    'loginPage',
    'loginRedirect',
    'badGateway',
    'emptyBody',
    'databaseDown',
    'brokerDown',
    'teslaMateWeb',
    'connectionReset',
  ],
};

// The minor version of TeslaMateApi 1.x that introduced each feature.
const FIRST_MINOR_VERSION = {
  chargeOdometer: 20,
  chargeCoordinates: 21,
  dateFilter: 21,
  driveEnergy: 22,
  batteryHealth: 23,
  distanceFilter: 23,
  raisedEnergyUsed: 23,
  versionHeader: 23,
  currentCharge: 24,
  locationFilter: 25,
  nullDriveTemperature: 25,
};

function hasFeature({ version }, feature) {
  return Number(version.split('.')[1]) >= FIRST_MINOR_VERSION[feature];
}

function assertOneOf(name, value, choices) {
  if (!choices.includes(value)) {
    throw new Error(
      `Invalid ${name} ${JSON.stringify(value)}; expected one of ${JSON.stringify(choices)}`,
    );
  }
}

/** Returns `settings` with the validated `changes`; undefined keeps a value. */
function mergeSettings(settings, changes) {
  const entries = Object.entries(changes).filter(
    ([, value]) => value !== undefined,
  );
  entries.forEach(([name, value]) => {
    assertOneOf('setting', name, Object.keys(DEFAULT_SETTINGS));
    if (name in SETTING_CHOICES) {
      assertOneOf(name, value, SETTING_CHOICES[name]);
    }
  });
  return { ...settings, ...Object.fromEntries(entries) };
}

module.exports = {
  DEFAULT_SETTINGS,
  SETTING_CHOICES,
  assertOneOf,
  hasFeature,
  mergeSettings,
};
