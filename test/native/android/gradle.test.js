import findCaptures from '../findCaptures';
import { APPLICATION_MODULES, MODULES, readText } from './androidProject';

const getSetting = name =>
  findCaptures(
    readText('android/gradle.properties'),
    new RegExp(`^joulebook\\.${name}=(.*)$`, 'gm'),
  )[0];

test('settings.gradle includes every module', () => {
  expect(
    findCaptures(readText('android/settings.gradle'), /":(\w+)"/g),
  ).toEqual(MODULES);
});

test.each(APPLICATION_MODULES)(
  ':%s takes its id and signing key from application.gradle',
  moduleName => {
    const buildScript = readText(`android/${moduleName}/build.gradle`);

    expect(buildScript).toContain(
      'apply from: rootProject.file("application.gradle")',
    );
    expect(buildScript).not.toMatch(/applicationId|signingConfig/);
  },
);

test('versionName equals the version in package.json', () => {
  expect(getSetting('versionName')).toBe(
    JSON.parse(readText('package.json')).version,
  );
});

test.each([
  'storeFile',
  'storePassword',
  'keyAlias',
  'keyPassword',
  'mapsApiKey',
])('gradle.properties leaves %s empty', name => {
  expect(getSetting(name)).toBe('');
});
