import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChargeRow from '../charges/ChargeRow';
import useVisibleItems from '../../hooks/useVisibleItems';
import ShowMoreButton from '../common/ShowMoreButton';
import DriveRow from '../drives/DriveRow';
import StopRow from './StopRow';

/** The result of buildTimeline, leading to each drive's and charge's detail. */
export default function EventList({ events }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { visibleItems, showMore } = useVisibleItems(events);

  function renderEvent(event) {
    if (event.kind === 'stop') {
      return <StopRow stop={event} />;
    }
    return event.kind === 'drive' ? (
      <DriveRow
        row={event.row}
        onPress={row => navigation.navigate('DriveDetail', { row })}
      />
    ) : (
      <ChargeRow
        row={event.row}
        onPress={row => navigation.navigate('ChargeDetail', { row })}
      />
    );
  }

  return (
    <View>
      <View role="list" aria-label={t('logbook.timeline.title')}>
        {visibleItems.map((event, index) => (
          <View
            key={`${event.kind}/${event.from}`}
            role="listitem"
            style={event.row && events[index - 1]?.row && styles.adjacentRow}
          >
            {renderEvent(event)}
          </View>
        ))}
      </View>
      <ShowMoreButton onPress={showMore} />
    </View>
  );
}

const styles = StyleSheet.create({
  adjacentRow: { marginTop: 8 },
});
