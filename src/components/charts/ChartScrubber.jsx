import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
} from 'react-native-gesture-handler';

const PAN_THRESHOLD = [-8, 8];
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
 * `onTap` receive an x in pixels, and `onStep` receives 1 or -1. A drag that
 * starts vertically is left to the scroll view.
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

  const pan = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(PAN_THRESHOLD)
    .failOffsetY(PAN_THRESHOLD)
    .onUpdate(event => onScrub(event.x));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(PAN_THRESHOLD[1])
    .onStart(event => onTap(event.x));
  const hover = Gesture.Hover()
    .runOnJS(true)
    .onUpdate(
      event => event.pointerType !== PointerType.TOUCH && onScrub(event.x),
    )
    .onFinalize(event => event.pointerType !== PointerType.TOUCH && onClear());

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
      <GestureDetector
        gesture={Gesture.Simultaneous(hover, Gesture.Race(pan, tap))}
        touchAction="pan-y"
      >
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </View>
  );
}
