import {
  filterByTag,
  readKotlin,
  readManifest,
  readResource,
} from './androidProject';

const securityConfig = readResource('app', 'xml/network_security_config.xml');

test('the manifest applies the network security config', () => {
  const [application] = filterByTag(readManifest('app'), 'application');

  expect(application.attributes['android:networkSecurityConfig']).toBe(
    '@xml/network_security_config',
  );
});

test('http is permitted in every build type', () => {
  const [baseConfig] = filterByTag(securityConfig, 'base-config');

  expect(baseConfig.attributes.cleartextTrafficPermitted).toBe('true');
});

test('system and user-installed certificate authorities are trusted', () => {
  const sources = filterByTag(securityConfig, 'certificates').map(
    ({ attributes }) => attributes.src,
  );

  expect(sources).toEqual(['system', 'user']);
});

test('the HTTP client factory is set before React Native loads', () => {
  expect(readKotlin('app', 'MainApplication.kt')).toMatch(
    /setOkHttpClientFactory\(HttpClientFactory\(\)\).*loadReactNative\(this\)/s,
  );
});
