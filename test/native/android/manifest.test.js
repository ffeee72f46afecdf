import findCaptures from '../findCaptures';
import {
  APPLICATION_MODULES,
  filterByTag,
  findByAndroidName,
  getAndroidName,
  getResourcePath,
  readElements,
  readManifest,
  readText,
} from './androidProject';

const COMPONENT_TAGS = [
  'application',
  'activity',
  'provider',
  'receiver',
  'service',
];

const appManifest = readManifest('app');
const mainActivity = findByAndroidName(appManifest, '.MainActivity');

const listHandledLinks = elements =>
  filterByTag(elements, 'data').map(
    ({ attributes }) =>
      `${attributes['android:scheme']}://${attributes['android:host']}`,
  );

describe.each(APPLICATION_MODULES)('components of :%s', moduleName => {
  const [namespace] = findCaptures(
    readText(`android/${moduleName}/build.gradle`),
    /namespace = "(.+)"/g,
  );
  const qualifiedNames = readManifest(moduleName)
    .filter(
      element =>
        COMPONENT_TAGS.includes(element.tag) && getAndroidName(element),
    )
    .map(element => namespace + getAndroidName(element));

  test.each(qualifiedNames)('%s is a Kotlin class', qualifiedName => {
    const segments = qualifiedName.split('.');
    const source = readText(
      `android/${moduleName}/src/main/java/${segments.join('/')}.kt`,
    );

    expect(source).toContain(`package ${segments.slice(0, -1).join('.')}\n`);
    expect(findCaptures(source, /^class (\w+)/gm)).toContain(segments.at(-1));
  });
});

test('MainActivity handles car links', () => {
  expect(listHandledLinks(mainActivity.descendants)).toContain(
    'joulebook://car',
  );
});

test('a link reuses the running MainActivity', () => {
  expect(mainActivity.attributes['android:launchMode']).toBe('singleTask');
});

test('an activity handles every link in shortcuts.xml', () => {
  const shortcutLinks = findCaptures(
    readText(getResourcePath('app', 'xml/shortcuts.xml')),
    /(joulebook:\/\/[\w-]+)/g,
  );

  expect(shortcutLinks).not.toEqual([]);
  expect(listHandledLinks(appManifest)).toEqual(
    expect.arrayContaining(shortcutLinks),
  );
});

test('rotation and resizing do not recreate MainActivity', () => {
  expect(mainActivity.attributes['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining([
      'orientation',
      'screenLayout',
      'screenSize',
      'smallestScreenSize',
    ]),
  );
});

test('a new font scale does not recreate MainActivity', () => {
  expect(mainActivity.attributes['android:configChanges'].split('|')).toContain(
    'fontScale',
  );
});

test('React Native lays out again when the font scale changes', () => {
  expect(
    readText(
      'node_modules/react-native/ReactAndroid/src/main/java/com/facebook/react/internal/featureflags/ReactNativeFeatureFlagsDefaults.kt',
    ),
  ).toContain('enableFontScaleChangesUpdatingLayout(): Boolean = true');
});

test('the app is resizable', () => {
  const [application] = filterByTag(appManifest, 'application');

  expect(application.attributes['android:resizeableActivity']).toBe('true');
});

test('the app installs without a touchscreen', () => {
  const feature = findByAndroidName(
    appManifest,
    'android.hardware.touchscreen',
  );

  expect(feature.attributes['android:required']).toBe('false');
});

// With useInternalStorage the library writes exports there, so the app needs no provider of its own.
test("react-native-share's file provider serves the internal cache directory", () => {
  const providerPaths = readElements(
    'node_modules/react-native-share/android/src/main/res/xml/share_download_paths.xml',
  );

  expect(filterByTag(providerPaths, 'cache-path')).toMatchObject([
    { attributes: { path: '/' } },
  ]);
});
