/* global TextEncoder */
import AppError from '../../utils/AppError';
import { listCacheKeys } from './cache';

/** Resolves with the UTF-8 size of every server's cache, holding one entry at a time. */
export default async function measureCacheBytes(storage) {
  const encoder = new TextEncoder();
  let byteCount = 0;
  try {
    for (const key of await listCacheKeys(storage)) {
      byteCount += encoder.encode((await storage.getItem(key)) ?? '').length;
    }
  } catch {
    throw new AppError('storageRead');
  }
  return byteCount;
}
