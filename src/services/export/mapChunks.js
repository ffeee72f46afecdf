import AppError from '../../utils/AppError';
import yieldToEventLoop from '../../utils/yieldToEventLoop';

const CHUNK_SIZE = 500;

/** Resolves with `mapChunk(chunk)` for each chunk of `items`, letting the UI run between chunks. */
export default async function mapChunks(
  items,
  mapChunk,
  { signal, onProgress } = {},
) {
  const results = [];
  for (let start = 0; start < items.length; start += CHUNK_SIZE) {
    onProgress?.(start / items.length);
    await yieldToEventLoop();
    if (signal?.aborted) {
      throw new AppError('cancelled');
    }
    results.push(mapChunk(items.slice(start, start + CHUNK_SIZE)));
  }
  return results;
}
