import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

const PREVIEW_ITEM_COUNT = 8;

/** An inert copy of a list's first items, shown while FlashList takes its layout passes. */
export default function ListPreview({ header, items, renderItem }) {
  return (
    <View aria-hidden style={styles.preview}>
      {header}
      {items.slice(0, PREVIEW_ITEM_COUNT).map(item => (
        <Fragment key={item.id}>{renderItem({ item })}</Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { pointerEvents: 'none' },
});
