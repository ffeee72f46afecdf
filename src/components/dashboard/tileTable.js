import BatteryTile from './tiles/BatteryTile';
import ChargingTile from './tiles/ChargingTile';
import ClimateTile from './tiles/ClimateTile';
import ConsumptionTile from './tiles/ConsumptionTile';
import MapTile from './tiles/MapTile';
import OpeningsTile from './tiles/OpeningsTile';
import RouteTile from './tiles/RouteTile';
import SecurityTile from './tiles/SecurityTile';
import SinceChargeTile from './tiles/SinceChargeTile';
import SoftwareTile from './tiles/SoftwareTile';
import TodayTile from './tiles/TodayTile';
import TyresTile from './tiles/TyresTile';
import WeekTile from './tiles/WeekTile';

const WIDE = { span: 2 };
// Spans two rows when it starts a row and other tiles fit beside it.
const TALL = { isTall: true };
// As high as two rows, so the two tiles before it are stacked beside it where they fit.
const CHART = { ...TALL, isChart: true };
// Reads only the history, so it is shown without a status.
const HISTORY = { needsStatus: false };
const HIDDEN = { isHiddenByDefault: true };

function defineTile(Component, icon, ...options) {
  return Object.assign(
    { Component, icon, span: 1, needsStatus: true },
    ...options,
  );
}

/**
 * Every tile, in default order. A tile receives the props `{ icon, title, status }`;
 * its title is the translation `dashboard.tiles.<type>`.
 */
export const TILES = {
  battery: defineTile(BatteryTile, 'battery-high', WIDE),
  charging: defineTile(ChargingTile, 'ev-plug-type2'),
  climate: defineTile(ClimateTile, 'thermometer'),
  map: defineTile(MapTile, 'map-marker', WIDE, TALL),
  security: defineTile(SecurityTile, 'lock'),
  today: defineTile(TodayTile, 'calendar-today', HISTORY),
  consumption: defineTile(ConsumptionTile, 'leaf', HISTORY),
  sinceCharge: defineTile(SinceChargeTile, 'battery-clock', HISTORY, HIDDEN),
  week: defineTile(WeekTile, 'chart-bar', WIDE, CHART, HISTORY, HIDDEN),
  route: defineTile(RouteTile, 'navigation-variant', WIDE, HIDDEN),
  tyres: defineTile(TyresTile, 'tire', WIDE, HIDDEN),
  openings: defineTile(OpeningsTile, 'car-door', HIDDEN),
  software: defineTile(SoftwareTile, 'update', HIDDEN),
};
