import { createSlice } from '@reduxjs/toolkit';

const serversSlice = createSlice({
  name: 'servers',
  initialState: {
    // `{ id, name, baseUrl, origin, host, kind, authMethod, createdAt }`, without secrets.
    // An optional `teslaMateUrl` overrides the web address that the server reports.
    list: [],
    activeId: null,
    // By server id, outside `list`: changing a server's record restarts its session.
    selectedCarIds: {},
    lastSyncTimes: {},
  },
  reducers: {
    putServer(state, { payload: server }) {
      const index = state.list.findIndex(({ id }) => id === server.id);
      state.list[index === -1 ? state.list.length : index] = server;
      state.activeId = server.id;
    },
    removeServer(state, { payload: serverId }) {
      state.list = state.list.filter(({ id }) => id !== serverId);
      delete state.selectedCarIds[serverId];
      delete state.lastSyncTimes[serverId];
      if (state.activeId === serverId) {
        state.activeId = state.list[0]?.id ?? null;
      }
    },
    activateServer(state, { payload: serverId }) {
      state.activeId = serverId;
    },
    chooseCar(state, { payload: { serverId, carId } }) {
      state.selectedCarIds[serverId] = carId;
    },
    recordSync(state, { payload: { serverId, syncedAt } }) {
      state.lastSyncTimes[serverId] = syncedAt;
    },
  },
  selectors: {
    selectServers: state => state.list,
    selectActiveServer: state =>
      state.list.find(({ id }) => id === state.activeId) ?? null,
    selectChosenCarId: (state, serverId) =>
      state.selectedCarIds[serverId] ?? null,
    selectLastSyncAt: (state, serverId) =>
      state.lastSyncTimes[serverId] ?? null,
  },
});

export const {
  activateServer,
  chooseCar,
  putServer,
  recordSync,
  removeServer,
} = serversSlice.actions;
export const {
  selectActiveServer,
  selectChosenCarId,
  selectLastSyncAt,
  selectServers,
} = serversSlice.selectors;
export default serversSlice;
