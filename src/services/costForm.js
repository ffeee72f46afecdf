import { object, string } from 'yup';
import parseDecimal from '../utils/parseDecimal';

const MAX_COST = 999999.99;
const MIN_TOKEN_LENGTH = 32;

// Messages are translation keys.
export const costSchema = object({
  cost: string()
    .trim()
    .test(
      'format',
      'details.cost.validation.format',
      text => parseDecimal(text) !== null,
    )
    // Checked on the text, so that "1,200" is never taken for 1.20.
    .test(
      'decimals',
      'details.cost.validation.decimals',
      text => !/[.,](\s*\d){3}/.test(text),
    )
    .test(
      'range',
      'details.cost.validation.range',
      text => parseDecimal(text) >= 0 && parseDecimal(text) <= MAX_COST,
    ),
});

export const costTokenSchema = object({
  token: string()
    .trim()
    .min(MIN_TOKEN_LENGTH, 'details.cost.validation.tokenLength')
    .matches(/^[!-~]*$/, 'servers.validation.headerValue'),
});

/** Converts text that passed costSchema to the server's decimal string. */
export const formatAmount = text => parseDecimal(text).toFixed(2);
