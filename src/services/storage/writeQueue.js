import pLimit from 'p-limit';
import scheduleIdleTask from '../../utils/scheduleIdleTask';

const waitForIdleThread = () => new Promise(scheduleIdleTask);

/**
 * Writes batches to `cache` in order while the thread is idle, one transaction each.
 * A batch holds data by entry name, and null for an entry to remove. A failed batch
 * stays queued, so a later one never reaches storage without it.
 */
export default function createWriteQueue({ cache, onError }) {
  let batches = [];
  const enqueue = pLimit(1);

  async function writeBatch(batch) {
    const entries = Object.entries(batch).filter(([, data]) => data !== null);
    await cache.writeEntries(Object.fromEntries(entries));
    await cache.removeEntries(
      Object.keys(batch).filter(name => batch[name] === null),
    );
  }

  async function writeBatches() {
    try {
      while (batches.length > 0) {
        await waitForIdleThread();
        await writeBatch(batches[0]);
        batches.shift();
      }
    } catch (error) {
      // One version of each entry bounds the queue's memory while the disk is full.
      batches = [Object.assign({}, ...batches)];
      throw error;
    }
  }

  /** Resolves once every batch is written, and rejects when one fails. */
  const flushBatches = () => enqueue(writeBatches);

  return {
    flushBatches,

    addBatch(batch) {
      batches.push(batch);
      flushBatches().catch(onError);
    },

    /** Like `cache.readEntry`, but includes the data that is still queued. */
    async readEntry(name) {
      const newestBatch = batches.findLast(batch => name in batch);
      return newestBatch ? newestBatch[name] : cache.readEntry(name);
    },
  };
}
