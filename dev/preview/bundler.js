const Metro = require('metro');

// The phones' transform profile, so the preview runs the same compiled code.
const TRANSFORM_PROFILE = 'hermes-stable';

const loadConfig = () =>
  Metro.loadConfig({ config: require.resolve('./metro.config') });

/** Returns a middleware that rebuilds `/<entry>.bundle` when a source file changes. */
async function createDevelopmentBundler() {
  const { middleware } = await Metro.createConnectMiddleware(
    await loadConfig(),
  );
  return middleware;
}

/** Resolves with `{ code, map }`, the production build of `entryName`. */
async function buildReleaseBundle(entryName) {
  const config = { ...(await loadConfig()), reporter: { update() {} } };
  return Metro.runBuild(config, {
    entry: `${entryName}.js`,
    platform: 'web',
    dev: false,
    minify: true,
    unstable_transformProfile: TRANSFORM_PROFILE,
  });
}

/** Returns a middleware that serves `code` as the bundle of `entryName`. */
function serveBundle(entryName, code) {
  const body = Buffer.from(code);
  return (request, response, next) =>
    request.path === `/${entryName}.bundle`
      ? response.type('js').send(body)
      : next();
}

/** Returns a middleware that serves one production build of `entryName`. */
async function createReleaseBundler(entryName) {
  const { code } = await buildReleaseBundle(entryName);
  return serveBundle(entryName, code);
}

const getBundleUrl = entryName =>
  `/${entryName}.bundle?platform=web&unstable_transformProfile=${TRANSFORM_PROFILE}`;

module.exports = {
  buildReleaseBundle,
  createDevelopmentBundler,
  createReleaseBundler,
  getBundleUrl,
  serveBundle,
};
