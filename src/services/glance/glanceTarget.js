import { PATHS } from '../../api/paths';
import createFormatter from '../../i18n/createFormatter';
import { loadAuthHeaders } from '../credentials';
import { GLANCE_VERSION, buildGlanceTemplate } from './buildGlance';

/** Describes the car that the extensions show, and how. */
export function buildGlanceTarget({ server, settings, locale, i18n }) {
  const { widgetCar: car, liveActivity } = settings;
  return {
    server,
    carId: car.id,
    // The format that extensions.getActivityKey resolves with.
    carKey: `${server.id}/${car.id}`,
    isActivityEnabled: liveActivity,
    template: buildGlanceTemplate({
      serverId: server.id,
      car,
      formatter: createFormatter({ settings, locale, i18n }),
      t: i18n.t,
    }),
  };
}

/** The request that the iOS widget sends while the app is closed. It holds the secret. */
export async function buildRefreshRequest(
  keychain,
  { server, carId, template },
) {
  return {
    version: GLANCE_VERSION,
    url: server.baseUrl + PATHS.status(carId),
    headers: await loadAuthHeaders(keychain, server),
    template,
  };
}
