import ChartReadout from './ChartReadout';
import useLineReading from './useLineReading';

export default function LineReadout({ model, cursor }) {
  const reading = useLineReading(model, cursor);
  return (
    <ChartReadout
      position={reading?.position}
      value={reading?.entries.map(entry => entry.value).join(' / ')}
    />
  );
}
