import appJson from '../../../app.json';
import packageJson from '../../../package.json';
import glanceCases from '../../fixtures/glanceCases.json';
import findCaptures from '../findCaptures';
import { hasFile, readBytes, readJson, readText } from './support/iosFiles';
import { getTarget } from './support/xcodeProject';

const PNG_OFFSETS = { width: 16, height: 20, colorType: 25 };
const PNG_COLOR_TYPE_RGB = 2;

const { info, settings } = getTarget('Joulebook');
const sceneDelegate = readText('Joulebook/SceneDelegate.swift');

function getImagePath(imageSetDirectory) {
  const { images } = readJson(`${imageSetDirectory}/Contents.json`);
  return `${imageSetDirectory}/${images[0].filename}`;
}

describe('the iOS app', () => {
  it('has the version of package.json', () => {
    expect(readText('Joulebook.xcconfig')).toContain(
      `MARKETING_VERSION = ${packageJson.version}\n`,
    );
  });

  it('names its scene delegate in the scene manifest', () => {
    const [className] = findCaptures(sceneDelegate, /class (\w+):/g);
    const { UISceneConfigurations } = info.UIApplicationSceneManifest;
    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      { UISceneDelegateClassName: `$(PRODUCT_MODULE_NAME).${className}` },
    ]);
  });

  it('starts the component that app.json names', () => {
    expect(sceneDelegate).toContain(`withModuleName: "${appJson.name}"`);
  });

  it("registers the scheme of the glance's deep link", () => {
    const [scheme] = glanceCases.templates.km.deepLink.split(':');
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([scheme]);
  });

  it('runs on iPhone and iPad, and on Mac and Vision Pro as the iPad app', () => {
    expect(settings).toMatchObject({
      TARGETED_DEVICE_FAMILY: '1,2',
      SUPPORTS_MAC_DESIGNED_FOR_IPHONE_IPAD: 'YES',
      SUPPORTS_XR_DESIGNED_FOR_IPHONE_IPAD: 'YES',
    });
  });

  it('meets the requirements of iPad multitasking', () => {
    expect(new Set(info.UISupportedInterfaceOrientations).size).toBe(4);
    expect(hasFile(`Joulebook/${info.UILaunchStoryboardName}.storyboard`)).toBe(
      true,
    );
    expect(info).not.toHaveProperty('UIRequiresFullScreen');
  });

  it('supports Live Activities', () => {
    expect(info.NSSupportsLiveActivities).toBe(true);
  });

  it('is the companion of the watch app', () => {
    expect(
      getTarget('JoulebookWatch').info.WKCompanionAppBundleIdentifier,
    ).toBe(settings.PRODUCT_BUNDLE_IDENTIFIER);
  });

  it('registers the font file of the icon package', () => {
    const fontsDirectory =
      '../node_modules/@react-native-vector-icons/material-design-icons/fonts';
    expect(hasFile(`${fontsDirectory}/${info.UIAppFonts[0]}`)).toBe(true);
  });

  it('contains the image of the launch screen', () => {
    const storyboard = readText('Joulebook/LaunchScreen.storyboard');
    const [imageName] = findCaptures(storyboard, / image="(\w+)"/g);
    expect(
      hasFile(getImagePath(`Joulebook/Images.xcassets/${imageName}.imageset`)),
    ).toBe(true);
  });

  it.each(['Joulebook', 'JoulebookWatch'])(
    'has a 1024 px icon without alpha in %s',
    name => {
      const png = readBytes(
        getImagePath(`${name}/Images.xcassets/AppIcon.appiconset`),
      );
      expect(png.readUInt32BE(PNG_OFFSETS.width)).toBe(1024);
      expect(png.readUInt32BE(PNG_OFFSETS.height)).toBe(1024);
      expect(png[PNG_OFFSETS.colorType]).toBe(PNG_COLOR_TYPE_RGB);
    },
  );

  it("draws its extensions only in the theme's colours", () => {
    const themeColors = findCaptures(
      readText('../src/config/theme.js'),
      /#([0-9A-F]{6})/g,
    );
    const paletteColors = findCaptures(
      readText('Shared/Views/Palette.swift'),
      /0x([0-9A-F]{6})/g,
    );
    expect(paletteColors).not.toHaveLength(0);
    expect(themeColors).toEqual(expect.arrayContaining(paletteColors));
  });
});
