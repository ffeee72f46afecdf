import AppError from '../utils/AppError';
import createCostClient from './costClient';
import {
  isNoResponseError,
  isMissingRowError,
  isQueryError,
} from './errorKinds';
import {
  mapBatteryHealth,
  mapCars,
  mapTeslaMateUrl,
  mapUpdates,
} from './mappers/car';
import {
  mapChargeDetail,
  mapCharges,
  mapCurrentCharge,
} from './mappers/charge';
import { mapDriveDetail, mapDrives } from './mappers/drive';
import { mapStatus } from './mappers/status';
import parseResponse from './parseResponse';
import { PATHS } from './paths';
import createTransport from './transport';

const ENDPOINTS_BY_KIND = {
  drives: {
    buildListPath: PATHS.drives,
    buildDetailPath: PATHS.drive,
    mapList: mapDrives,
    mapDetail: mapDriveDetail,
  },
  charges: {
    buildListPath: PATHS.charges,
    buildDetailPath: PATHS.charge,
    mapList: mapCharges,
    mapDetail: mapChargeDetail,
  },
};

const TESLAMATE_PAGE_PATTERN = /<title[^>]*>[^<]*TeslaMate/;
const NOT_CHARGING_PATTERN = /^No (active charging|current charge)/;

/** The server accepts whole seconds; a numeric offset's "+" would need escaping. */
function formatDateFilter(timestamp) {
  return timestamp === undefined
    ? undefined
    : new Date(timestamp).toISOString().replace(/\.\d+Z$/, 'Z');
}

/** A proxy can answer 400 to two Authorization headers, so `token` takes the only one. */
function replaceAuthorization(headers, token) {
  const otherHeaders = Object.entries(headers).filter(
    ([name]) => name.toLowerCase() !== 'authorization',
  );
  return {
    ...Object.fromEntries(otherHeaders),
    Authorization: `Bearer ${token}`,
  };
}

/**
 * Creates the client for one server. Methods resolve with the model in SI units
 * and reject with an AppError. Aborting `signal` cancels every request.
 * `onSettled(error)` reports the outcome of each request, with null for success.
 */
export default function createLoggerClient({
  baseUrl,
  adapter,
  loadAuthHeaders,
  signal: clientSignal,
  onSettled,
}) {
  const sendRequest = createTransport({ baseUrl, adapter });

  async function sendAuthorizedRequest(config, signal, token) {
    const authHeaders = await loadAuthHeaders();
    const headers = token
      ? replaceAuthorization(authHeaders, token)
      : authHeaders;
    return sendRequest({ ...config, headers }, [clientSignal, signal]);
  }

  async function requestData(url, { params, signal } = {}) {
    try {
      const response = await sendAuthorizedRequest({ url, params }, signal);
      const data = parseResponse(response);
      onSettled?.(null);
      return { data, apiVersion: response.headers['api-version'] ?? null };
    } catch (error) {
      onSettled?.(error);
      throw error;
    }
  }

  /** The cost route's 401 concerns its own token, so only a missing response is reported. */
  async function sendCostRequest(config, { token, signal }) {
    try {
      return await sendAuthorizedRequest(config, signal, token);
    } catch (error) {
      if (isNoResponseError(error)) {
        onSettled?.(error);
      }
      throw error;
    }
  }

  async function isTeslaMateWebAddress(signal) {
    const response = await sendAuthorizedRequest({ url: PATHS.root() }, signal);
    return TESLAMATE_PAGE_PATTERN.test(response.data);
  }

  return {
    ...createCostClient(sendCostRequest),

    /** Resolves with `{ cars, apiVersion }`. */
    async getCars({ signal } = {}) {
      try {
        const { data, apiVersion } = await requestData(PATHS.cars(), {
          signal,
        });
        return { cars: mapCars(data), apiVersion };
      } catch (error) {
        if (
          error.kind === 'notFound' &&
          !error.details.code &&
          (await isTeslaMateWebAddress(signal))
        ) {
          throw new AppError('teslaMateWeb');
        }
        throw error;
      }
    },

    async getStatus(carId, { signal } = {}) {
      try {
        const { data } = await requestData(PATHS.status(carId), { signal });
        return mapStatus(data, { carId, fetchedAt: Date.now() });
      } catch (error) {
        // With MQTT disabled, the status handler crashes and sends no body.
        if (isQueryError(error) || error.kind === 'emptyResponse') {
          throw new AppError('noLiveData', error.details);
        }
        throw error;
      }
    },

    /**
     * Resolves with one page of `kind` ('drives' or 'charges'), newest first.
     * Servers before 1.21.0 ignore `startsFrom` and `endsBy`.
     */
    async getRows(kind, car, { page, pageSize, startsFrom, endsBy, signal }) {
      const { buildListPath, mapList } = ENDPOINTS_BY_KIND[kind];
      const params = {
        page,
        show: pageSize,
        startDate: formatDateFilter(startsFrom),
        endDate: formatDateFilter(endsBy),
      };
      const { data } = await requestData(buildListPath(car.id), {
        params,
        signal,
      });
      return mapList(data, car);
    },

    /** Resolves with `{ row, points }` of one drive or charge. */
    async getDetail(kind, car, id, { signal } = {}) {
      const { buildDetailPath, mapDetail } = ENDPOINTS_BY_KIND[kind];
      const { data } = await requestData(buildDetailPath(car.id, id), {
        signal,
      });
      return mapDetail(data, car);
    },

    /** Resolves with `{ isSupported, detail }`; `detail` is null unless a charge runs. */
    async getCurrentCharge(carId, { signal } = {}) {
      try {
        const { data } = await requestData(PATHS.currentCharge(carId), {
          signal,
        });
        return {
          isSupported: true,
          detail: mapCurrentCharge(data, { carId, fetchedAt: Date.now() }),
        };
      } catch (error) {
        const serverMessage = error.details?.serverMessage ?? '';
        if (NOT_CHARGING_PATTERN.test(serverMessage)) {
          return { isSupported: true, detail: null };
        }
        // Servers before 1.24.0 read "current" as charge id 0.
        if (isMissingRowError(error)) {
          return { isSupported: false, detail: null };
        }
        throw error;
      }
    },

    /** Resolves with `{ isSupported, health }`; `health` is null without history. */
    async getBatteryHealth(carId, { signal } = {}) {
      try {
        const { data } = await requestData(PATHS.batteryHealth(carId), {
          signal,
        });
        return { isSupported: true, health: mapBatteryHealth(data) };
      } catch (error) {
        if (error.kind === 'notFound') {
          return { isSupported: false, health: null };
        }
        throw error;
      }
    },

    async getUpdates(carId, { page, pageSize, signal }) {
      const params = { page, show: pageSize };
      const { data } = await requestData(PATHS.updates(carId), {
        params,
        signal,
      });
      return mapUpdates(data);
    },

    /** Resolves with the address of TeslaMate's own pages, or null when unset. */
    async getTeslaMateUrl({ signal } = {}) {
      try {
        const { data } = await requestData(PATHS.globalSettings(), { signal });
        return mapTeslaMateUrl(data);
      } catch (error) {
        // The route fails while either URL is unset, as on a new install.
        if (isQueryError(error)) {
          return null;
        }
        throw error;
      }
    },
  };
}
