import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ChargeRow from '../charges/ChargeRow';
import ActionButton from '../common/ActionButton';
import DriveRow from '../drives/DriveRow';
import StopRow from './StopRow';

const PAGE_SIZE = 50;

/** The result of buildTimeline, leading to each drive's and charge's detail. */
export default function EventList({ events }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);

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
        {events.slice(0, visibleCount).map((event, index) => (
          <View
            key={`${event.kind}/${event.from}`}
            role="listitem"
            style={event.row && events[index - 1]?.row && styles.adjacentRow}
          >
            {renderEvent(event)}
          </View>
        ))}
      </View>
      {visibleCount < events.length && (
        <ActionButton
          mode="text"
          label={t('statistics.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  adjacentRow: { marginTop: 8 },
});
