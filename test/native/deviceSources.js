import fs from 'fs';
import path from 'path';
import { parseSync, traverse } from '@babel/core';

const DEVICE_DIRECTORY = path.join(__dirname, '../../src/device');

export const deviceSources = fs
  .readdirSync(DEVICE_DIRECTORY)
  .map(name => fs.readFileSync(path.join(DEVICE_DIRECTORY, name), 'utf8'));

/** Returns `{ methodName: argumentCount }` for the calls to `moduleName` in src/device. */
export function getJavaScriptArities(moduleName) {
  const arities = {};
  for (const source of deviceSources) {
    traverse(parseSync(source, { configFile: false }), {
      CallExpression({ node }) {
        if (node.callee.object?.name === moduleName) {
          arities[node.callee.property.name] = node.arguments.length;
        }
      },
    });
  }
  return arities;
}
