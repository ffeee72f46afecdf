import { object, string } from 'yup';

const MAX_TRIP_NAME_LENGTH = 80;

// Messages are translation keys.
const tripName = string()
  .trim()
  .max(MAX_TRIP_NAME_LENGTH, 'logbook.trips.validation.length');

/** An empty name restores the trip's default title. */
export const detectedTripSchema = object({ name: tripName });

export const customTripSchema = object({
  name: tripName.required('logbook.trips.validation.required'),
});

export const noteSchema = object({ note: string().trim() });

export const backupTextSchema = object({
  text: string().required('logbook.backup.textRequired'),
});
