const fs = require('fs');
const path = require('path');
const { XMLParser } = require('fast-xml-parser');

const IOS_DIRECTORY = path.join(__dirname, '../../../../ios');
const GENERATED_DIRECTORIES = ['Pods', 'build', '.build'];

/** Every `filePath` and `directory` in this module is relative to ios/. */
const resolvePath = filePath => path.join(IOS_DIRECTORY, filePath);
const hasFile = filePath => fs.existsSync(resolvePath(filePath));
const readBytes = filePath => fs.readFileSync(resolvePath(filePath));
const readText = filePath => readBytes(filePath).toString('utf8');
const readJson = filePath => JSON.parse(readText(filePath));

function listFiles(directory) {
  return fs
    .readdirSync(resolvePath(directory), { withFileTypes: true })
    .filter(entry => !GENERATED_DIRECTORIES.includes(entry.name))
    .flatMap(entry => {
      const entryPath = path.posix.join(directory, entry.name);
      return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
    });
}

function convertPlistDictionary(nodes) {
  const dictionary = {};
  for (let index = 0; index < nodes.length; index += 2) {
    const key = convertPlistNode(nodes[index]);
    dictionary[key] = convertPlistNode(nodes[index + 1]);
  }
  return dictionary;
}

function convertPlistNode(node) {
  const [[tagName, children]] = Object.entries(node);
  switch (tagName) {
    case 'dict':
      return convertPlistDictionary(children);
    case 'array':
      return children.map(convertPlistNode);
    case 'key':
    case 'string':
      return children[0]?.['#text'] ?? '';
    case 'true':
    case 'false':
      return tagName === 'true';
    default:
      throw new Error(`Unsupported plist element <${tagName}>`);
  }
}

function readPlist(filePath) {
  const parser = new XMLParser({ preserveOrder: true, parseTagValue: false });
  const root = parser.parse(readText(filePath)).find(node => node.plist);
  return convertPlistNode(root.plist[0]);
}

module.exports = {
  hasFile,
  listFiles,
  readBytes,
  readJson,
  readPlist,
  readText,
};
