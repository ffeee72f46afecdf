const fc = require('fast-check');

function listPaths(value, path = []) {
  const childPaths =
    value && typeof value === 'object'
      ? Object.keys(value)
          // Later array items have the same shape as the first two.
          .slice(0, Array.isArray(value) ? 2 : undefined)
          .flatMap(key => listPaths(value[key], [...path, key]))
      : [];
  return path.length > 0 ? [path, ...childPaths] : childPaths;
}

const getType = value => (Array.isArray(value) ? 'array' : typeof value);

/**
 * Returns `count` seeded `{ path, body }` copies of `original`, each with one
 * field missing, null or of another type.
 */
function mutateJson(original, { count, seed }) {
  const mutationArbitrary = fc.tuple(
    fc.constantFrom(...listPaths(original)),
    fc.constantFrom(undefined, null, 'text', 7, true, [], {}),
  );
  return fc
    .sample(mutationArbitrary, { numRuns: count, seed, unbiased: true })
    .map(([path, replacement]) => {
      const body = JSON.parse(JSON.stringify(original));
      const parent = path.slice(0, -1).reduce((value, key) => value[key], body);
      const key = path.at(-1);
      parent[key] =
        getType(parent[key]) === getType(replacement) || parent[key] === null
          ? null
          : replacement;
      return { path: path.join('.'), body };
    });
}

module.exports = { mutateJson };
