import { isChargeTypeAmbiguous } from '../../analytics/chargeType';
import { isQueryError } from '../../api/errorKinds';
import fetchRowDetail from './fetchRowDetail';
import { listMonths } from './historyIndex';

// Bounds the downloads for a car whose usual AC power lies in the ambiguous band.
const MAX_REQUESTS_PER_SYNC = 200;

async function fetchChargeType({ client, car, signal }, charge) {
  try {
    const { row } = await fetchRowDetail({
      client,
      car,
      kind: 'charges',
      row: charge,
      signal,
    });
    return row.type;
  } catch (error) {
    if (error.kind === 'rowReplaced') {
      // The next full read brings the charge's new id.
      return null;
    }
    if (isQueryError(error)) {
      // getCars rejects if the database is down. Otherwise the samples are
      // unreadable for good, and the estimate becomes the answer.
      await client.getCars({ signal });
      return charge.type;
    }
    throw error;
  }
}

/** Reads the samples of cached charges whose average power fits both AC and DC, once each. */
export default async function settleChargeTypes(context) {
  const { store } = context;
  const isUnsettled = startAt => !(startAt in store.getIndex().chargeTypes);
  const index = store.getIndex();
  const charges = [];
  for (const month of listMonths(index)) {
    if (index.months[month].ambiguousChargeStarts.some(isUnsettled)) {
      const entry = await store.readMonth(month);
      charges.push(...(entry?.charges.rows ?? []));
    }
  }
  const unsettledCharges = charges.filter(
    charge => isChargeTypeAmbiguous(charge) && isUnsettled(charge.startAt),
  );
  for (const charge of unsettledCharges.slice(0, MAX_REQUESTS_PER_SYNC)) {
    const type = await fetchChargeType(context, charge);
    if (type) {
      await store.saveChargeType({ startAt: charge.startAt, type });
    }
  }
}
