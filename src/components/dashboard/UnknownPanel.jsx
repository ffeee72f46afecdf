import { UNKNOWN_VALUE } from '../../i18n/createFormatter';
import MetricPanel from '../common/MetricPanel';
import Typography from '../common/Typography';

/** A tile without a value. `caption` gives the reason. */
export default function UnknownPanel({ icon, title, caption }) {
  return (
    <MetricPanel icon={icon} label={title} caption={caption}>
      <Typography variant="headline">{UNKNOWN_VALUE}</Typography>
    </MetricPanel>
  );
}
