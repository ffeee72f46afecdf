export const ROW_KINDS = ['drives', 'charges'];

/** Orders rows newest first. The id breaks ties, so the order is total. */
export const compareRows = (first, second) =>
  second.startAt - first.startAt || second.id - first.id;
