import { createSlice } from '@reduxjs/toolkit';
import { removeServer } from './serversSlice';

const layoutsSlice = createSlice({
  name: 'layouts',
  initialState: {
    // `tiles[serverId][carId]` is an array of `{ type, visible }`.
    tiles: {},
    weekMetric: 'distance',
  },
  reducers: {
    saveLayout(state, { payload: { serverId, carId, tiles } }) {
      state.tiles[serverId] = { ...state.tiles[serverId], [carId]: tiles };
    },
    setWeekMetric(state, { payload: metric }) {
      state.weekMetric = metric;
    },
  },
  extraReducers: builder => {
    builder.addCase(removeServer, (state, { payload: serverId }) => {
      delete state.tiles[serverId];
    });
  },
  selectors: {
    selectSavedTiles: (state, serverId, carId) =>
      state.tiles[serverId]?.[carId],
    selectWeekMetric: state => state.weekMetric,
  },
});

export const { saveLayout, setWeekMetric } = layoutsSlice.actions;
export const { selectSavedTiles, selectWeekMetric } = layoutsSlice.selectors;
export default layoutsSlice;
