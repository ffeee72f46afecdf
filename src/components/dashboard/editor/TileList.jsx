import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { SCREEN_PADDING } from '../../../config/metrics';
import useLayoutSize from '../../../hooks/useLayoutSize';
import DraggableRow from './DraggableRow';
import TileControls from './TileControls';
import useDragList from './useDragList';

const MIN_ROW_HEIGHT = 56;
const ROW_GAP = 8;

/** Lists `tiles` for editing. Calls `onMove(type, toIndex)` and `onToggle(type)`. */
export default function TileList({ tiles, onMove, onToggle }) {
  const [viewportSize, { onLayout: onViewportLayout }] = useLayoutSize();
  const [heightsByType, setHeightsByType] = useState({});
  // Every row is as tall as the tallest, so that an offset maps to an index.
  const rowHeight = Math.max(MIN_ROW_HEIGHT, ...Object.values(heightsByType));
  const types = useMemo(() => tiles.map(tile => tile.type), [tiles]);
  const list = useDragList({
    keys: types,
    rowPitch: rowHeight + ROW_GAP,
    viewportHeight: viewportSize?.height,
  });

  function recordHeight(type, { height }) {
    setHeightsByType(heights => ({ ...heights, [type]: Math.ceil(height) }));
  }

  return (
    <Animated.ScrollView
      ref={list.scrollRef}
      contentContainerStyle={styles.content}
      onLayout={onViewportLayout}
    >
      <View role="list" style={{ height: tiles.length * list.rowPitch }}>
        {tiles.map((tile, index) => (
          <DraggableRow
            key={tile.type}
            list={list}
            rowKey={tile.type}
            minHeight={rowHeight}
            onDrop={toIndex => onMove(tile.type, toIndex)}
          >
            <TileControls
              tile={tile}
              index={index}
              isLast={index === tiles.length - 1}
              onMove={toIndex => onMove(tile.type, toIndex)}
              onToggle={() => onToggle(tile.type)}
              onLayout={event =>
                recordHeight(tile.type, event.nativeEvent.layout)
              }
            />
          </DraggableRow>
        ))}
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_PADDING, paddingVertical: 4 },
});
