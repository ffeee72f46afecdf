import { createSlice } from '@reduxjs/toolkit';
import { removeServer } from './serversSlice';

const statisticsSlice = createSlice({
  name: 'statistics',
  initialState: {
    monthlyMetric: 'distance',
    trendPeriod: 'year',
    efficiencyFactor: 'temperature',
    // `newCapacitiesKwh[serverId][carId]` is the usable capacity when new, or null.
    newCapacitiesKwh: {},
  },
  reducers: {
    setChartChoice(state, { payload: { name, value } }) {
      state[name] = value;
    },
    setNewCapacity(state, { payload: { serverId, carId, capacityKwh } }) {
      state.newCapacitiesKwh[serverId] = {
        ...state.newCapacitiesKwh[serverId],
        [carId]: capacityKwh,
      };
    },
  },
  extraReducers: builder => {
    builder.addCase(removeServer, (state, { payload: serverId }) => {
      delete state.newCapacitiesKwh[serverId];
    });
  },
  selectors: {
    selectChartChoice: (state, name) => state[name],
    selectNewCapacity: (state, serverId, carId) =>
      state.newCapacitiesKwh[serverId]?.[carId] ?? null,
  },
});

export const { setChartChoice, setNewCapacity } = statisticsSlice.actions;
export const { selectChartChoice, selectNewCapacity } =
  statisticsSlice.selectors;
export default statisticsSlice;
