/** The route and icon of each insight, by its key under `statistics` in the translations. */
export const INSIGHTS = {
  battery: { screen: 'BatteryHealth', icon: 'battery-heart-variant' },
  efficiency: { screen: 'EfficiencyBands', icon: 'thermometer' },
  drain: { screen: 'ParkedDrain', icon: 'sleep' },
  charging: { screen: 'ChargingBreakdown', icon: 'ev-station' },
  records: { screen: 'Records', icon: 'trophy-outline' },
  software: { screen: 'SoftwareHistory', icon: 'update' },
};
