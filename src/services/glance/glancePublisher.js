import { MINUTE_MS } from '../../utils/time';
import { buildGlance } from './buildGlance';
import {
  EMPTY_RECORD,
  readGlanceRecord,
  writeGlanceRecord,
} from './glanceRecord';
import { buildRefreshRequest } from './glanceTarget';
import syncActivity from './syncActivity';

const REPUBLISH_INTERVAL_MS = MINUTE_MS;

/** Equal for two glances that differ only in the time of the reading. */
const getSignature = (status, template) =>
  JSON.stringify(buildGlance({ ...status, lastSeenAt: 0 }, template));

/** Either can be null. A `previous` from the future predates a clock change and is ignored. */
function selectNewerStatus(previous, next) {
  if (!previous || !next) {
    return next ?? previous;
  }
  const isPreviousNewer =
    previous.fetchedAt > next.fetchedAt && previous.fetchedAt <= Date.now();
  return isPreviousNewer ? previous : next;
}

/**
 * Returns `syncExtensions(target, status)`, which brings the extensions in line
 * with both (either can be null) and resolves with the first error, or null.
 * Calls must not overlap. A step that fails is repeated by the next call.
 */
export default function createGlancePublisher({
  extensions,
  keychain,
  storage,
}) {
  let savedRecord = null;
  let record = null;
  let latestStatus = null;
  let refreshTarget = null;

  async function loadRecord() {
    savedRecord = await readGlanceRecord(storage);
    record = savedRecord;
    latestStatus = record.status;
  }

  async function clearOtherCar(target) {
    if (!target || target.carKey !== record.carKey) {
      await extensions.clearGlance();
      record = { ...EMPTY_RECORD, carKey: target?.carKey ?? null };
      latestStatus = null;
    }
  }

  async function publishIfDue({ template }, status) {
    const signature = getSignature(status, template);
    const isDue =
      signature !== record.signature ||
      Math.abs(status.lastSeenAt - record.status.lastSeenAt) >=
        REPUBLISH_INTERVAL_MS;
    if (isDue) {
      await extensions.publishGlance(buildGlance(status, template));
      record = { ...record, status, signature };
    }
  }

  async function updateActivity(target, hasGlanceChanged) {
    const shownChargeId = await syncActivity(extensions, {
      target,
      status: latestStatus,
      shownChargeId: record.shownChargeId,
      hasGlanceChanged,
    });
    if (shownChargeId !== record.shownChargeId) {
      record = { ...record, shownChargeId };
    }
  }

  async function updateRefreshRequest(target) {
    if (target && target !== refreshTarget) {
      await extensions.enableBackgroundRefresh(
        await buildRefreshRequest(keychain, target),
      );
      refreshTarget = target;
    }
  }

  async function saveRecord() {
    if (record !== savedRecord) {
      await writeGlanceRecord(storage, record);
      savedRecord = record;
    }
  }

  return async function syncExtensions(target, status) {
    const errors = [];
    const collectError = error => errors.push(error);
    try {
      if (!record) {
        await loadRecord();
      }
      await clearOtherCar(target);
    } catch (error) {
      return error;
    }

    // These steps are independent: a locked keychain must not block widget updates.
    const previousRecord = record;
    latestStatus = selectNewerStatus(latestStatus, status);
    if (latestStatus) {
      await publishIfDue(target, latestStatus).catch(collectError);
    }
    await updateActivity(target, record !== previousRecord).catch(collectError);
    await updateRefreshRequest(target).catch(collectError);
    await saveRecord().catch(collectError);
    return errors[0] ?? null;
  };
}
