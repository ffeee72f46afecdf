import { DAY_MS } from '../utils/time';

// A full charge from a 120 V socket takes about four days.
const MAX_STATE_DURATION_MS = { charging: 5 * DAY_MS, driving: DAY_MS };

/** Dates `status` back to its last state change and clears its live fields. */
export function markStatusStale(status) {
  return {
    ...status,
    lastSeenAt: status.stateSince,
    state: 'offline',
    chargingState: null,
    chargerPowerKw: null,
    timeToFullH: null,
    chargeAddedKwh: null,
    speedKmh: null,
    powerKw: null,
    activeRoute: null,
  };
}

export function getStateDuration({ stateSince, fetchedAt }) {
  return stateSince === null ? 0 : fetchedAt - stateSince;
}

/** The server repeats its last status indefinitely after the logger stops. */
export function expireImplausibleStatus(status) {
  const maxDurationMs = MAX_STATE_DURATION_MS[status.state] ?? Infinity;
  return getStateDuration(status) > maxDurationMs
    ? markStatusStale(status)
    : status;
}
