import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import ActionButton from '../common/ActionButton';
import Panel from '../common/Panel';
import Typography from '../common/Typography';
import ListEntry from './ListEntry';

const PAGE_SIZE = 50;

/** A titled list that grows on request. `describeItem(item)` returns the props of its ListEntry. */
export default function ListPanel({
  title,
  items,
  describeItem,
  initialCount = 8,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [extraCount, setExtraCount] = useState(0);
  const visibleItems = items.slice(0, initialCount + extraCount);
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
      {visibleItems.length < items.length && (
        <ActionButton
          mode="text"
          label={t('statistics.showMore')}
          onPress={() => setExtraCount(extraCount + PAGE_SIZE)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 4, paddingBottom: 8 },
  divided: { borderTopWidth: 1 },
});
