import { number, object } from 'yup';
import parseDecimal from '../../utils/parseDecimal';

const MIN_CAPACITY_KWH = 20;
const MAX_CAPACITY_KWH = 250;
const UNIT_SUFFIX_PATTERN = /kwh\s*$/i;

/** Returns null for blank `text` and NaN for text that is not a number of kWh. */
function parseCapacity(text) {
  if (text.trim() === '') {
    return null;
  }
  return parseDecimal(text.replace(UNIT_SUFFIX_PATTERN, '')) ?? NaN;
}

export const capacitySchema = object({
  capacityKwh: number()
    .transform((_, text) => parseCapacity(text))
    .nullable()
    .typeError('statistics.battery.dialog.notANumber')
    .min(MIN_CAPACITY_KWH, 'statistics.battery.dialog.outOfRange')
    .max(MAX_CAPACITY_KWH, 'statistics.battery.dialog.outOfRange'),
});
