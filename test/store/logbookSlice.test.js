import { getDriveTag } from '../../src/analytics/tags';
import logbookSlice, {
  removeRule,
  saveNote,
  savePrice,
  saveRule,
  saveTripName,
  selectCarLogbook,
  tagDrives,
} from '../../src/store/slices/logbookSlice';
import { removeServer } from '../../src/store/slices/serversSlice';
import { buildDrive } from '../analytics/insightRows';

const carKey = { serverId: 'first', carId: 1 };
const drive = buildDrive();
const tagDrive = tag => tagDrives({ ...carKey, drives: [drive], tag });
const saveCommuteRule = () =>
  saveRule({ ...carKey, route: drive, tag: 'commute' });

function reduceActions(actions, { serverId, carId } = carKey) {
  const logbook = actions.reduce(
    logbookSlice.reducer,
    logbookSlice.getInitialState(),
  );
  return selectCarLogbook({ logbook }, serverId, carId);
}

test('one action tags 500 drives', () => {
  const drives = Array.from({ length: 500 }, (_, startHour) =>
    buildDrive({ startHour }),
  );
  const { tags } = reduceActions([
    tagDrives({ ...carKey, drives, tag: 'business' }),
  ]);
  expect(Object.keys(tags)).toHaveLength(500);
});

test.each([
  [
    '"no tag" exempts a drive from an existing rule',
    [saveCommuteRule(), tagDrive('none')],
    'none',
  ],
  [
    'a later rule applies to an untagged drive',
    [tagDrive('business'), tagDrive('none'), saveCommuteRule()],
    'commute',
  ],
  [
    'removing a rule removes its tags',
    [saveCommuteRule(), removeRule({ ...carKey, route: drive })],
    'none',
  ],
  [
    'deleting the server deletes its entries',
    [tagDrive('business'), removeServer('first')],
    'none',
  ],
  [
    'deleting another server keeps the entries',
    [tagDrive('business'), removeServer('second')],
    'business',
  ],
])('%s', (_, actions, expectedTag) => {
  expect(getDriveTag(reduceActions(actions), drive)).toBe(expectedTag);
});

test.each([
  { serverId: 'second', carId: 1 },
  { serverId: 'first', carId: 2 },
])('entries are not shared with %j', otherCarKey => {
  expect(reduceActions([tagDrive('business')], otherCarKey).tags).toEqual({});
});

test('an empty note deletes the note', () => {
  const actions = ['Client', ''].map(note =>
    saveNote({ ...carKey, startAt: 1, note }),
  );
  expect(reduceActions(actions).notes).toEqual({});
});

test('a new price replaces the one for the same address', () => {
  const prices = [0.3, 0.4].map(pricePerKwh => ({
    address: 'Home',
    pricePerKwh,
    offPeak: null,
  }));
  const actions = prices.map(price => savePrice({ ...carKey, price }));
  expect(reduceActions(actions).prices).toEqual([prices[1]]);
});

test('renaming a trip removes the name held by a later leg', () => {
  const { tripNames } = reduceActions([
    saveTripName({ ...carKey, startTimes: [2], name: 'Old' }),
    saveTripName({ ...carKey, startTimes: [1, 2], name: 'New' }),
  ]);
  expect(tripNames).toEqual({ 1: 'New' });
});
