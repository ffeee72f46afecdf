import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { CARD_RADIUS, MIN_TOUCH_SIZE } from '../../../config/metrics';
import Glyph from '../../common/Glyph';
import Panel from '../../common/Panel';

const MOVE_ANIMATION = { duration: 160 };

/** A row of `list`, the result of useDragList. Only its handle drags; the rest scrolls. */
export default function DraggableRow({
  list,
  rowKey,
  minHeight,
  onDrop,
  children,
}) {
  const { colors } = useTheme();
  const {
    drag,
    getDraggedY,
    getDropIndex,
    order,
    rowPitch,
    scrollOffset,
    setAutoScrollActive,
  } = list;

  // With no minimum distance, the pan activates before the scroll view can.
  const pan = Gesture.Pan()
    .minDistance(0)
    .onStart(() => {
      // A second finger on another handle is ignored.
      if (drag.get() === null) {
        const startY =
          order.get().indexOf(rowKey) * rowPitch - scrollOffset.get();
        drag.set({ key: rowKey, startY, translationY: 0 });
        scheduleOnRN(setAutoScrollActive, true);
      }
    })
    .onUpdate(({ translationY }) => {
      if (drag.get()?.key === rowKey) {
        drag.set({ key: rowKey, startY: drag.get().startY, translationY });
      }
    })
    .onEnd(() => {
      if (drag.get()?.key === rowKey) {
        scheduleOnRN(onDrop, getDropIndex(drag.get(), scrollOffset.get()));
        scheduleOnRN(setAutoScrollActive, false);
        drag.set(null);
      }
    });

  const positionStyle = useAnimatedStyle(() => {
    const isDragged = drag.get()?.key === rowKey;
    const translateY = isDragged
      ? getDraggedY(drag.get(), scrollOffset.get())
      : withTiming(order.get().indexOf(rowKey) * rowPitch, MOVE_ANIMATION);
    return { zIndex: isDragged ? 1 : 0, transform: [{ translateY }] };
  });
  const outlineStyle = useAnimatedStyle(() => ({
    opacity: drag.get()?.key === rowKey ? 1 : 0,
  }));

  return (
    <Animated.View role="listitem" style={[styles.row, positionStyle]}>
      <Panel style={[styles.panel, { minHeight }]}>
        <GestureDetector gesture={pan}>
          <View
            aria-hidden
            collapsable={false}
            testID="drag-handle"
            style={styles.handle}
          >
            <Glyph name="drag" size={24} color="muted" />
          </View>
        </GestureDetector>
        {children}
      </Panel>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.outline,
          { borderColor: colors.primary },
          outlineStyle,
        ]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', top: 0, left: 0, right: 0 },
  panel: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  handle: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  outline: { borderWidth: 2, borderRadius: CARD_RADIUS, pointerEvents: 'none' },
});
