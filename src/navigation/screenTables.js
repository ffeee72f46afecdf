// Screens are required on first use, which keeps their code out of the launch.

/** Shown while no server is saved. The first entry is the initial route. */
export const SETUP_SCREENS = {
  Welcome: () => require('../screens/Servers/WelcomeScreen').default,
  ServerEditor: () => require('../screens/Servers/ServerEditorScreen').default,
};

/** Shown once a server is active. The first entry is the initial route. */
export const SERVER_SCREENS = {
  Dashboard: () => require('../screens/Dashboard/DashboardScreen').default,
  ServerEditor: SETUP_SCREENS.ServerEditor,
  Servers: () => require('../screens/Servers/ServerListScreen').default,
  Settings: () => require('../screens/Settings/SettingsScreen').default,
};

/** Rendered only while there is an active car. */
export const CAR_SCREENS = {
  ChargeDetail: () => require('../screens/Charges/ChargeDetailScreen').default,
  Charges: () => require('../screens/Charges/ChargeListScreen').default,
  DashboardEditor: () =>
    require('../screens/Dashboard/DashboardEditorScreen').default,
  DriveDetail: () => require('../screens/Drives/DriveDetailScreen').default,
  Drives: () => require('../screens/Drives/DriveListScreen').default,
  Logbook: () => require('../screens/Logbook/LogbookScreen').default,
  Map: () => require('../screens/Map/MapScreen').default,
  Statistics: () => require('../screens/Statistics/StatisticsScreen').default,
  BatteryHealth: () =>
    require('../screens/Statistics/BatteryHealthScreen').default,
  EfficiencyBands: () =>
    require('../screens/Statistics/EfficiencyBandsScreen').default,
  ParkedDrain: () => require('../screens/Statistics/ParkedDrainScreen').default,
  ChargingBreakdown: () =>
    require('../screens/Statistics/ChargingBreakdownScreen').default,
  Records: () => require('../screens/Statistics/RecordsScreen').default,
  SoftwareHistory: () =>
    require('../screens/Statistics/SoftwareHistoryScreen').default,
  Trip: () => require('../screens/Logbook/TripScreen').default,
};
