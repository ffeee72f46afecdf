import glanceCases from '../../fixtures/glanceCases.json';
import { getJavaScriptArities } from '../deviceSources';
import findCaptures from '../findCaptures';
import { getKotlinConstant, readKotlin, readText } from './androidProject';

/** Returns `{ methodName: parameterCount }` for exported methods, not counting the promise. */
function getKotlinArities(source) {
  // The pattern requires a block body, because the interop layer rejects non-void methods.
  const methods = source.matchAll(
    /@ReactMethod\s+(?:@.+\s+)*fun (\w+)\(([^)]*)promise: Promise\) \{/g,
  );
  const arities = Object.fromEntries(
    [...methods].map(([, name, parameters]) => [
      name,
      findCaptures(parameters, /(\w+):/g).length,
    ]),
  );
  if (source.includes('override fun getConstants()')) {
    arities.getConstants = 0;
  }
  return arities;
}

describe.each([
  ['JoulebookExtensions', 'ExtensionsModule'],
  ['JoulebookSystem', 'SystemModule'],
])('%s', (moduleName, className) => {
  const source = readKotlin('app', `modules/${className}.kt`);

  test(`is the name of ${className}`, () => {
    expect(getKotlinConstant(source, 'NAME')).toBe(moduleName);
  });

  test('exports exactly the methods that JavaScript calls, with the same arity', () => {
    expect(getKotlinArities(source)).toEqual(getJavaScriptArities(moduleName));
  });

  test('is registered in JoulebookPackage', () => {
    const packageSource = readKotlin('app', 'modules/JoulebookPackage.kt');

    expect(packageSource).toContain(`${className}.NAME -> ${className}(`);
    expect(packageSource).toContain(`createModuleInfo(${className}.NAME`);
  });
});

test('MainApplication adds JoulebookPackage', () => {
  expect(readKotlin('app', 'MainApplication.kt')).toContain(
    'packages + JoulebookPackage()',
  );
});

test('MainActivity renders the component that app.json names', () => {
  const { name } = JSON.parse(readText('app.json'));

  expect(readKotlin('app', 'MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${name}"`,
  );
});

test('index.js registers the headless task that RefreshWorker runs', () => {
  const workerSource = readKotlin('app', 'work/RefreshWorker.kt');
  const taskNames = findCaptures(
    readText('index.js'),
    /registerHeadlessTask\(\s*'(\w+)'/g,
  );

  expect(taskNames).toContain(getKotlinConstant(workerSource, 'TASK_NAME'));
});

describe('parseGlance', () => {
  const source = readKotlin('shared', 'shared/Glance.kt');
  const { glance } = glanceCases.cases.find(
    glanceCase => glanceCase.glance !== null,
  );

  test('supports the version that JavaScript publishes', () => {
    expect(Number(getKotlinConstant(source, 'SUPPORTED_VERSION'))).toBe(
      glance.version,
    );
  });

  test.each([
    ['json', glance],
    ['textJson', glance.text],
  ])(
    'reads from %s only keys that JavaScript publishes',
    (variableName, publishedObject) => {
      const keys = findCaptures(
        source,
        new RegExp(`\\b${variableName}\\.\\w+\\("(\\w+)"\\)`, 'g'),
      );

      expect(keys).not.toEqual([]);
      expect(Object.keys(publishedObject)).toEqual(
        expect.arrayContaining(keys),
      );
    },
  );
});
