import { removeServer } from '../../../src/store/slices/serversSlice';
import settingsSlice, {
  reconcileWidgetCar,
} from '../../../src/store/slices/settingsSlice';

const PEBBLE = { id: 1, name: 'Pebble', model: 'Y' };
const COMET = { id: 2, name: 'Comet', model: '3' };

const reconcileCars = (state, serverId, cars) =>
  settingsSlice.reducer(
    state,
    reconcileWidgetCar({ serverId, cars, defaultCar: cars[0] }),
  );

const stateWithPebble = reconcileCars(undefined, 'garage', [PEBBLE]);

test('the first car seen becomes the widget car', () => {
  expect(stateWithPebble.widgetCar).toEqual({ serverId: 'garage', ...PEBBLE });
});

test('the cars of another server do not change it', () => {
  expect(reconcileCars(stateWithPebble, 'cabin', [COMET])).toBe(
    stateWithPebble,
  );
});

test('another default car does not change it', () => {
  expect(reconcileCars(stateWithPebble, 'garage', [COMET, PEBBLE])).toBe(
    stateWithPebble,
  );
});

test('it follows a new name', () => {
  const state = reconcileCars(stateWithPebble, 'garage', [
    { ...PEBBLE, name: 'Flint' },
  ]);
  expect(state.widgetCar.name).toBe('Flint');
});

test('the default car replaces one that left the server', () => {
  expect(reconcileCars(stateWithPebble, 'garage', [COMET]).widgetCar.id).toBe(
    2,
  );
});

test('deleting another server keeps it', () => {
  expect(settingsSlice.reducer(stateWithPebble, removeServer('cabin'))).toBe(
    stateWithPebble,
  );
});
