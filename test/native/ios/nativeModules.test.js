import { deviceSources, getJavaScriptArities } from '../deviceSources';
import findCaptures from '../findCaptures';
import { readText } from './support/iosFiles';

function findExportedSelectors(objectiveCSource) {
  return findCaptures(objectiveCSource, /RCT_EXTERN_METHOD\((.*?)\)$/gms).map(
    signature => signature.match(/\w+:/g).join(''),
  );
}

/** The last two parameters of `selector` are the promise's resolve and reject. */
function parsePromiseSelector(selector) {
  const labels = selector.match(/\w+/g);
  return [labels[0], labels.length - 2];
}

describe.each(['JoulebookExtensions', 'JoulebookSystem'])('%s', moduleName => {
  const swiftSource = readText(`Joulebook/Modules/${moduleName}.swift`);
  const exportsSource = readText(`Joulebook/Modules/${moduleName}Exports.m`);
  const exportedSelectors = findExportedSelectors(exportsSource);

  it('is registered under the name that JavaScript uses', () => {
    expect(exportsSource).toContain(
      `RCT_EXTERN_MODULE(${moduleName}, NSObject)`,
    );
    expect(swiftSource).toContain(`@objc(${moduleName})`);
  });

  it('exports every method that JavaScript calls, with the same arity', () => {
    const calls = getJavaScriptArities(moduleName);
    const nativeMethods = {
      getConstants: 0,
      ...Object.fromEntries(exportedSelectors.map(parsePromiseSelector)),
    };
    expect(calls).not.toEqual({});
    expect(nativeMethods).toMatchObject(calls);
  });

  it('implements every exported selector in Swift', () => {
    const swiftSelectors = findCaptures(swiftSource, /@objc\(([\w:]+:)\)/g);
    expect(new Set(swiftSelectors)).toEqual(new Set(exportedSelectors));
  });
});

it('exports every constant that JavaScript reads', () => {
  const readConstants = findCaptures(
    deviceSources.join('\n'),
    /JoulebookSystem\.getConstants\(\)\.(\w+)/g,
  );
  const exportedConstants = findCaptures(
    readText('Joulebook/Modules/JoulebookSystem.swift'),
    /"(\w+)":/g,
  );
  expect(new Set(exportedConstants)).toEqual(new Set(readConstants));
});
