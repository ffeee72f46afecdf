import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import findCaptures from '../findCaptures';
import {
  MODULES,
  filterByTag,
  getResourcePath,
  hasFile,
  listFiles,
  listSourceFiles,
  readElements,
  readResource,
  readText,
} from './androidProject';

// Supported by RemoteViews on every API level from 24.
const REMOTE_VIEW_TAGS = [
  'FrameLayout',
  'LinearLayout',
  'RelativeLayout',
  'Button',
  'Chronometer',
  'ImageView',
  'ProgressBar',
  'TextView',
];

// Resources are identified as "type/name".
function listFileDefinitions(filePath) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type === 'values') {
    return readElements(filePath)
      .filter(({ tag }) => tag !== 'resources' && tag !== 'item')
      .map(
        ({ tag, attributes }) =>
          `${tag.replace('string-array', 'array')}/${attributes.name}`,
      );
  }
  const viewIds = findCaptures(readText(filePath), /@\+(id\/\w+)/g);
  return [`${type}/${path.basename(filePath, '.xml')}`, ...viewIds];
}

const listDefinitions = moduleName =>
  listFiles(getResourcePath(moduleName, ''), '.xml').flatMap(
    listFileDefinitions,
  );

const readSources = (moduleName, extension) =>
  listSourceFiles(moduleName, extension).map(readText).join('\n');

const listXmlReferences = moduleName =>
  findCaptures(readSources(moduleName, '.xml'), /@(\w+\/[\w.]+)/g);

const listKotlinReferences = (moduleName, className) =>
  findCaptures(
    readSources(moduleName, '.kt'),
    new RegExp(`(?<![\\w.])${className}\\.(\\w+\\.\\w+)`, 'g'),
  ).map(reference => reference.replace('.', '/'));

const subtractList = (items, excludedItems) =>
  items.filter(item => !excludedItems.includes(item));

function listViewTags(layout) {
  const moduleName = hasFile(getResourcePath('app', `${layout}.xml`))
    ? 'app'
    : 'shared';
  return readResource(moduleName, `${layout}.xml`).flatMap(
    ({ tag, attributes }) =>
      tag === 'include'
        ? listViewTags(attributes.layout.replace('@', ''))
        : [tag],
  );
}

describe.each(MODULES)('resources of :%s', moduleName => {
  test('every XML file is well formed', () => {
    const malformedFiles = listSourceFiles(moduleName, '.xml').filter(
      filePath => XMLValidator.validate(readText(filePath)) !== true,
    );

    expect(malformedFiles).toEqual([]);
  });

  test('every resource that XML references exists', () => {
    const references = listXmlReferences(moduleName);
    const definitions = [moduleName, 'shared'].flatMap(listDefinitions);

    expect(references).not.toEqual([]);
    expect(subtractList(references, definitions)).toEqual([]);
  });

  // R classes are not transitive: each holds only its own module's resources.
  test('every R field that Kotlin references exists in the same module', () => {
    const references = listKotlinReferences(moduleName, 'R');

    expect(references).not.toEqual([]);
    expect(subtractList(references, listDefinitions(moduleName))).toEqual([]);
  });
});

test('every SharedR field that Kotlin references exists in :shared', () => {
  const references = MODULES.flatMap(moduleName =>
    listKotlinReferences(moduleName, 'SharedR'),
  );

  expect(references).not.toEqual([]);
  expect(subtractList(references, listDefinitions('shared'))).toEqual([]);
});

test('widget layouts contain only views that RemoteViews supports', () => {
  const viewTags = listDefinitions('app')
    .filter(resource => resource.startsWith('layout/widget_'))
    .flatMap(listViewTags);

  expect(viewTags).not.toEqual([]);
  expect(subtractList(viewTags, REMOTE_VIEW_TAGS)).toEqual([]);
});

test('the widget is resizable in both directions', () => {
  const [provider] = readResource('app', 'xml/battery_widget.xml');

  expect(provider.attributes['android:resizeMode']).toBe('horizontal|vertical');
});

test('every colour except the brand colours has a dark value', () => {
  const listColorNames = directory =>
    filterByTag(readResource('shared', `${directory}/colors.xml`), 'color').map(
      color => color.attributes.name,
    );

  expect(
    subtractList(listColorNames('values'), listColorNames('values-night')),
  ).toEqual(['brand', 'brand_bolt']);
});
