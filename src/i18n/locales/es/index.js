import 'dayjs/locale/es';
import common from './common.json';
import dashboard from './dashboard.json';
import details from './details.json';
import errors from './errors.json';
import glance from './glance.json';
import history from './history.json';
import logbook from './logbook.json';
import servers from './servers.json';
import settings from './settings.json';
import statistics from './statistics.json';
import units from './units.json';

export default {
  common,
  dashboard,
  details,
  errors,
  glance,
  history,
  logbook,
  servers,
  settings,
  statistics,
  units,
};
