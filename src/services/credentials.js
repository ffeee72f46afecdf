import { buildAuthHeaders } from '../api/authHeaders';
import AppError from '../utils/AppError';
import { decodeEnvelope, encodeEnvelope } from './storage/envelope';

const SECRET_NAMES = ['credential', 'costToken'];

const getKey = (serverId, name) => `${name}.${serverId}`;

async function accessKeychain(operation) {
  try {
    return await operation();
  } catch {
    throw new AppError('keychainUnavailable');
  }
}

/**
 * Resolves with the secret `name` of `server`, or null. A secret is bound to the
 * origin it was saved for, so editing the address cannot send it to another host.
 */
export async function readServerSecret(keychain, server, name) {
  const saved = decodeEnvelope(
    await accessKeychain(() => keychain.readSecret(getKey(server.id, name))),
  );
  return saved?.origin === server.origin ? saved.value : null;
}

export function writeServerSecret(keychain, server, name, value) {
  const text = encodeEnvelope({ origin: server.origin, value });
  return accessKeychain(() =>
    keychain.writeSecret(getKey(server.id, name), text),
  );
}

export async function deleteServerSecrets(
  keychain,
  serverId,
  names = SECRET_NAMES,
) {
  for (const name of names) {
    await accessKeychain(() => keychain.deleteSecret(getKey(serverId, name)));
  }
}

export async function loadAuthHeaders(keychain, server) {
  if (server.authMethod === 'none') {
    return {};
  }
  const credential = await readServerSecret(keychain, server, 'credential');
  if (!credential) {
    throw new AppError('credentialsMissing');
  }
  return buildAuthHeaders(server.authMethod, credential);
}
