import { bisectCenter, bisector } from 'd3-array';
import clamp from '../../utils/clamp';
import ChartScrubber from './ChartScrubber';
import useLineReading from './useLineReading';

const MAX_KEYBOARD_STEP_COUNT = 40;

function describeReading({ position, entries }, series) {
  const values = entries.map(({ value }, index) =>
    [series[index].label, value].filter(Boolean).join(' '),
  );
  return [position, ...values].join(', ');
}

export default function LineScrubber({ model, cursor, label }) {
  const reading = useLineReading(model, cursor);
  const { series, xValues, plot } = model;
  const moveToIndex = index =>
    cursor.setState({ x: xValues[clamp(index, 0, xValues.length - 1)] });

  function stepCursor(direction) {
    const stride = Math.ceil(xValues.length / MAX_KEYBOARD_STEP_COUNT);
    moveToIndex(
      reading ? bisectCenter(xValues, reading.x) + direction * stride : 0,
    );
  }

  return (
    <ChartScrubber
      label={label}
      valueRatio={reading ? plot.xAxis.getRatio(reading.x) : 0}
      valueText={reading ? describeReading(reading, series) : undefined}
      onScrub={pixelX =>
        moveToIndex(bisector(plot.projectX).center(xValues, pixelX))
      }
      onStep={stepCursor}
      onClear={() => cursor.setState({ x: null })}
    />
  );
}
