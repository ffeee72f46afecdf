import useHistory from '../../hooks/useHistory';
import useObservable from '../../hooks/useObservable';
import { calculateProgress } from '../../services/history/historyIndex';
import ProgressMeter from '../common/ProgressMeter';

// Each step costs a layout and a paint while the sync needs the thread.
const STEP_COUNT = 8;

const selectProgress = ({ index, car }) =>
  index
    ? Math.ceil(calculateProgress(index, car) * STEP_COUNT) / STEP_COUNT
    : 0;

export default function SyncProgress({ label }) {
  const progress = useObservable(useHistory().state, selectProgress);
  return <ProgressMeter label={label} fraction={progress} />;
}
