import { useEffect } from 'react';
import {
  clamp,
  scrollTo,
  useAnimatedReaction,
  useAnimatedRef,
  useFrameCallback,
  useScrollOffset,
  useSharedValue,
} from 'react-native-reanimated';
import moveItem from '../../../utils/moveItem';

const AUTO_SCROLL_MARGIN = 24;
const AUTO_SCROLL_POINTS_PER_MS = 0.5;

/**
 * The UI-thread state of a list of `keys` that is reordered by dragging. Rows are
 * `rowPitch` apart, from the top of the scroll view that takes `scrollRef`.
 */
export default function useDragList({ keys, rowPitch, viewportHeight }) {
  const scrollRef = useAnimatedRef();
  const scrollOffset = useScrollOffset(scrollRef);
  // The order on screen, which is ahead of `keys` during a drag.
  const order = useSharedValue(keys);
  // `{ key, startY, translationY }` relative to the viewport, or null between drags.
  const drag = useSharedValue(null);
  const maxRowY = (keys.length - 1) * rowPitch;

  useEffect(() => order.set(keys), [order, keys]);

  /** Returns the offset of the dragged row from the top of the list. */
  const getDraggedY = ({ startY, translationY }, offset) => {
    'worklet';
    return clamp(startY + translationY + offset, 0, maxRowY);
  };

  const getDropIndex = (currentDrag, offset) => {
    'worklet';
    return Math.round(getDraggedY(currentDrag, offset) / rowPitch);
  };

  useAnimatedReaction(
    () => drag.get() && getDropIndex(drag.get(), scrollOffset.get()),
    (dropIndex, previousIndex) => {
      if (dropIndex !== null && dropIndex !== previousIndex) {
        const index = order.get().indexOf(drag.get().key);
        order.set(moveItem(order.get(), index, dropIndex));
      }
    },
  );

  const autoScroll = useFrameCallback(({ timeSincePreviousFrame }) => {
    if (drag.get() === null) {
      return;
    }
    const offset = scrollOffset.get();
    const viewportY = drag.get().startY + drag.get().translationY;
    const maxOffset = maxRowY + rowPitch - viewportHeight;
    const step = (timeSincePreviousFrame ?? 0) * AUTO_SCROLL_POINTS_PER_MS;
    const isAtTop = viewportY < AUTO_SCROLL_MARGIN;
    const isAtBottom =
      viewportY + rowPitch > viewportHeight - AUTO_SCROLL_MARGIN;
    if (isAtTop && offset > 0) {
      scrollTo(scrollRef, 0, Math.max(offset - step, 0), false);
    } else if (isAtBottom && offset < maxOffset) {
      scrollTo(scrollRef, 0, Math.min(offset + step, maxOffset), false);
    }
  }, false);

  return {
    drag,
    getDraggedY,
    getDropIndex,
    order,
    rowPitch,
    scrollOffset,
    scrollRef,
    setAutoScrollActive: autoScroll.setActive,
  };
}
