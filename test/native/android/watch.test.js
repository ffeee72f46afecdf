import {
  MODULES,
  filterByTag,
  getKotlinConstant,
  listSourceFiles,
  readKotlin,
  readManifest,
  readResource,
  readText,
} from './androidProject';

const protocolSource = readKotlin('shared', 'shared/WatchProtocol.kt');
const getProtocolConstant = name => getKotlinConstant(protocolSource, name);

const listListenerPaths = moduleName =>
  filterByTag(readManifest(moduleName), 'data')
    .filter(({ attributes }) => attributes['android:scheme'] === 'wear')
    .map(({ attributes }) => attributes['android:path']);

test.each([
  ['app', 'PHONE_CAPABILITY'],
  ['wear', 'WATCH_CAPABILITY'],
])(':%s advertises %s', (moduleName, constantName) => {
  const items = filterByTag(
    readResource(moduleName, 'values/wear.xml'),
    'item',
  );

  expect(items).toMatchObject([{ text: getProtocolConstant(constantName) }]);
});

test('the watch listens for glances', () => {
  expect(listListenerPaths('wear')).toContain(
    getProtocolConstant('GLANCE_PATH'),
  );
});

test('the phone listens for requests from the watch', () => {
  expect(listListenerPaths('app')).toContain(
    getProtocolConstant('REQUEST_PATH'),
  );
});

test('the phone listens for a watch that reconnects', () => {
  expect(listListenerPaths('app')).toContain(
    `/${getProtocolConstant('WATCH_CAPABILITY')}`,
  );
});

test('only WatchProtocol, which selects nearby nodes, uses a Data Layer transport', () => {
  const senderFiles = MODULES.flatMap(moduleName =>
    listSourceFiles(moduleName, '.kt'),
  ).filter(filePath =>
    /get(Message|Data|Channel)Client/.test(readText(filePath)),
  );

  expect(senderFiles).toEqual([expect.stringMatching(/WatchProtocol\.kt$/)]);
});
