import pLimit from 'p-limit';
import scheduleIdleTask from '../../utils/scheduleIdleTask';

const waitForIdleThread = () => new Promise(scheduleIdleTask);

/**
 * Writes batches to `cache` in order while the thread is idle, one transaction
 * each. A batch that fails stays first in the queue, so none is ever skipped.
 */
export default function createWriteQueue({ cache, onError }) {
  const batches = [];
  const enqueue = pLimit(1);

  async function writeBatches() {
    while (batches.length > 0) {
      await waitForIdleThread();
      const [{ dataByName, removedNames }] = batches;
      await cache.writeEntries(dataByName);
      await cache.removeEntries(removedNames);
      batches.shift();
    }
  }

  /** Resolves once every batch is written, and rejects when one fails. */
  const flushBatches = () => enqueue(writeBatches);

  return {
    flushBatches,

    addBatch({ dataByName, removedNames }) {
      batches.push({ dataByName, removedNames });
      flushBatches().catch(onError);
    },

    /** Like `cache.readEntry`, but includes the data that is still queued. */
    async readEntry(name) {
      const batch = batches.findLast(({ dataByName }) => name in dataByName);
      return batch ? batch.dataByName[name] : cache.readEntry(name);
    },
  };
}
