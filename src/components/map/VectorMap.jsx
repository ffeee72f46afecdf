import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import MapControls from './MapControls';
import { fitCamera, panCamera, zoomCamera } from './mapGeometry';
import VectorScene from './VectorScene';

const KEY_PAN_PX = 64;
const PAN_BY_KEY = {
  ArrowLeft: [KEY_PAN_PX, 0],
  ArrowRight: [-KEY_PAN_PX, 0],
  ArrowUp: [0, KEY_PAN_PX],
  ArrowDown: [0, -KEY_PAN_PX],
};

/** The app's own map, which needs neither a map provider nor a network. */
export default function VectorMap({
  bounds,
  size,
  label,
  isInteractive,
  ...sceneProps
}) {
  const [movedCamera, setMovedCamera] = useState(null);
  const fittedCamera = fitCamera(bounds, size);
  const scene = (
    <VectorScene
      {...sceneProps}
      size={size}
      camera={movedCamera ?? fittedCamera}
    />
  );
  if (!isInteractive) {
    return scene;
  }

  const panBy = (deltaX, deltaY) =>
    setMovedCamera(camera => panCamera(camera ?? fittedCamera, deltaX, deltaY));
  const zoomBy = (factor, focus) =>
    setMovedCamera(camera => zoomCamera(camera ?? fittedCamera, factor, focus));
  const getFocus = (x, y) => ({
    x: x - size.width / 2,
    y: y - size.height / 2,
  });

  function handleKeyDown(event) {
    const deltas = PAN_BY_KEY[event.nativeEvent.key];
    if (deltas) {
      panBy(...deltas);
    }
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onChange(event => panBy(event.changeX, event.changeY)),
    Gesture.Pinch()
      .runOnJS(true)
      .onChange(event =>
        zoomBy(event.scaleChange, getFocus(event.focalX, event.focalY)),
      ),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(24)
      .onStart(event => zoomBy(2, getFocus(event.x, event.y))),
  );

  return (
    <>
      {scene}
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          tabIndex={0}
          onKeyDown={handleKeyDown}
          style={StyleSheet.absoluteFill}
        />
      </GestureDetector>
      <MapControls onZoom={zoomBy} onFit={() => setMovedCamera(null)} />
    </>
  );
}
