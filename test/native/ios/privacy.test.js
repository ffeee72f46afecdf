import { readPlist, readText } from './support/iosFiles';
import { getTarget, targets } from './support/xcodeProject';

const REQUIRED_REASON_APIS = {
  NSPrivacyAccessedAPICategoryUserDefaults: /UserDefaults|AppStorage/,
  NSPrivacyAccessedAPICategorySystemBootTime:
    /systemUptime|mach_absolute_time|clock_gettime/,
  NSPrivacyAccessedAPICategoryFileTimestamp: /creationDate|modificationDate/i,
  NSPrivacyAccessedAPICategoryDiskSpace: /volume\w+Capacity|systemFreeSize/,
};

const app = getTarget('Joulebook');
const widgets = getTarget('JoulebookWidgets');
const getKeychainGroups = target =>
  target.entitlements['keychain-access-groups'];

describe('keychain groups', () => {
  const sharedGroup = app.info.JoulebookKeychainGroup;

  it("list the app's private group first, which makes it the default", () => {
    expect(getKeychainGroups(app)).toEqual([
      '$(AppIdentifierPrefix)$(JOULEBOOK_BUNDLE_ID)',
      sharedGroup,
    ]);
  });

  it('give the widgets only the shared group', () => {
    expect(widgets.info.JoulebookKeychainGroup).toBe(sharedGroup);
    expect(getKeychainGroups(widgets)).toEqual([sharedGroup]);
  });

  it.each(['JoulebookWatch', 'JoulebookComplication'])(
    'are absent from %s',
    name => {
      expect(getKeychainGroups(getTarget(name))).toBeUndefined();
    },
  );
});

it('declares only the required purpose strings', () => {
  const usageKeys = targets
    .flatMap(target => Object.keys(target.info))
    .filter(key => key.endsWith('UsageDescription'));
  expect(usageKeys).toEqual([
    'NSFaceIDUsageDescription',
    'NSLocalNetworkUsageDescription',
    // Never requested. App Store Connect requires it because react-native-share links PHPhotoLibrary.
    'NSPhotoLibraryUsageDescription',
  ]);
});

describe.each(targets)('the target $name', target => {
  const manifestPath = `${target.name}/PrivacyInfo.xcprivacy`;

  it('is entitled to the app group that it opens', () => {
    expect(target.info.JoulebookAppGroup).toBe('$(JOULEBOOK_APP_GROUP)');
    expect(
      target.entitlements['com.apple.security.application-groups'],
    ).toEqual([target.info.JoulebookAppGroup]);
  });

  it('bundles its privacy manifest', () => {
    expect(target.resources).toContain(manifestPath);
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist(manifestPath)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('declares every required-reason API that its sources use', () => {
    const source = target.sources.map(readText).join('\n');
    const usedCategories = Object.keys(REQUIRED_REASON_APIS).filter(category =>
      REQUIRED_REASON_APIS[category].test(source),
    );
    const declaredCategories = readPlist(
      manifestPath,
    ).NSPrivacyAccessedAPITypes.map(entry => entry.NSPrivacyAccessedAPIType);
    expect(declaredCategories).toEqual(expect.arrayContaining(usedCategories));
  });
});
