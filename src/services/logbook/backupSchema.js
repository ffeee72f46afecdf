import { array, number, object, ref, string } from 'yup';
import { TAGS, TAG_CHOICES } from '../../analytics/tags';
import { MINUTES_PER_DAY } from '../../utils/time';

const START_TIME_PATTERN = /^\d{1,13}$/;
const MAX_TIMESTAMP = Date.UTC(2200, 0);

const isText = value => typeof value === 'string' && value !== '';

/** One test covers all keys, since a yup schema for each of 20,000 would block the UI. */
function buildStartTimeMapSchema(isValueValid) {
  return object()
    .required()
    .test('entries', map =>
      Object.entries(map).every(
        ([key, value]) => START_TIME_PATTERN.test(key) && isValueValid(value),
      ),
    );
}

const buildListSchema = fields => array(object(fields).required()).required();

const pricePerKwh = number().required().min(0).lessThan(Infinity);
const minuteOfDay = number()
  .required()
  .integer()
  .min(0)
  .lessThan(MINUTES_PER_DAY);
const timestamp = number().required().integer().positive().max(MAX_TIMESTAMP);

const logbookSchema = object({
  tags: buildStartTimeMapSchema(tag => TAG_CHOICES.includes(tag)),
  notes: buildStartTimeMapSchema(isText),
  tripNames: buildStartTimeMapSchema(isText),
  rules: buildListSchema({
    startAddress: string().required(),
    endAddress: string().required(),
    tag: string().required().oneOf(TAGS),
    anchorAt: timestamp.optional(),
  }),
  customTrips: buildListSchema({
    from: timestamp,
    to: timestamp.moreThan(ref('from')),
    name: string().required(),
  }),
  prices: buildListSchema({
    address: string().required(),
    anchorAt: timestamp.optional(),
    pricePerKwh,
    offPeak: object({
      pricePerKwh,
      startMinute: minuteOfDay,
      endMinute: minuteOfDay,
    })
      .nullable()
      .defined(),
  }),
});

export default object({
  version: number().required().integer().positive(),
  cars: buildListSchema({
    serverName: string().required(),
    carId: number().required().integer(),
    carName: string().nullable().defined(),
    logbook: logbookSchema.required().noUnknown(),
  }).min(1),
});
