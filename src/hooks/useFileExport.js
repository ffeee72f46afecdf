import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import useAppLock from './useAppLock';
import useShareFile from './useShareFile';

// Each step renders the dialog again.
const PROGRESS_STEP_COUNT = 20;

/**
 * Runs `buildExport({ signal, onProgress })`, which resolves with `{ file, isComplete, rowCount }`.
 * A complete file is shared at once. An incomplete or empty one stays in `result` until `shareResult`.
 */
export default function useFileExport(buildExport) {
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef(null);
  const lock = useAppLock();
  const share = useShareFile();
  const build = useMutation({
    async mutationFn(signal) {
      const result = await buildExport({
        signal,
        onProgress: fraction =>
          setProgress(
            Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT,
          ),
      });
      // The share sheet is a system window, which would open above the lock screen.
      await lock.waitUntilUnlocked();
      return result;
    },
  });
  useEffect(() => () => controllerRef.current?.abort(), []);

  function closeExport() {
    controllerRef.current?.abort();
    build.reset();
    share.reset();
  }

  const shareFile = file => share.mutate(file, { onSuccess: closeExport });

  function startExport() {
    closeExport();
    setProgress(0);
    controllerRef.current = new AbortController();
    build.mutate(controllerRef.current.signal, {
      onSuccess({ file, isComplete, rowCount }) {
        if (isComplete && rowCount !== 0) {
          shareFile(file);
        }
      },
    });
  }

  return {
    isOpen: !build.isIdle,
    isBusy: build.isPending || share.isPending,
    progress: build.isSuccess ? 1 : progress,
    result: build.data ?? null,
    error: build.error ?? share.error,
    startExport,
    closeExport,
    shareResult: () => shareFile(build.data.file),
  };
}
