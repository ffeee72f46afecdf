import useFormatter from '../../hooks/useFormatter';
import Figure from '../common/Figure';
import Typography from '../common/Typography';

export default function BatteryChange({ row }) {
  const { formatQuantity } = useFormatter();
  return (
    <Typography variant="title">
      {`${formatQuantity('count', row.startBattery)}→`}
      <Figure variant="title" kind="percent" value={row.endBattery} />
    </Typography>
  );
}
