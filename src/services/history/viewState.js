import createObservable from '../../utils/createObservable';
import { SECOND_MS } from '../../utils/time';

const BACKFILL_PUBLISH_INTERVAL_MS = 5 * SECOND_MS;

/** Returns the smallest range that covers both. `first` can be null. */
function mergeRanges(first, second) {
  if (!first) {
    return second;
  }
  const mergeBound = (name, select) =>
    first[name] === undefined || second[name] === undefined
      ? undefined
      : select(first[name], second[name]);
  return { from: mergeBound('from', Math.min), to: mergeBound('to', Math.max) };
}

/** True between the windows of older months. The recent window has no end. */
function isBackfilling({ isSyncing, index, changedRange }) {
  return (
    isSyncing &&
    index?.pendingWindows.length > 0 &&
    changedRange?.to !== undefined
  );
}

/**
 * Mirrors a history's `state` for screens. Windows of older months are published
 * in batches, because rendering after each one costs more than reading it.
 */
export default function createViewState(state) {
  const viewState = createObservable(state.getState());
  let latestRange = state.getState().changedRange;
  let unpublishedRange = null;
  let publishedAt = 0;

  state.subscribe(current => {
    if (current.changedRange !== latestRange) {
      latestRange = current.changedRange;
      unpublishedRange = mergeRanges(unpublishedRange, latestRange);
    }
    if (
      isBackfilling(current) &&
      Date.now() - publishedAt < BACKFILL_PUBLISH_INTERVAL_MS
    ) {
      return;
    }
    const changedRange = unpublishedRange ?? viewState.getState().changedRange;
    unpublishedRange = null;
    publishedAt = Date.now();
    viewState.setState({ ...current, changedRange });
  });
  return viewState;
}
