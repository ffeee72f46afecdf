import { configureStore } from '@reduxjs/toolkit';
import { readOwnerData } from '../services/storage/ownerData';
import persistStore from './persistStore';
import layoutsSlice from './slices/layoutsSlice';
import logbookSlice from './slices/logbookSlice';
import serversSlice from './slices/serversSlice';
import settingsSlice from './slices/settingsSlice';
import statisticsSlice from './slices/statisticsSlice';

const SLICES = [
  layoutsSlice,
  logbookSlice,
  serversSlice,
  settingsSlice,
  statisticsSlice,
];

/** Creates the store from the saved slices and saves each later change. */
export default async function loadStore(storage) {
  const savedState = await readOwnerData(
    storage,
    SLICES.map(slice => slice.name),
  );
  const mapSlices = getValue =>
    Object.fromEntries(SLICES.map(slice => [slice.name, getValue(slice)]));
  const store = configureStore({
    reducer: mapSlices(slice => slice.reducer),
    preloadedState: mapSlices(slice => ({
      ...slice.getInitialState(),
      ...savedState[slice.name],
    })),
  });
  return { store, persistence: persistStore(store, storage) };
}
