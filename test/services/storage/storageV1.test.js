import { COST_WRITE_TOKEN, TEST_LOGINS } from '../../../dev/testLogins';
import { readServerSecret } from '../../../src/services/credentials';
import { decodeEnvelope } from '../../../src/services/storage/envelope';
import loadStore from '../../../src/store/loadStore';
import { selectServers } from '../../../src/store/slices/serversSlice';
import { substituteSecrets } from '../../e2e/support/storageDump';
import dump from '../../fixtures/storage/v1.json';
import { createTestDevice } from '../../support/testDevice';

test.each([
  ['credential', 'Cabin', TEST_LOGINS.basic],
  ['credential', 'Garage', TEST_LOGINS.header],
  ['costToken', 'Garage', COST_WRITE_TOKEN],
])(
  'version 1 opens with the %s of %s',
  async (secretName, serverName, expectedSecret) => {
    const { keychain, storage } = createTestDevice({
      storedItems: dump.storage,
    });
    for (const [key, text] of Object.entries(dump.keychain)) {
      await keychain.writeSecret(key, substituteSecrets(text));
    }
    const { store } = await loadStore(storage);
    const server = selectServers(store.getState()).find(
      ({ name }) => name === serverName,
    );
    expect(await readServerSecret(keychain, server, secretName)).toEqual(
      expectedSecret,
    );
  },
);

test('every stored entry of version 1 decodes', () => {
  const undecodableKeys = Object.keys(dump.storage).filter(
    key => decodeEnvelope(dump.storage[key]) === null,
  );
  expect(undecodableKeys).toEqual([]);
});
