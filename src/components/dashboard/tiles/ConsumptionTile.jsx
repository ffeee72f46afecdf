import LastDrivePanel from '../LastDrivePanel';
import LiveConsumptionPanel from '../LiveConsumptionPanel';

export default function ConsumptionTile({ icon, title, status }) {
  return status?.state === 'driving' ? (
    <LiveConsumptionPanel icon={icon} title={title} status={status} />
  ) : (
    <LastDrivePanel icon={icon} title={title} />
  );
}
