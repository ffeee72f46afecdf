import { useMutation } from '@tanstack/react-query';
import { createContext, useCallback, useEffect, useRef, useState } from 'react';
import readFilteredRows from '../services/logbook/readFilteredRows';
import useHistory from './useHistory';
import useLogbook from './useLogbook';

export const DriveSelectionContext = createContext(null);

/** The drives selected for tagging, as a Map by `startAt`. A change of `filter` deselects them. */
export default function useDriveSelection(filter) {
  const history = useHistory();
  const logbook = useLogbook();
  const [isSelecting, setIsSelecting] = useState(false);
  const [selectedDrives, setSelectedDrives] = useState(() => new Map());
  const controllerRef = useRef(null);
  const fullRead = useMutation({
    mutationFn: signal =>
      readFilteredRows(history, { kind: 'drives', filter, logbook, signal }),
  });

  const { reset: resetFullRead } = fullRead;
  const deselectAll = useCallback(() => {
    controllerRef.current?.abort();
    resetFullRead();
    setSelectedDrives(new Map());
  }, [resetFullRead]);
  useEffect(() => deselectAll, [filter, deselectAll]);

  const toggleDrive = useCallback(drive => {
    setIsSelecting(true);
    setSelectedDrives(previous => {
      const next = new Map(previous);
      if (next.has(drive.startAt)) {
        next.delete(drive.startAt);
      } else {
        next.set(drive.startAt, drive);
      }
      return next;
    });
  }, []);

  return {
    isSelecting,
    selectedDrives,
    fullRead,
    toggleDrive,

    toggleSelecting() {
      deselectAll();
      setIsSelecting(!isSelecting);
    },

    selectAll() {
      controllerRef.current = new AbortController();
      fullRead.mutate(controllerRef.current.signal, {
        onSuccess: ({ rows }) =>
          setSelectedDrives(new Map(rows.map(row => [row.startAt, row]))),
      });
    },
  };
}
