import {
  APPLICATION_MODULES,
  filterByTag,
  getAndroidName,
  hasFile,
  readElements,
  readManifest,
  readResource,
  readText,
} from './androidProject';

const STORAGE_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];

function readLibraryManifests() {
  const { dependencies } = JSON.parse(readText('package.json'));
  return Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(hasFile)
    .flatMap(readElements);
}

function listMergedPermissions(elements) {
  const declarations = filterByTag(elements, 'uses-permission');
  const removedNames = declarations
    .filter(({ attributes }) => attributes['tools:node'] === 'remove')
    .map(getAndroidName);
  return [...new Set(declarations.map(getAndroidName))]
    .filter(name => !removedNames.includes(name))
    .sort();
}

describe('permissions', () => {
  test('the phone app and its npm libraries request only those in use', () => {
    const elements = [...readManifest('app'), ...readLibraryManifests()];

    expect(listMergedPermissions(elements)).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ]);
  });

  test.each(['shared', 'wear'])(':%s requests none', moduleName => {
    expect(listMergedPermissions(readManifest(moduleName))).toEqual([]);
  });
});

describe('backups', () => {
  test.each(APPLICATION_MODULES)(':%s opts out', moduleName => {
    const [application] = filterByTag(readManifest(moduleName), 'application');

    expect(application.attributes).toMatchObject({
      'android:allowBackup': 'false',
      'android:fullBackupContent': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])(
    '%s excludes every storage domain',
    tag => {
      const [rules] = filterByTag(
        readResource('shared', 'xml/data_extraction_rules.xml'),
        tag,
      );

      expect(rules.descendants).toMatchObject(
        STORAGE_DOMAINS.map(domain => ({
          tag: 'exclude',
          attributes: { domain, path: '.' },
        })),
      );
    },
  );
});
