/** Caches the latest result of the one-argument function `compute`. */
export default function memoizeLast(compute) {
  let latest = null;
  return argument => {
    if (latest === null || latest.argument !== argument) {
      latest = { argument, result: compute(argument) };
    }
    return latest.result;
  };
}
