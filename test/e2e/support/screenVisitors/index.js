const {
  visitConnectionStates,
  visitServerFaults,
} = require('./connectionStates');
const { visitCarStates, visitDashboard } = require('./dashboard');
const { visitEmptyStates } = require('./emptyStates');
const { visitCharges, visitDrives } = require('./history');
const { visitLogbook, visitLogbookEntries } = require('./logbook');
const { visitServers } = require('./servers');
const { visitDeviceFaults, visitSettings } = require('./settings');
const { visitStatistics } = require('./statistics');

/** Each function takes the flow's fixtures and calls `inspectScreen(name)` on every screen. */
const VISITORS_BY_AREA = {
  servers: visitServers,
  dashboard: visitDashboard,
  'car states': visitCarStates,
  drives: visitDrives,
  charges: visitCharges,
  statistics: visitStatistics,
  logbook: visitLogbook,
  'logbook entries': visitLogbookEntries,
  settings: visitSettings,
  'device faults': visitDeviceFaults,
  'empty states': visitEmptyStates,
  'connection states': visitConnectionStates,
  'server faults': visitServerFaults,
};

module.exports = { VISITORS_BY_AREA };
