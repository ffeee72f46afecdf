import pLimit from 'p-limit';
import { writeOwnerData } from '../services/storage/ownerData';
import createObservable from '../utils/createObservable';

/**
 * Saves changed slices after each action. A failed write sets `state.error` and
 * is repeated by the next action or `saveChanges()`.
 */
export default function persistStore(store, storage) {
  const state = createObservable({ error: null });
  const enqueue = pLimit(1);
  let savedState = store.getState();

  async function writeChangedSlices() {
    const currentState = store.getState();
    const changedSlices = Object.entries(currentState).filter(
      ([name, slice]) => slice !== savedState[name],
    );
    if (changedSlices.length === 0) {
      return;
    }
    try {
      await writeOwnerData(storage, Object.fromEntries(changedSlices));
      savedState = currentState;
      state.setState({ error: null });
    } catch (error) {
      state.setState({ error });
    }
  }

  const saveChanges = () => enqueue(writeChangedSlices);
  store.subscribe(saveChanges);
  return { state, saveChanges };
}
