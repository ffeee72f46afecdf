import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
} from 'react-native-gesture-handler';

const PAN_THRESHOLD = [-8, 8];

/** A plot's touch and mouse input. A drag that starts vertically is left to the scroll view. */
export default function PlotGestures({ onScrub, onTap, onClear }) {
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
    <GestureDetector
      gesture={Gesture.Simultaneous(hover, Gesture.Race(pan, tap))}
      touchAction="pan-y"
    >
      <View
        testID="plot-gestures"
        collapsable={false}
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
}
