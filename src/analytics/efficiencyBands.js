import { greatest, groups, least, sort } from 'd3-array';
import { KM_PER_MILE, convertFahrenheitToCelsius } from '../utils/units';
import { estimateCurrentFullRange } from './batteryHealth';
import { getCoveredRange } from './coverage';
import { calculateAverageSpeed } from './driveProfile';
import { calculateAverageEfficiency, sumDrives } from './totals';

export const MIN_BAND_DISTANCE_KM = 50;
const MIN_BAND_COUNT = 2;
// Unit conversion can leave a value a rounding error below its band's lower bound.
const BAND_INDEX_TOLERANCE = 1e-6;

// `origin` and `width` are in SI units, chosen so that bounds are round in the key's unit.
const BAND_SCALES = {
  C: { origin: 0, width: 5 },
  F: { origin: convertFahrenheitToCelsius(0), width: (10 * 5) / 9 },
  km: { origin: 0, width: 20 },
  mi: { origin: 0, width: 10 * KM_PER_MILE },
};

const FACTORS = {
  temperature: {
    getValue: drive => drive.outsideTempC,
    unitSetting: 'tempUnit',
  },
  speed: { getValue: calculateAverageSpeed, unitSetting: 'distanceUnit' },
};

/** Returns the energy of a full battery on the scale of drive energy, or null when unknown. */
export function estimateUsableCapacity(charges, efficiencyKwhPerKm) {
  const fullRangeKm = estimateCurrentFullRange(charges);
  return fullRangeKm === null || efficiencyKwhPerKm === null
    ? null
    : fullRangeKm * efficiencyKwhPerKm;
}

function summarizeBand(drives, capacityKwh) {
  const totals = sumDrives(drives);
  const efficiencyWhKm = calculateAverageEfficiency(totals);
  const hasRange = capacityKwh !== null && efficiencyWhKm > 0;
  return {
    driveCount: totals.driveCount,
    distanceKm: totals.distanceKm,
    efficiencyWhKm,
    rangeKm: hasRange ? (capacityKwh * 1000) / efficiencyWhKm : null,
  };
}

/**
 * Groups `drives` by `factor` ('temperature' or 'speed') into half-open bands
 * `{ from, to }` in SI units. `units` is `{ tempUnit, distanceUnit }`. Returns
 * `{ bands, best, worst, range }`, or null with too little data.
 */
export function buildEfficiencyBands(drives, { factor, units, capacityKwh }) {
  const { getValue, unitSetting } = FACTORS[factor];
  const { origin, width } = BAND_SCALES[units[unitSetting]];
  const measuredDrives = drives.filter(
    drive => drive.efficiencyWhKm !== null && getValue(drive) !== null,
  );
  const drivesByIndex = groups(measuredDrives, drive =>
    Math.floor((getValue(drive) - origin) / width + BAND_INDEX_TOLERANCE),
  );
  const bands = sort(drivesByIndex, ([index]) => index)
    .map(([index, bandDrives]) => ({
      from: origin + index * width,
      to: origin + (index + 1) * width,
      ...summarizeBand(bandDrives, capacityKwh),
    }))
    .filter(band => Math.round(band.distanceKm) >= MIN_BAND_DISTANCE_KM);

  if (bands.length < MIN_BAND_COUNT) {
    return null;
  }
  return {
    bands,
    best: least(bands, band => band.efficiencyWhKm),
    worst: greatest(bands, band => band.efficiencyWhKm),
    range: getCoveredRange(measuredDrives),
  };
}
