import pLimit from 'p-limit';
import { isCancellation } from '../../api/errorKinds';
import createI18n from '../../i18n/createI18n';
import {
  selectSettings,
  selectWidgetServer,
} from '../../store/slices/settingsSlice';
import createObservable from '../../utils/createObservable';
import memoize from '../../utils/memoize';
import createGlancePublisher from './glancePublisher';
import { buildGlanceTarget } from './glanceTarget';
import createStatusSource from './statusSource';

/** No method rejects: failures become `state.syncError` and `state.readError`. */
function createGlanceService(device) {
  const state = createObservable({ syncError: null, readError: null });
  const getI18n = memoize(locale => createI18n(locale.languageTags));
  const syncExtensions = createGlancePublisher(device);
  const enqueue = pLimit(1);
  let configuration = null;
  let target = null;
  let source = null;

  async function enqueueSync(status) {
    state.setState({
      syncError: await enqueue(syncExtensions, target, status),
    });
  }

  /** Takes the widget's car, its server and the units from the store's state. */
  async function applySettings(storeState) {
    const { locale } = device;
    const settings = selectSettings(storeState);
    const server = selectWidgetServer(storeState);
    if (
      configuration?.settings === settings &&
      configuration.server === server &&
      configuration.locale === locale
    ) {
      return;
    }
    configuration = { settings, server, locale };
    target =
      server &&
      buildGlanceTarget({ server, settings, locale, i18n: getI18n(locale) });
    if (source?.server !== server || source.carId !== target.carId) {
      source?.close();
      source = target && createStatusSource(device, target);
      state.setState({ readError: null });
    }
    await enqueueSync(null);
  }

  /** Ignores the status of any car but the widget's. */
  async function reportStatus(serverId, status) {
    if (target?.server.id === serverId && target.carId === status.carId) {
      state.setState({ readError: null });
      await enqueueSync(status);
    }
  }

  /** Reads the widget's car from its server. */
  async function refreshStatus() {
    if (!source) {
      return;
    }
    const { server, readStatus } = source;
    try {
      await reportStatus(server.id, await readStatus());
    } catch (error) {
      if (!isCancellation(error)) {
        state.setState({ readError: error });
      }
    }
  }

  return {
    state,
    applySettings,
    hasSettings: () => configuration !== null,
    refreshStatus,
    reportStatus,
  };
}

/** The app and the headless task share one service, so their calls cannot interleave. */
export const getGlanceService = memoize(createGlanceService);
