import createViewState from '../../../src/services/history/viewState';
import createObservable from '../../../src/utils/createObservable';

const buildIndex = pendingCount => ({
  pendingWindows: Array(pendingCount).fill({}),
});

/** Returns both states just after a sync has saved its recent window. */
function startBackfill() {
  jest.spyOn(Date, 'now').mockReturnValue(10000);
  const state = createObservable({
    isSyncing: true,
    index: null,
    changedRange: null,
  });
  const viewState = createViewState(state);
  state.setState({ index: buildIndex(1), changedRange: { from: 30 } });
  return { state, viewState };
}

afterEach(() => jest.restoreAllMocks());

test('a window of older months is held back', () => {
  const { state, viewState } = startBackfill();
  state.setState({ changedRange: { from: 20, to: 30 } });
  expect(viewState.getState().changedRange).toEqual({ from: 30 });
});

test('a slow sync publishes its windows after 5 seconds', () => {
  const { state, viewState } = startBackfill();
  state.setState({ changedRange: { from: 20, to: 30 } });
  Date.now.mockReturnValue(15000);
  state.setState({ changedRange: { from: 10, to: 20 } });
  expect(viewState.getState().changedRange).toEqual({ from: 10, to: 30 });
});

test('the last window publishes every held range', () => {
  const { state, viewState } = startBackfill();
  state.setState({ changedRange: { from: 20, to: 30 } });
  state.setState({ index: buildIndex(0), changedRange: { to: 20 } });
  expect(viewState.getState().changedRange).toEqual({ to: 30 });
});

test('a failed sync publishes the windows it saved', () => {
  const { state, viewState } = startBackfill();
  state.setState({ changedRange: { from: 20, to: 30 } });
  state.setState({ isSyncing: false });
  expect(viewState.getState().changedRange).toEqual({ from: 20, to: 30 });
});
