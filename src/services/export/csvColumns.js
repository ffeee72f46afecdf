import { estimateCost } from '../../analytics/costEstimates';
import { NO_TAG, getDriveTag } from '../../analytics/tags';
import memoize from '../../utils/memoize';

function createColumnFactories({ t, formatter }) {
  const getHeader = (name, unit) => t(`logbook.csv.${name}`, { unit });
  return {
    defineText: (name, getValue) => ({
      type: 'text',
      header: getHeader(name),
      getValue,
    }),
    defineTime: (name, getValue) => ({
      type: 'time',
      header: getHeader(name),
      getValue,
    }),
    defineQuantity: (name, kind, fractionDigits, getSiValue) => ({
      type: 'number',
      header: getHeader(name, formatter.getUnit(kind)),
      fractionDigits,
      getValue(row) {
        const siValue = getSiValue(row);
        return siValue === null
          ? null
          : formatter.convertQuantity(kind, siValue);
      },
    }),
  };
}

export function buildDriveColumns({ t, formatter, logbook }) {
  const { defineQuantity, defineText, defineTime } = createColumnFactories({
    t,
    formatter,
  });
  const getTagLabel = memoize(tag =>
    tag === NO_TAG ? null : t(`logbook.tags.names.${tag}`),
  );
  return [
    defineTime('start', row => row.startAt),
    defineTime('end', row => row.endAt),
    defineText('from', row => row.startAddress),
    defineText('to', row => row.endAddress),
    defineQuantity('startOdometer', 'distance', 2, row => row.startOdometerKm),
    defineQuantity('endOdometer', 'distance', 2, row => row.endOdometerKm),
    defineQuantity('distance', 'distance', 2, row => row.distanceKm),
    defineQuantity('duration', 'minutes', 0, row => row.durationMin),
    defineQuantity('energy', 'energy', 2, row => row.energyKwh),
    defineQuantity('efficiency', 'efficiency', 0, row => row.efficiencyWhKm),
    defineText('tag', row => getTagLabel(getDriveTag(logbook, row))),
    defineText('note', row => logbook.notes[row.startAt] ?? null),
  ];
}

export function buildChargeColumns({ t, formatter, logbook }) {
  const { defineQuantity, defineText, defineTime } = createColumnFactories({
    t,
    formatter,
  });
  return [
    defineTime('start', row => row.startAt),
    defineTime('end', row => row.endAt),
    defineText('place', row => row.address),
    defineText('type', row => row.type),
    defineQuantity('odometer', 'distance', 2, row => row.odometerKm),
    defineQuantity('duration', 'minutes', 0, row => row.durationMin),
    defineQuantity('startBattery', 'percent', 0, row => row.startBattery),
    defineQuantity('endBattery', 'percent', 0, row => row.endBattery),
    defineQuantity('added', 'energy', 2, row => row.addedKwh),
    defineQuantity('drawn', 'energy', 2, row => row.usedKwh),
    defineQuantity('cost', 'money', 2, row => row.cost),
    defineQuantity('estimatedCost', 'money', 2, row =>
      estimateCost(logbook.prices, row),
    ),
  ];
}
