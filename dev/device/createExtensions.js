export const EMPTY_EXTENSIONS = {
  glance: null,
  activity: null,
  refreshRequest: null,
};

/** Keeps what the app publishes in the observable `state`, as the native modules store it. */
export function createExtensions(state, isActivityAllowed) {
  return {
    state,
    publishGlance: async glance => state.setState({ glance }),
    clearGlance: async () =>
      state.setState({ glance: null, refreshRequest: null }),
    enableBackgroundRefresh: async refreshRequest =>
      state.setState({ refreshRequest }),

    async getActivityKey() {
      const { activity } = state.getState();
      return activity && `${activity.serverId}/${activity.carId}`;
    },

    async startActivity(activity) {
      if (isActivityAllowed()) {
        state.setState({ activity });
      }
    },

    async updateActivity(activity) {
      if (state.getState().activity) {
        state.setState({ activity });
      }
    },

    endActivity: async () => state.setState({ activity: null }),
    requestActivityPermission: async () => isActivityAllowed(),
  };
}
