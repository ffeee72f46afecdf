const fs = require('node:fs');
const path = require('node:path');
const { XMLParser } = require('fast-xml-parser');

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const MODULES = ['app', 'shared', 'wear'];
const APPLICATION_MODULES = ['app', 'wear'];

const xmlParser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  ignoreDeclaration: true,
  attributeNamePrefix: '',
  parseTagValue: false,
});

// All paths in this module are relative to the repository root.
const resolvePath = filePath => path.join(ROOT_DIRECTORY, filePath);
const hasFile = filePath => fs.existsSync(resolvePath(filePath));
const readText = filePath => fs.readFileSync(resolvePath(filePath), 'utf8');

function listFiles(directory, extension) {
  return fs
    .readdirSync(resolvePath(directory), { recursive: true })
    .filter(filePath => filePath.endsWith(extension))
    .map(filePath => path.join(directory, filePath));
}

function flattenNodes(nodes) {
  return nodes
    .filter(node => !('#text' in node))
    .flatMap(({ ':@': attributes = {}, ...content }) => {
      const [[tag, childNodes]] = Object.entries(content);
      const descendants = flattenNodes(childNodes);
      const text = childNodes[0]?.['#text'];
      return [{ tag, attributes, text, descendants }, ...descendants];
    });
}

/** Returns every element of an XML file as `{ tag, attributes, text, descendants }`. */
const readElements = filePath =>
  flattenNodes(xmlParser.parse(readText(filePath)));

const filterByTag = (elements, tag) =>
  elements.filter(element => element.tag === tag);

const getAndroidName = element => element.attributes['android:name'];

const findByAndroidName = (elements, name) =>
  elements.find(element => getAndroidName(element) === name);

const readManifest = moduleName =>
  readElements(`android/${moduleName}/src/main/AndroidManifest.xml`);

const getResourcePath = (moduleName, resourceFile) =>
  `android/${moduleName}/src/main/res/${resourceFile}`;

const readResource = (moduleName, resourceFile) =>
  readElements(getResourcePath(moduleName, resourceFile));

const listSourceFiles = (moduleName, extension) =>
  listFiles(`android/${moduleName}/src/main`, extension);

/** Reads `filePath`, relative to the module's app.joulebook package. */
const readKotlin = (moduleName, filePath) =>
  readText(`android/${moduleName}/src/main/java/app/joulebook/${filePath}`);

/** Returns the value of a Kotlin `const val`, without quotes. */
const getKotlinConstant = (source, name) =>
  source.match(new RegExp(`const val ${name} = "?([^"\\n]+)`))[1];

module.exports = {
  APPLICATION_MODULES,
  MODULES,
  filterByTag,
  findByAndroidName,
  getAndroidName,
  getKotlinConstant,
  getResourcePath,
  hasFile,
  listFiles,
  listSourceFiles,
  readElements,
  readKotlin,
  readManifest,
  readResource,
  readText,
};
