/** How each metric of getMetricValue is shown, and the kind of row it comes from. */
export const METRICS = {
  distance: {
    icon: 'map-marker-distance',
    quantity: 'longDistance',
    rowKind: 'drives',
  },
  efficiency: { icon: 'leaf', quantity: 'efficiency', rowKind: 'drives' },
  energy: { icon: 'flash', quantity: 'totalEnergy', rowKind: 'charges' },
  cost: { icon: 'cash', quantity: 'totalMoney', rowKind: 'charges' },
};
