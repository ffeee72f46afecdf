import { createSlice } from '@reduxjs/toolkit';
import { removeServer, selectServers } from './serversSlice';

const UNIT_SETTINGS = ['distanceUnit', 'tempUnit', 'pressureUnit'];

/** Assigns field by field, so that an unchanged car keeps its object identity. */
function assignWidgetCar(state, serverId, { id, name, model }) {
  state.widgetCar ??= {};
  Object.assign(state.widgetCar, { serverId, id, name, model });
}

const settingsSlice = createSlice({
  name: 'settings',
  initialState: {
    distanceUnit: 'km',
    tempUnit: 'C',
    pressureUnit: 'bar',
    // False until the first server or the owner has set the units.
    hasChosenUnits: false,
    // Null follows the device's region.
    currency: null,
    theme: 'system',
    biometricLock: false,
    liveActivity: false,
    // `{ serverId, id, name, model }`. With the name here, a glance needs no cache.
    widgetCar: null,
  },
  reducers: {
    updateSettings(state, { payload: changes }) {
      Object.assign(state, changes);
      state.hasChosenUnits ||= UNIT_SETTINGS.some(name => name in changes);
    },
    adoptServerUnits(state, { payload: serverUnits }) {
      if (!state.hasChosenUnits) {
        Object.assign(state, serverUnits, { hasChosenUnits: true });
      }
    },
    chooseWidgetCar(state, { payload: { serverId, car } }) {
      assignWidgetCar(state, serverId, car);
    },
    /** Follows a renamed car, and takes `defaultCar` when none is chosen or it is gone. */
    reconcileWidgetCar(state, { payload: { serverId, cars, defaultCar } }) {
      const { widgetCar } = state;
      if (!widgetCar || widgetCar.serverId === serverId) {
        const car = cars.find(({ id }) => id === widgetCar?.id);
        assignWidgetCar(state, serverId, car ?? defaultCar);
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(removeServer, (state, { payload: serverId }) => {
      if (state.widgetCar?.serverId === serverId) {
        state.widgetCar = null;
      }
    });
  },
  selectors: {
    selectSettings: state => state,
    selectWidgetCar: state => state.widgetCar,
  },
});

export const {
  adoptServerUnits,
  chooseWidgetCar,
  reconcileWidgetCar,
  updateSettings,
} = settingsSlice.actions;
export const { selectSettings, selectWidgetCar } = settingsSlice.selectors;

export function selectWidgetServer(state) {
  const serverId = selectWidgetCar(state)?.serverId;
  return selectServers(state).find(({ id }) => id === serverId) ?? null;
}

export default settingsSlice;
