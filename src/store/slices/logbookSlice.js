import { createSlice } from '@reduxjs/toolkit';
import { NO_TAG, findRule } from '../../analytics/tags';
import {
  LIST_MATCHERS,
  createCarLogbook,
  mergeLogbooks,
} from '../../services/logbook/carLogbook';
import { removeServer } from './serversSlice';

const EMPTY_LOGBOOK = createCarLogbook();

/** Returns a reducer that runs `update(logbook, payload)` for the payload's `serverId` and `carId`. */
function createCarReducer(update) {
  return (state, { payload }) => {
    const { serverId, carId } = payload;
    state.cars[serverId] ??= {};
    state.cars[serverId][carId] ??= createCarLogbook();
    update(state.cars[serverId][carId], payload);
  };
}

function findItem(logbook, listName, item) {
  return logbook[listName].find(savedItem =>
    LIST_MATCHERS[listName](savedItem, item),
  );
}

function removeItem(logbook, listName, item) {
  logbook[listName] = logbook[listName].filter(
    savedItem => !LIST_MATCHERS[listName](savedItem, item),
  );
}

function upsertItem(logbook, listName, item) {
  removeItem(logbook, listName, item);
  logbook[listName].unshift(item);
}

const logbookSlice = createSlice({
  name: 'logbook',
  initialState: {
    // `cars[serverId][carId]` has the shape of createCarLogbook.
    cars: {},
  },
  reducers: {
    /** NO_TAG is stored only as an exception to a rule, so that a later rule still applies. */
    tagDrives: createCarReducer(({ tags, rules }, { drives, tag }) => {
      for (const drive of drives) {
        if (tag === NO_TAG && !findRule(rules, drive)) {
          delete tags[drive.startAt];
        } else {
          tags[drive.startAt] = tag;
        }
      }
    }),
    saveNote: createCarReducer(({ notes }, { startAt, note }) => {
      if (note === '') {
        delete notes[startAt];
      } else {
        notes[startAt] = note;
      }
    }),
    /** `startTimes` are those of the detected trip's drives, oldest first. */
    saveTripName: createCarReducer(({ tripNames }, { startTimes, name }) => {
      startTimes.forEach(startAt => delete tripNames[startAt]);
      if (name !== '') {
        tripNames[startTimes[0]] = name;
      }
    }),
    saveRule: createCarReducer((logbook, { route, tag }) => {
      const { startAddress, endAddress } = route;
      upsertItem(logbook, 'rules', { startAddress, endAddress, tag });
    }),
    removeRule: createCarReducer((logbook, { route }) =>
      removeItem(logbook, 'rules', route),
    ),
    saveCustomTrip: createCarReducer((logbook, { range, name }) =>
      upsertItem(logbook, 'customTrips', { ...range, name }),
    ),
    removeCustomTrip: createCarReducer((logbook, { range }) =>
      removeItem(logbook, 'customTrips', range),
    ),
    savePrice: createCarReducer((logbook, { price }) =>
      upsertItem(logbook, 'prices', price),
    ),
    removePrice: createCarReducer((logbook, { address }) =>
      removeItem(logbook, 'prices', { address }),
    ),
    /** `updates` come from findPlaceUpdates. An item that the new address already has is kept. */
    applyPlaceUpdates: createCarReducer((logbook, { updates }) => {
      for (const { listName, item, changes } of updates) {
        const savedItem = findItem(logbook, listName, item);
        const targetItem = findItem(logbook, listName, { ...item, ...changes });
        if (savedItem && (!targetItem || targetItem === savedItem)) {
          Object.assign(savedItem, changes);
        }
      }
    }),
    restoreLogbook: createCarReducer((logbook, { restoredLogbook }) =>
      Object.assign(logbook, mergeLogbooks(logbook, restoredLogbook)),
    ),
  },
  extraReducers: builder => {
    builder.addCase(removeServer, (state, { payload: serverId }) => {
      delete state.cars[serverId];
    });
  },
  selectors: {
    selectAllLogbooks: state => state.cars,
    selectCarLogbook: (state, serverId, carId) =>
      state.cars[serverId]?.[carId] ?? EMPTY_LOGBOOK,
  },
});

export const {
  applyPlaceUpdates,
  removeCustomTrip,
  removePrice,
  removeRule,
  restoreLogbook,
  saveCustomTrip,
  saveNote,
  savePrice,
  saveRule,
  saveTripName,
  tagDrives,
} = logbookSlice.actions;
export const { selectAllLogbooks, selectCarLogbook } = logbookSlice.selectors;
export default logbookSlice;
