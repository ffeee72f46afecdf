import findCaptures from '../findCaptures';
import { hasFile, listFiles, readText } from './support/iosFiles';
import {
  filePathsById,
  getTarget,
  objects,
  projectConfigurations,
  projectText,
  targets,
} from './support/xcodeProject';

const SHARED_DIRECTORIES = {
  Joulebook: ['Common', 'Phone'],
  JoulebookWidgets: ['Common', 'Phone', 'Views', 'Widgets'],
  JoulebookWatch: ['Common', 'Views'],
  JoulebookComplication: ['Common', 'Views', 'Widgets'],
};
const PLUGINS_DESTINATION = { dstSubfolderSpec: 13, dstPath: '' };
const WATCH_DESTINATION = {
  dstSubfolderSpec: 16,
  dstPath: '$(CONTENTS_FOLDER_PATH)/Watch',
};

const listSources = directory =>
  listFiles(directory).filter(filePath => /\.(swift|m)$/.test(filePath));
const readSources = filePaths => filePaths.map(readText).join('\n');
const findDeclaredTypes = source =>
  findCaptures(source, /^(?:final class|struct|enum) (\w+)/gm);
const compiledSources = targets.flatMap(target => target.sources);

describe('the Xcode project', () => {
  it('has the app, widget, watch and complication targets', () => {
    expect(targets.map(target => target.name)).toEqual(
      Object.keys(SHARED_DIRECTORIES),
    );
  });

  it.each([
    ['project', projectText],
    [
      'scheme',
      readText('Joulebook.xcodeproj/xcshareddata/xcschemes/Joulebook.xcscheme'),
    ],
  ])('has no dangling object id in the %s file', (_name, text) => {
    const ids = findCaptures(text, /\b([0-9A-F]{24})\b/g);
    expect(ids).not.toHaveLength(0);
    expect(ids.filter(id => !objects[id])).toEqual([]);
  });

  it('compiles every source file outside the package in some target', () => {
    const sources = listSources('.').filter(
      filePath => !filePath.startsWith('GlanceKit/'),
    );
    expect(new Set(compiledSources)).toEqual(new Set(sources));
  });

  it('references the local GlanceKit package', () => {
    expect(Object.values(objects)).toContainEqual({
      isa: 'XCLocalSwiftPackageReference',
      relativePath: 'GlanceKit',
    });
  });

  it.each(projectConfigurations)(
    'bases $name on Joulebook.xcconfig',
    configuration => {
      expect(filePathsById.get(configuration.baseConfigurationReference)).toBe(
        'Joulebook.xcconfig',
      );
    },
  );

  it.each([
    ['JoulebookWidgets.appex', 'Joulebook', PLUGINS_DESTINATION],
    ['JoulebookWatch.app', 'Joulebook', WATCH_DESTINATION],
    ['JoulebookComplication.appex', 'JoulebookWatch', PLUGINS_DESTINATION],
  ])('embeds %s in %s', (product, hostName, destination) => {
    expect(getTarget(hostName).copyPhases).toContainEqual({
      ...destination,
      files: [product],
    });
  });
});

describe.each([
  ['JoulebookWidgets', 'Joulebook'],
  ['JoulebookWatch', 'Joulebook'],
  ['JoulebookComplication', 'JoulebookWatch'],
])('%s, embedded in %s,', (name, hostName) => {
  const host = getTarget(hostName);

  it('is built before its host', () => {
    expect(host.dependencies).toContain(name);
  });

  it("extends its host's bundle id by one component", () => {
    const bundleId = getTarget(name).settings.PRODUCT_BUNDLE_IDENTIFIER;
    expect(bundleId.replace(/\.\w+$/, '')).toBe(
      host.settings.PRODUCT_BUNDLE_IDENTIFIER,
    );
    expect(bundleId).not.toBe(host.settings.PRODUCT_BUNDLE_IDENTIFIER);
  });
});

describe.each(targets)('the target $name', target => {
  it('compiles exactly its own and its shared directories', () => {
    const directories = [
      target.name,
      ...SHARED_DIRECTORIES[target.name].map(name => `Shared/${name}`),
    ];
    expect([...target.sources].sort()).toEqual(
      directories.flatMap(listSources).sort(),
    );
  });

  it('uses no type that only another target compiles', () => {
    const source = readSources(target.sources).replace(/\/\/.*/g, '');
    const ownTypes = findDeclaredTypes(source);
    const identifiers = new Set(source.match(/\w+/g));
    const missingTypes = findDeclaredTypes(readSources(compiledSources)).filter(
      type => identifiers.has(type) && !ownTypes.includes(type),
    );
    expect(missingTypes).toEqual([]);
  });

  it('has one entry point', () => {
    expect(readSources(target.sources).match(/^@main$/gm)).toHaveLength(1);
  });

  it('links GlanceKit', () => {
    expect(target.frameworks).toContain('GlanceKit');
  });

  it('copies only resources that exist', () => {
    expect(target.resources.filter(filePath => !hasFile(filePath))).toEqual([]);
  });

  it.each(target.configurations)(
    'takes its $name team, id and version from the xcconfig',
    ({ buildSettings }) => {
      expect(buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toMatch(
        /^\$\(JOULEBOOK_BUNDLE_ID\)/,
      );
      expect(buildSettings).not.toHaveProperty('DEVELOPMENT_TEAM');
      expect(buildSettings).not.toHaveProperty('MARKETING_VERSION');
      expect(buildSettings).not.toHaveProperty('CURRENT_PROJECT_VERSION');
    },
  );
});
