import { NativeModules, Platform } from 'react-native';

const { JoulebookExtensions } = NativeModules;

/** Widgets, the live activity, the watch and the voice shortcut. */
export default {
  publishGlance: glance =>
    JoulebookExtensions.publishGlance(JSON.stringify(glance)),
  clearGlance: () => JoulebookExtensions.clearGlance(),
  // Android refreshes through the JavaScript client, so it needs no copy of the secret.
  enableBackgroundRefresh: request =>
    JoulebookExtensions.enableBackgroundRefresh(
      Platform.OS === 'ios' ? JSON.stringify(request) : null,
    ),
  getActivityKey: async () =>
    (await JoulebookExtensions.getActivityKey()) ?? null,
  startActivity: glance =>
    JoulebookExtensions.startActivity(JSON.stringify(glance)),
  updateActivity: glance =>
    JoulebookExtensions.updateActivity(JSON.stringify(glance)),
  endActivity: () => JoulebookExtensions.endActivity(),
  requestActivityPermission: () =>
    JoulebookExtensions.requestActivityPermission(),
};
