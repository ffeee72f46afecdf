import BatteryTile from './tiles/BatteryTile';

/**
 * Every tile, in default order. `span` is its width in columns. A tile receives
 * the props `{ car, status }`; with `needsStatus` it is left out until there is one.
 */
export const TILES = {
  battery: {
    Component: BatteryTile,
    icon: 'battery-high',
    span: 2,
    needsStatus: true,
    visible: true,
  },
};
