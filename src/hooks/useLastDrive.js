import { readLastDrive } from '../services/history/recentReads';
import useHistoryQuery from './useHistoryQuery';

export default function useLastDrive() {
  return useHistoryQuery({ key: ['lastDrive'], read: readLastDrive });
}
