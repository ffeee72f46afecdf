import useHistory from '../../hooks/useHistory';
import useObservable from '../../hooks/useObservable';
import { calculateProgress } from '../../services/history/historyIndex';
import ProgressMeter from '../common/ProgressMeter';

const selectProgress = ({ index, car }) =>
  index ? calculateProgress(index, car) : 0;

/** The only component that renders after every window of a sync. */
export default function SyncProgress({ label }) {
  const progress = useObservable(useHistory().state, selectProgress);
  return <ProgressMeter label={label} fraction={progress} />;
}
