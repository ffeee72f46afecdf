import { v4 as createUuid } from 'uuid';
import { putServer, removeServer } from '../../store/slices/serversSlice';
import { deleteServerSecrets, writeServerSecret } from '../credentials';
import { deleteCache } from '../storage/cache';
import testConnection from './testConnection';

/** An unreachable server can still be saved, under the likeliest base URL. */
async function resolveBaseUrl(device, draft) {
  if (draft.baseUrls.length === 1) {
    return draft.baseUrls[0];
  }
  return testConnection(device, draft).then(
    result => result.baseUrl,
    () => draft.baseUrls[0],
  );
}

/** Saves `draft` as a new server, or over `savedServer`, and makes it active. */
export async function saveServer(
  { device, sessions, store },
  draft,
  savedServer,
) {
  const { name, kind, authMethod, origin, host, teslaMateUrl, credential } =
    draft;
  const server = {
    id: savedServer?.id ?? createUuid(),
    createdAt: savedServer?.createdAt ?? Date.now(),
    baseUrl: await resolveBaseUrl(device, draft),
    name,
    kind,
    authMethod,
    origin,
    host,
    teslaMateUrl,
  };

  await sessions.runWithoutSession(async () => {
    if (authMethod !== 'none') {
      await writeServerSecret(
        device.keychain,
        server,
        'credential',
        credential,
      );
    } else if (savedServer) {
      await deleteServerSecrets(device.keychain, server.id, ['credential']);
    }
    // Another address can be another logger, whose rows must not mix with these.
    if (savedServer && savedServer.baseUrl !== server.baseUrl) {
      await deleteCache(device.storage, server.id);
    }
    store.dispatch(putServer(server));
  });
}

/** The server's record goes last, so an interrupted deletion can be repeated. */
export function deleteServer({ device, sessions, store }, serverId) {
  return sessions.runWithoutSession(async () => {
    await deleteServerSecrets(device.keychain, serverId);
    await deleteCache(device.storage, serverId);
    store.dispatch(removeServer(serverId));
  });
}
