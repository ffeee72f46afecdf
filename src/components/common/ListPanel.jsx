import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useVisibleItems from '../../hooks/useVisibleItems';
import ShowMoreButton from './ShowMoreButton';
import Panel from './Panel';
import Typography from './Typography';
import ListEntry from './ListEntry';

/** A titled list that grows on request. `describeItem(item)` returns the props of its ListEntry. */
export default function ListPanel({
  title,
  items,
  describeItem,
  initialCount = 8,
}) {
  const { colors } = useTheme();
  const { visibleItems, showMore } = useVisibleItems(items, initialCount);
  if (items.length === 0) {
    return null;
  }
  return (
    <Panel style={styles.panel}>
      <Typography role="heading" variant="subtitle">
        {title}
      </Typography>
      <View role="list" aria-label={title}>
        {visibleItems.map((item, index) => (
          <View
            key={index}
            role="listitem"
            style={index > 0 && [styles.divided, { borderColor: colors.tint }]}
          >
            <ListEntry {...describeItem(item)} />
          </View>
        ))}
      </View>
      <ShowMoreButton onPress={showMore} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4, paddingBottom: 8 },
  divided: { borderTopWidth: 1 },
});
