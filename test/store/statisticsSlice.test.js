import { configureStore } from '@reduxjs/toolkit';
import { removeServer } from '../../src/store/slices/serversSlice';
import statisticsSlice, {
  selectNewCapacity,
  setNewCapacity,
} from '../../src/store/slices/statisticsSlice';

const CAPACITIES = [
  { serverId: 'garage', carId: 1, capacityKwh: 75 },
  { serverId: 'garage', carId: 2, capacityKwh: 57.5 },
  { serverId: 'office', carId: 1, capacityKwh: 95 },
];

function createStoreWithCapacities() {
  const store = configureStore({
    reducer: { statistics: statisticsSlice.reducer },
  });
  CAPACITIES.forEach(capacity => store.dispatch(setNewCapacity(capacity)));
  return store;
}

const readCapacities = store =>
  CAPACITIES.map(({ serverId, carId }) =>
    selectNewCapacity(store.getState(), serverId, carId),
  );

test('the capacity when new is kept by server and car', () => {
  expect(readCapacities(createStoreWithCapacities())).toEqual([75, 57.5, 95]);
});

test('removing a server drops only its capacities', () => {
  const store = createStoreWithCapacities();
  store.dispatch(removeServer('garage'));
  expect(readCapacities(store)).toEqual([null, null, 95]);
});
