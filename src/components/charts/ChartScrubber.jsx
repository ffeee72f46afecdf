import { StyleSheet, View } from 'react-native';
import IdleMount from '../common/IdleMount';
import PlotGestures from './PlotGestures';

const ACCESSIBILITY_ACTIONS = [
  { name: 'increment' },
  { name: 'decrement' },
  { name: 'activate' },
];
const ACTIONS_BY_KEY = {
  ArrowRight: 'increment',
  ArrowLeft: 'decrement',
  Enter: 'activate',
  ' ': 'activate',
  Escape: 'clear',
};

/**
 * Takes a plot's touch, mouse, keyboard and screen reader input. `onScrub` and
 * `onTap` receive an x in pixels, and `onStep` receives 1 or -1.
 */
export default function ChartScrubber({
  label,
  valueRatio,
  valueText,
  onScrub,
  onTap = onScrub,
  onStep,
  onActivate,
  onClear,
}) {
  const actionHandlers = {
    increment: () => onStep(1),
    decrement: () => onStep(-1),
    activate: onActivate,
    clear: onClear,
  };

  function handleKeyDown(event) {
    const handleAction = actionHandlers[ACTIONS_BY_KEY[event.nativeEvent.key]];
    if (handleAction) {
      event.preventDefault();
      handleAction();
    }
  }

  return (
    <View
      accessible
      // iOS derives no trait from role="slider", so VoiceOver could not adjust it.
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(valueRatio * 100)}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={event =>
        actionHandlers[event.nativeEvent.actionName]?.()
      }
      onKeyDown={handleKeyDown}
      style={StyleSheet.absoluteFill}
    >
      {/* Inside the focused view, because a tap handler on it takes Enter for a tap on its centre. */}
      <IdleMount>
        <PlotGestures onScrub={onScrub} onTap={onTap} onClear={onClear} />
      </IdleMount>
    </View>
  );
}
