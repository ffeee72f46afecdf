/* eslint-env jest */

/** Returns `value` with each number replaced by a matcher that ignores rounding error. */
export default function matchApproximately(value, fractionDigits = 4) {
  if (typeof value === 'number') {
    return expect.closeTo(value, fractionDigits);
  }
  if (Array.isArray(value)) {
    return value.map(item => matchApproximately(item, fractionDigits));
  }
  if (value && typeof value === 'object') {
    return Object.fromEntries(
      Object.entries(value).map(([key, item]) => [
        key,
        matchApproximately(item, fractionDigits),
      ]),
    );
  }
  return value;
}
