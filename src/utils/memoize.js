/** Caches the results of the one-argument function `compute` by `getKey(argument)`. */
export default function memoize(compute, getKey = argument => argument) {
  const results = new Map();
  return argument => {
    const key = getKey(argument);
    if (!results.has(key)) {
      results.set(key, compute(argument));
    }
    return results.get(key);
  };
}
