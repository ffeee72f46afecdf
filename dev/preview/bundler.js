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

/** Returns a middleware that serves one production build of each of `entryNames`. */
async function createReleaseBundler(entryNames) {
  const config = { ...(await loadConfig()), reporter: { update() {} } };
  const codeByPath = new Map();
  for (const entryName of entryNames) {
    const { code } = await Metro.runBuild(config, {
      entry: `${entryName}.js`,
      platform: 'web',
      dev: false,
      minify: true,
      unstable_transformProfile: TRANSFORM_PROFILE,
    });
    codeByPath.set(`/${entryName}.bundle`, Buffer.from(code));
  }
  return (request, response, next) =>
    codeByPath.has(request.path)
      ? response.type('js').send(codeByPath.get(request.path))
      : next();
}

const getBundleUrl = entryName =>
  `/${entryName}.bundle?platform=web&unstable_transformProfile=${TRANSFORM_PROFILE}`;

module.exports = {
  createDevelopmentBundler,
  createReleaseBundler,
  getBundleUrl,
};
