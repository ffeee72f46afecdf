import { createSlice } from '@reduxjs/toolkit';

const UNIT_SETTINGS = ['distanceUnit', 'tempUnit', 'pressureUnit'];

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
  },
  selectors: { selectSettings: state => state },
});

export const { adoptServerUnits, updateSettings } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
export default settingsSlice;
