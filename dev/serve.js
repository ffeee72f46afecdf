const { parseArgs } = require('util');
const { createControlsRouter } = require('./controls/createControlsRouter');
const { startControlledLogger } = require('./controls/startControlledLogger');
const {
  createDevelopmentBundler,
  createReleaseBundler,
} = require('./preview/bundler');
const { APP_ENTRY_NAME, startPreview } = require('./preview/startPreview');
const { TEST_LOGINS } = require('./testLogins');

const DEFAULT_PORT = 8090;

async function startServers() {
  const { values: options } = parseArgs({
    options: {
      release: { type: 'boolean' },
      drives: { type: 'string', default: '3000' },
    },
  });
  const port = Number(process.env.PORT ?? DEFAULT_PORT);
  const bundler = await (options.release
    ? createReleaseBundler(APP_ENTRY_NAME)
    : createDevelopmentBundler());
  const logger = await startControlledLogger({
    port: port + 1,
    auth: 'basic',
    driveCount: Number(options.drives),
  });
  const preview = await startPreview({
    port,
    middlewares: [createControlsRouter(logger), bundler],
  });

  console.log(`App              ${preview.url}/`);
  console.log(`Controls         ${preview.url}/controls`);
  console.log(`Stand-in logger  ${logger.url}`);
  console.log(
    `Test login       Basic, ${TEST_LOGINS.basic.username} / ${TEST_LOGINS.basic.secret}`,
  );
}

startServers();
