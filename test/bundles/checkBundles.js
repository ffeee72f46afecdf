// Builds the iOS and Android release bundles, checks which modules they hold, and compiles them with Hermes.
const assert = require('assert');
const { execFileSync } = require('child_process');
const fs = require('fs');
const path = require('path');
const { COST_WRITE_TOKEN, TEST_LOGINS } = require('../../dev/testLogins');
const { dependencies } = require('../../package.json');

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|node_modules\/(react-dom|react-native-web))\//;
const SECRETS = [
  COST_WRITE_TOKEN,
  ...Object.values(TEST_LOGINS).map(login => login.secret),
];

const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const toProjectPath = filePath =>
  path.relative(PROJECT_DIRECTORY, filePath).split(path.sep).join('/');

function buildBundle(platform) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  const optionArguments = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', 'bundle', ...optionArguments],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  return {
    bundlePath,
    code: fs.readFileSync(bundlePath, 'utf8'),
    sources: JSON.parse(
      fs.readFileSync(`${bundlePath}.map`, 'utf8'),
    ).sources.map(toProjectPath),
  };
}

/** Throws on syntax and regular expression literals that Hermes rejects. */
function compileBytecode(bundlePath) {
  execFileSync(
    path.join(
      PROJECT_DIRECTORY,
      'node_modules/hermes-compiler/hermesc',
      HERMESC_PATHS[process.platform],
    ),
    ['-O0', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );
}

function listAppSources() {
  const sourceDirectory = path.join(PROJECT_DIRECTORY, 'src');
  return fs
    .readdirSync(sourceDirectory, { recursive: true })
    .filter(name => /\.jsx?$/.test(name))
    .map(name => toProjectPath(path.join(sourceDirectory, name)));
}

function checkBundle(platform) {
  const { bundlePath, code, sources } = buildBundle(platform);
  const isBundled = name =>
    sources.some(source => source.startsWith(`node_modules/${name}/`));
  assert.deepStrictEqual(
    {
      forbiddenSources: sources.filter(source =>
        FORBIDDEN_SOURCE_PATTERN.test(source),
      ),
      testSecrets: SECRETS.filter(secret => code.includes(secret)),
      unusedSources: listAppSources().filter(
        source => !sources.includes(source),
      ),
      unusedDependencies: Object.keys(dependencies).filter(
        name => !isBundled(name),
      ),
    },
    {
      forbiddenSources: [],
      testSecrets: [],
      unusedSources: [],
      unusedDependencies: [],
    },
  );
  console.log(
    `${platform} release bundle: ${sources.length} modules, none from dev/ or test/`,
  );
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.warn(
      `${platform} bytecode NOT checked: hermes-compiler has no binary for linux-${process.arch}`,
    );
  } else {
    compileBytecode(bundlePath);
    console.log(`${platform} release bundle: compiled to Hermes bytecode`);
  }
}

fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['ios', 'android'].forEach(checkBundle);
